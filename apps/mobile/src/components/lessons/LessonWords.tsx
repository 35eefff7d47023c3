import { keyWordOf } from '@english-podcast/core/lessons/keyWords';
import { wordKey } from '@english-podcast/core/text/tokens';
import { draftFromDictionary } from '@english-podcast/core/vocabulary/draft';
import type { Lesson, LessonWord } from '@english-podcast/core/wire/lessons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddByHand } from '../../hooks/useWordActions';
import { colors, space, tones } from '../../lib/theme';
import { playSound } from '../../services/sound';
import { useVocabulary } from '../../stores/vocabulary';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { ExampleQuote } from '../word/ExampleQuote';
import { WordPanel } from '../word/WordPanel';

function ChosenWord({ lessonId, taught }: { lessonId: string; taught: LessonWord }) {
  const { t } = useTranslation();
  const addByHand = useAddByHand();
  const keyWord = keyWordOf(lessonId, taught);
  const isSaved = useVocabulary(({ book }) => book?.find(wordKey(taught.word))?.deleted === false);
  return (
    <WordPanel word={taught.word} audioUrl={taught.audioUrl}>
      <Text variant="strong" color={tones.blue.text}>
        {taught.gloss}
      </Text>
      <ExampleQuote example={keyWord.example} />
      <Button
        compact
        variant="outline"
        icon={isSaved ? 'checkmark' : 'add'}
        label={t(isSaved ? 'book.add.saved' : 'book.add.submit')}
        disabled={isSaved}
        onPress={() => void addByHand(draftFromDictionary(keyWord, 'lesson'))}
      />
    </WordPanel>
  );
}

export function LessonWords({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const [chosenIndex, setChosenIndex] = useState(0);
  const chosen = lesson.words[chosenIndex];
  const { accent, synthetic } = lesson.voice;
  const voice = t(synthetic ? 'lessons.voice.synthetic' : 'lessons.voice.recorded', {
    accent: t(`lessons.accents.${accent}`),
  });
  const caveat =
    accent === lesson.country
      ? ''
      : t('lessons.voice.notLocal', { accent: t(`lessons.accents.${lesson.country}`) });
  return (
    <View style={styles.frame}>
      <View style={styles.chips}>
        {lesson.words.map(({ word, audioUrl }, index) => (
          <Chip
            key={word}
            label={word}
            icon="volume-medium"
            selected={index === chosenIndex}
            onPress={() => {
              setChosenIndex(index);
              void playSound(audioUrl, word);
            }}
          />
        ))}
      </View>
      {chosen && <ChosenWord lessonId={lesson.id} taught={chosen} />}
      <Text variant="caption" color={colors.muted}>
        {voice + caveat}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
