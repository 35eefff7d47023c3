import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemoveWord } from '../../hooks/useWordActions';
import { colors, space } from '../../lib/theme';
import { setPreference, usePreference } from '../../stores/activity';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** The words that arrived unasked, one by one, and the way to stop more arriving. */
export function CapturedSheet({ entries, onClose }: { entries: VocabEntry[]; onClose(): void }) {
  const { t } = useTranslation();
  const removeWord = useRemoveWord();
  const isOn = usePreference('autoCapture');
  return (
    <Sheet
      title={t('word.capture.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {entries
        .filter((entry) => entry.known || !entry.deleted)
        .map((entry) => (
          <View key={entry.id} style={styles.row}>
            <View style={styles.words}>
              <Text variant="strong">{entry.word}</Text>
              <Text variant="small" color={colors.muted} numberOfLines={2}>
                {entry.gloss}
              </Text>
            </View>
            {entry.known ? (
              <Pill tone="green" icon="checkmark" label={t('word.known')} />
            ) : (
              <Button
                variant="outline"
                compact
                label={t('word.know')}
                aria-label={`${t('word.know')}: ${entry.word}`}
                onPress={() => removeWord(entry, 'known')}
                style={styles.know}
              />
            )}
          </View>
        ))}
      <Banner
        tone="grey"
        icon="sparkles-outline"
        message={t(isOn ? 'word.capture.isOn' : 'word.capture.isOff')}
        action={{
          label: t(isOn ? 'word.capture.turnOff' : 'word.capture.turnOn'),
          onPress: () => setPreference('autoCapture', !isOn),
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  words: { flex: 1 },
  know: { maxWidth: '45%' },
});
