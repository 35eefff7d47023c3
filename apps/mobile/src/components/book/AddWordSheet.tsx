import { wordKey } from '@english-podcast/core/text/tokens';
import { isSavableWord } from '@english-podcast/core/vocabulary/add';
import { draftFromDictionary } from '@english-podcast/core/vocabulary/draft';
import { MAX_GLOSS_LENGTH, MAX_WORD_LENGTH } from '@english-podcast/core/vocabulary/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTypedWord } from '../../hooks/useTypedWord';
import { useAddByHand } from '../../hooks/useWordActions';
import { useVocabulary } from '../../stores/vocabulary';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { FoundWord } from './FoundWord';

interface TypedWord {
  word: string;
  meaning: string;
}

export const NOTHING_TYPED: TypedWord = { word: '', meaning: '' };

interface Props {
  /** The screen holds the text, so that closing the sheet or meeting the Paywall loses none of it. */
  typed: TypedWord;
  onType(typed: TypedWord): void;
  onClose(): void;
}

export function AddWordSheet({ typed, onType, onClose }: Props) {
  const { t } = useTranslation();
  const addByHand = useAddByHand();
  const { entry, lookUpNow } = useTypedWord(typed.word);
  const isSaved = useVocabulary(
    ({ book }) => book?.find(wordKey(entry?.headword ?? typed.word))?.deleted === false,
  );
  const [problem, setProblem] = useState<'notAWord' | 'notFound' | 'unreachable'>();
  const [isBusy, setBusy] = useState(false);
  const needsMeaning = problem === 'notFound' || problem === 'unreachable';

  async function submit() {
    if (isBusy) return;
    if (!isSavableWord(typed.word)) return setProblem('notAWord');
    setBusy(true);
    const found = await lookUpNow();
    setBusy(false);
    const meaning = typed.meaning.trim();
    if (!found && meaning === '' && !isSaved) return setProblem(found === null ? 'notFound' : 'unreachable');

    const draft = found
      ? draftFromDictionary({ entry: found }, 'typed')
      : { word: typed.word.trim(), gloss: '', source: 'typed' as const };
    const outcome = await addByHand({ ...draft, gloss: meaning || draft.gloss }, onClose);
    if (!outcome || !('entry' in outcome)) return;
    if (meaning !== '') useVocabulary.getState().actions?.edit(outcome.entry.id, { gloss: meaning });
    onType(NOTHING_TYPED);
    onClose();
  }

  function type(change: Partial<TypedWord>) {
    setProblem(undefined);
    onType({ ...typed, ...change });
  }

  return (
    <Sheet
      title={t('book.add.title')}
      onClose={onClose}
      footer={
        <Button label={t('book.add.submit')} icon="add" isBusy={isBusy} onPress={() => void submit()} />
      }
    >
      <TextField
        autoFocus
        label={t('book.add.word')}
        placeholder={t('book.add.wordExample')}
        value={typed.word}
        onChangeText={(word) => type({ word })}
        onSubmitEditing={() => void submit()}
        error={problem === 'notAWord' ? t('book.add.notAWord') : undefined}
        maxLength={MAX_WORD_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <FoundWord entry={entry} isSaved={isSaved} />
      <TextField
        label={needsMeaning || entry === null ? t('book.add.meaningNeeded') : t('book.add.meaning')}
        value={typed.meaning}
        onChangeText={(meaning) => type({ meaning })}
        onSubmitEditing={() => void submit()}
        error={needsMeaning ? t(`book.add.${problem}`) : undefined}
        maxLength={MAX_GLOSS_LENGTH}
        returnKeyType="done"
      />
    </Sheet>
  );
}
