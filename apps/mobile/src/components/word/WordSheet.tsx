import { draftFromDictionary, type WordDraft } from '@english-podcast/core/vocabulary/draft';
import type { WordSource } from '@english-podcast/core/vocabulary/entry';
import { MAX_GLOSS_LENGTH } from '@english-podcast/core/vocabulary/limits';
import type { KeyWord } from '@english-podcast/core/wire/subtitles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../lib/theme';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ExampleQuote } from './ExampleQuote';
import { SaveActions } from './SaveActions';
import { Senses } from './Senses';
import { WordFacts } from './WordFacts';
import { WordPanel } from './WordPanel';

interface Props {
  word: KeyWord;
  source: WordSource;
  onClose(): void;
  onSaved?(draft: WordDraft): void;
  /** Shown between the word and its sentence. */
  children?: ReactNode;
  /** A remark on the sentence's translation. */
  translationNote?: string;
}

export function WordSheet({ word, source, onClose, onSaved, children, translationNote }: Props) {
  const { t } = useTranslation();
  const [ownGloss, setOwnGloss] = useState('');
  const { entry, sense, example } = word;
  const isUnlisted = entry.gloss === '';
  const listed = draftFromDictionary({ entry, sense, example: example.en ? example : undefined }, source);
  const draft = isUnlisted ? { ...listed, gloss: ownGloss.trim() } : listed;

  return (
    <Sheet
      title={t('word.title')}
      onClose={onClose}
      footer={<SaveActions draft={draft} onSaved={onSaved} onClose={onClose} />}
    >
      <WordPanel word={entry.headword} phonetic={entry.phonetic}>
        {isUnlisted && <Text color={colors.muted}>{t('word.unlisted')}</Text>}
        <Senses
          senses={entry.senses.length > 0 || isUnlisted ? entry.senses : [{ pos: '', zh: entry.gloss }]}
          used={sense}
        />
        <WordFacts tags={entry.tags} forms={entry.forms} />
      </WordPanel>
      {children}
      {example.en ? (
        <ExampleQuote example={example}>
          {translationNote ? (
            <Text variant="caption" color={colors.muted}>
              {translationNote}
            </Text>
          ) : null}
        </ExampleQuote>
      ) : null}
      {isUnlisted && (
        <TextField label={t('word.meaning')} maxLength={MAX_GLOSS_LENGTH} onChangeText={setOwnGloss} />
      )}
    </Sheet>
  );
}
