import type { Reply } from '@english-podcast/core/review/reply';
import { MAX_WORD_LENGTH } from '@english-podcast/core/vocabulary/limits';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Option } from '../ui/Option';
import { TextField } from '../ui/TextField';

interface Props {
  typed: string | undefined;
  isRight: boolean | undefined;
  onReply(reply: Reply): void;
  onSubmit?(): void;
}

/** These keyboards type Latin letters directly and suggest nothing, even where pinyin is the default. */
const LATIN_KEYBOARD = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

export function SpellingField({ typed, isRight, onReply, onSubmit }: Props) {
  const { t } = useTranslation();
  if (isRight !== undefined) {
    if (!typed?.trim()) return null;
    return <Option disabled label={typed} state={isRight ? 'right' : 'wrong'} onPress={() => undefined} />;
  }
  return (
    <TextField
      autoFocus
      label={t('review.yourAnswer')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      keyboardType={LATIN_KEYBOARD}
      returnKeyType="done"
      maxLength={MAX_WORD_LENGTH}
      onChangeText={(text) => onReply({ typed: text })}
      onSubmitEditing={onSubmit}
    />
  );
}
