import { judgeReply, type Message } from '@english-podcast/core/lessons/dialogue';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../lib/theme';
import { Text } from '../ui/Text';

export function Bubble({ message: { turn, text } }: { message: Message }) {
  const { t } = useTranslation();
  if (turn.speaker === 'char') {
    return (
      <View style={[styles.bubble, styles.theirs]}>
        <Text>{text}</Text>
        <Text variant="small" color={colors.muted}>
          {turn.textZh}
        </Text>
      </View>
    );
  }
  return (
    <>
      <View style={[styles.bubble, styles.mine]}>
        <Text color={colors.inverse}>{text}</Text>
      </View>
      {judgeReply(turn, text) === 'own' && (
        <Text variant="small" color={colors.muted} style={styles.model}>
          {t('lessons.dialogue.model', { reply: turn.textEn })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '86%', gap: 2, padding: space.row, borderRadius: radius.md },
  theirs: {
    alignSelf: 'flex-start',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopLeftRadius: radius.xs,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.primary, borderTopRightRadius: radius.xs },
  model: { alignSelf: 'flex-end', maxWidth: '86%', textAlign: 'right' },
});
