import { MAX_REPLY_LENGTH, type ReplyVerdict } from '@english-podcast/core/lessons/dialogue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

export function ReplyField({ onReply }: { onReply(text: string): ReplyVerdict | undefined }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<'misfit' | 'notEnglish'>();

  function send(): void {
    const verdict = onReply(text);
    if (verdict === 'misfit' || verdict === 'notEnglish') setProblem(verdict);
    else setText('');
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          hideLabel
          label={t('lessons.dialogue.type')}
          value={text}
          maxLength={MAX_REPLY_LENGTH}
          error={problem && t(`lessons.dialogue.${problem}`)}
          returnKeyType="send"
          onSubmitEditing={send}
          onChangeText={(typed) => {
            setText(typed);
            setProblem(undefined);
          }}
        />
      </View>
      <IconButton
        icon="arrow-up"
        color={colors.inverse}
        label={t('lessons.dialogue.send')}
        onPress={send}
        style={styles.send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  field: { flex: 1 },
  send: { width: 50, height: 50, backgroundColor: colors.primary },
});
