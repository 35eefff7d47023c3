import type { DictionaryEntry } from '@english-podcast/core/wire/dictionary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../lib/theme';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

/** Holds its place while empty, so that the field above does not jump as the learner types. */
export function FoundWord({
  entry,
  isSaved,
}: {
  entry: DictionaryEntry | null | undefined;
  isSaved: boolean;
}) {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.panel}>
      {entry ? (
        <>
          <View style={styles.headword}>
            <Text variant="heading" color={tones.blue.text} style={styles.word}>
              {entry.headword}
            </Text>
            {entry.phonetic !== '' && (
              <Text variant="small" color={colors.muted}>{`/${entry.phonetic}/`}</Text>
            )}
            {isSaved && <Pill tone="green" icon="checkmark" label={t('book.add.saved')} />}
          </View>
          <Text numberOfLines={2}>{entry.gloss}</Text>
        </>
      ) : (
        <Text variant="small" color={tones.blue.text} centered>
          {t('book.add.hint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 110,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.row,
    backgroundColor: tones.blue.fill,
    borderColor: tones.blue.border,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  headword: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  word: { flexShrink: 1 },
});
