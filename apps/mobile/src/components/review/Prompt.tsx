import { isTyped, type Question, type QuestionKind } from '@english-podcast/core/review/question';
import { spellingHint } from '@english-podcast/core/review/spelling';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../lib/theme';
import { pronounce } from '../../services/sound';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ExampleQuote } from '../word/ExampleQuote';
import { WordPanel } from '../word/WordPanel';

interface Props {
  question: Question;
  /** The kind as it is asked, which is in text when there is no sound. */
  kind: QuestionKind;
  showsClip: boolean;
}

/** What the learner is given to answer from. */
export function Prompt({ question: { entry, example, meaning }, kind, showsClip }: Props) {
  const { t } = useTranslation();
  if (kind === 'listen') {
    return (
      <Touchable onPress={() => void pronounce(entry.word)} style={styles.listen}>
        <Icon name="volume-high" size={36} color={tones.purple.strong} />
        <Text variant="strong" color={tones.purple.strong} centered>
          {t('review.listenAgain')}
        </Text>
      </Touchable>
    );
  }
  if (kind === 'meaning' || kind === 'self') {
    return (
      <>
        <WordPanel word={entry.word} phonetic={entry.phonetic} />
        {example?.en ? <ExampleQuote example={{ ...example, zh: '' }} /> : null}
      </>
    );
  }

  // Without the clip, only the Chinese says which of the words that fit the gap is meant.
  const needsMeaning = !showsClip && (kind !== 'gap' || !example?.zh);
  return (
    <>
      {needsMeaning && (
        <View style={styles.meaning}>
          <Text variant="heading" color={tones.blue.text} centered>
            {meaning}
          </Text>
          {isTyped(kind) && (
            <Text variant="title" color={colors.muted} centered>
              {spellingHint(entry.word)}
            </Text>
          )}
        </View>
      )}
      {example && <ExampleQuote hidesForm example={showsClip ? { ...example, zh: '' } : example} />}
    </>
  );
}

const styles = StyleSheet.create({
  listen: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: space.sm,
    padding: space.xl,
    backgroundColor: tones.purple.fill,
    borderColor: tones.purple.strong,
    borderStyle: 'dashed',
    borderWidth: 2,
    borderRadius: radius.md,
  },
  meaning: { gap: space.sm, padding: space.md, backgroundColor: tones.blue.fill, borderRadius: radius.md },
});
