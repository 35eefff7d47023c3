import type { Question } from '@english-podcast/core/review/question';
import { useTranslation } from 'react-i18next';
import { tones } from '../../lib/theme';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { ExampleQuote } from '../word/ExampleQuote';
import { WatchButton } from '../word/WatchButton';
import { WordPanel } from '../word/WordPanel';

/** The whole word, shown once the answer is checked. */
export function Solution({
  question: { entry, example },
  onPlayClip,
}: {
  question: Question;
  onPlayClip?(): void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <WordPanel word={entry.word} phonetic={entry.phonetic}>
        {entry.gloss ? <Text color={tones.blue.text}>{entry.gloss}</Text> : null}
      </WordPanel>
      {example?.en ? (
        <ExampleQuote example={example}>
          {onPlayClip && <WatchButton label={t('review.playClip')} onPress={onPlayClip} />}
        </ExampleQuote>
      ) : null}
      {entry.note ? <Banner tone="amber" icon="create-outline" message={entry.note} /> : null}
    </>
  );
}
