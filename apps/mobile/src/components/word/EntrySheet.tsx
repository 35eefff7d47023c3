import { MAX_NOTE_LENGTH } from '@english-podcast/core/vocabulary/limits';
import { useTranslation } from 'react-i18next';
import { useRemoveWord } from '../../hooks/useWordActions';
import { useVocabulary } from '../../stores/vocabulary';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

/** The Word sheet in edit mode. */
export function EntrySheet({ entryId, onClose }: { entryId: string; onClose(): void }) {
  const { t } = useTranslation();
  const entry = useVocabulary(({ book }) => book?.get(entryId));
  const actions = useVocabulary((state) => state.actions);
  const removeWord = useRemoveWord();
  if (!entry) return null;

  const remove = () => {
    removeWord(entry, 'deleted');
    onClose();
  };
  return (
    <Sheet
      title={entry.word}
      onClose={onClose}
      footer={<Button variant="outline" label={t('book.delete')} onPress={remove} />}
    >
      <Text>{entry.gloss}</Text>
      <TextField
        multiline
        label={t('book.note')}
        maxLength={MAX_NOTE_LENGTH}
        defaultValue={entry.note}
        onChangeText={(note) => actions?.edit(entry.id, { note })}
      />
    </Sheet>
  );
}
