import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemoveWord } from '../../hooks/useWordActions';
import { space } from '../../lib/theme';
import { useVocabulary } from '../../stores/vocabulary';
import { WordCurve } from '../memory/WordCurve';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { EntryExamples } from './EntryExamples';
import { EntryHistory } from './EntryHistory';
import { EntryText } from './EntryText';
import { OtherVideos } from './OtherVideos';

/** The Word sheet in edit mode. */
export function EntrySheet({ entryId, onClose }: { entryId: string; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useVocabulary(({ book }) => book?.get(entryId));
  const removeWord = useRemoveWord();
  if (!entry) return null;

  const remove = (as: 'deleted' | 'known') => {
    removeWord(entry, as);
    onClose();
  };
  const watch = (videoId: string, startMs?: number) => {
    onClose();
    navigation.navigate('Player', { videoId, startMs });
  };
  return (
    <Sheet
      title={t('word.title')}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="outline"
            compact
            label={t('book.delete')}
            onPress={() => remove('deleted')}
            style={styles.button}
          />
          <Button
            variant="outline"
            compact
            label={t('word.know')}
            onPress={() => remove('known')}
            style={styles.button}
          />
          <Button compact label={t('common.done')} onPress={onClose} style={styles.button} />
        </View>
      }
    >
      <EntryText key={entry.id} entry={entry} />
      <EntryExamples examples={entry.examples} onWatch={watch} />
      <WordCurve entry={entry} />
      <EntryHistory entry={entry} />
      <OtherVideos entry={entry} onWatch={watch} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
