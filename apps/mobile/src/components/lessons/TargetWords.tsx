import type { LessonWord } from '@english-podcast/core/wire/lessons';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { BAR_TEXT_SCALE } from '../ui/Bar';
import { Pill } from '../ui/Pill';
import { TextScaleLimit } from '../ui/Text';

export function TargetWords({ words, used }: { words: LessonWord[]; used: LessonWord[] }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      role="list"
      tabIndex={0}
      aria-label={t('lessons.dialogue.targets')}
      style={styles.frame}
      contentContainerStyle={styles.words}
    >
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        {words.map((taught) => {
          const { word } = taught;
          const isUsed = used.includes(taught);
          return (
            <View
              key={word}
              accessible
              role="listitem"
              aria-label={isUsed ? t('lessons.dialogue.ticked', { word }) : word}
            >
              <Pill
                label={word}
                tone={isUsed ? 'green' : 'grey'}
                icon={isUsed ? 'checkmark-circle' : 'ellipse-outline'}
              />
            </View>
          );
        })}
      </TextScaleLimit>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With the keyboard open or large text, the words scroll and leave the chat its room.
  frame: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '28%',
    backgroundColor: colors.card,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
