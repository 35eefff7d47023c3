import type { ExamTag } from '@english-podcast/core/wire/dictionary';
import { EXAM_TAGS } from '@english-podcast/core/words/examTags';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

/** The exams that ask for a word, and its other forms. */
export function WordFacts({ tags, forms }: { tags: ExamTag[]; forms: string[] }) {
  const { t } = useTranslation();
  return (
    <>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {EXAM_TAGS.filter((tag) => tags.includes(tag)).map((tag) => (
            <Pill key={tag} tone="indigo" label={t(`book.tags.${tag}`)} />
          ))}
        </View>
      )}
      {forms.length > 0 && (
        <Text variant="small" color={colors.muted}>
          {t('word.forms', { forms: forms.join(' · ') })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
