import { EMAIL_PATTERN } from '@english-podcast/core/accounts/credentials';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignIn } from '../../hooks/useSignIn';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface Props {
  signIn: SignIn;
  email: string;
  onChange(email: string): void;
}

export function EmailForm({ signIn, email, onChange }: Props) {
  const { t } = useTranslation();
  const [refused, setRefused] = useState<string>();

  function submit(): void {
    // A pinyin keyboard types full-width signs.
    const address = email.normalize('NFKC').replaceAll('。', '.').trim();
    if (EMAIL_PATTERN.test(address)) signIn.sendCode(address);
    else setRefused(email);
  }

  return (
    <>
      <TextField
        label={t('account.email')}
        icon="mail-outline"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={email}
        error={refused === email ? t('account.errors.badEmail') : undefined}
        onChangeText={onChange}
        onSubmitEditing={submit}
      />
      <Button label={t('account.sendCode')} isBusy={signIn.isBusy} onPress={submit} />
    </>
  );
}
