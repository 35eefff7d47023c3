import type { ImportReport } from '@english-podcast/core/wordlists/report';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const WORDS_SHOWN = 6;
const SKIPPED_SHOWN = 5;

function AndMore({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count <= 0) return null;
  return (
    <Text variant="caption" color={colors.muted}>
      {t('wordLists.preview.more', { count })}
    </Text>
  );
}

/** The first new words, to show that the columns were read rightly, and why each other row is left out. */
export function ImportDetails({ report: { added, skipped } }: { report: ImportReport }) {
  const { t } = useTranslation();
  return (
    <>
      {added.length > 0 && (
        <Card>
          <Text role="heading" variant="strong">
            {t('wordLists.preview.newWords')}
          </Text>
          {added.slice(0, WORDS_SHOWN).map(({ id, word, gloss }) => (
            <View key={id} style={styles.row}>
              <Text variant="label" style={styles.lead}>
                {word}
              </Text>
              <Text variant="small" color={colors.muted} numberOfLines={1} style={styles.rest}>
                {gloss}
              </Text>
            </View>
          ))}
          <AndMore count={added.length - WORDS_SHOWN} />
        </Card>
      )}
      {[...skipped].map(([reason, rows]) => (
        <Card key={reason}>
          <Text role="heading" variant="strong">
            {t('wordLists.preview.skippedFor', {
              reason: t(`book.skipReasons.${reason}`),
              count: rows.length,
            })}
          </Text>
          {rows.slice(0, SKIPPED_SHOWN).map(({ line, text }, index) => (
            <View key={index} style={styles.row}>
              <Text variant="label" numberOfLines={1} style={styles.rest}>
                {text}
              </Text>
              <Text variant="small" color={colors.muted}>
                {t('wordLists.line', { line })}
              </Text>
            </View>
          ))}
          <AndMore count={rows.length - SKIPPED_SHOWN} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.row },
  lead: { width: '36%' },
  rest: { flex: 1 },
});
