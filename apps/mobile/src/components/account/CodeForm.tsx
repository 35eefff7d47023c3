import { CODE_PATTERN } from '@english-podcast/core/accounts/credentials';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SignIn } from '../../hooks/useSignIn';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

export function CodeForm({ signIn, sent }: { signIn: SignIn; sent: NonNullable<SignIn['sent']> }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [refused, setRefused] = useState<string>();
  const isMailed = sent.sentTo === 'email';

  function submit(): void {
    const digits = code.normalize('NFKC').replace(/\s/g, '');
    if (CODE_PATTERN.test(digits)) signIn.redeemCode(digits);
    else setRefused(code);
  }

  return (
    <>
      <Banner
        tone="blue"
        icon={isMailed ? 'mail-open-outline' : 'terminal-outline'}
        message={t(isMailed ? 'account.sentToEmail' : 'account.sentToTerminal', { email: sent.email })}
      />
      <TextField
        label={t('account.code')}
        icon="key-outline"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={refused === code ? t('account.errors.badCode') : undefined}
        onChangeText={setCode}
        onSubmitEditing={submit}
      />
      <Button label={t('account.signIn')} isBusy={signIn.isBusy} onPress={submit} />
      <View style={styles.others}>
        <Button variant="text" compact label={t('account.changeEmail')} onPress={signIn.changeEmail} />
        <Button
          variant="text"
          compact
          label={t('account.resend')}
          onPress={() => signIn.sendCode(sent.email)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
