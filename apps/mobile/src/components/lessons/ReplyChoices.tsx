import type { ReplyVerdict } from '@english-podcast/core/lessons/dialogue';
import { shuffled } from '@english-podcast/core/random';
import type { DialogueTurn } from '@english-podcast/core/wire/lessons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { Option } from '../ui/Option';
import { Text } from '../ui/Text';

interface Props {
  turn: DialogueTurn;
  onReply(text: string): ReplyVerdict | undefined;
}

export function ReplyChoices({ turn, onReply }: Props) {
  const { t } = useTranslation();
  const [choices] = useState(() => shuffled([...turn.options, ...turn.distractors], Math.random));
  const [misfits, setMisfits] = useState<string[]>([]);
  const hasMissed = misfits.length > 0;
  return (
    <View role="radiogroup" aria-label={t('lessons.dialogue.pick')} style={styles.choices}>
      <Text aria-live="polite" variant="label" color={hasMissed ? colors.danger : colors.muted}>
        {t(hasMissed ? 'lessons.dialogue.misfit' : 'lessons.dialogue.pick')}
      </Text>
      {choices.map((choice) => (
        <Option
          key={choice}
          label={choice}
          state={misfits.includes(choice) ? 'wrong' : 'idle'}
          disabled={misfits.includes(choice)}
          onPress={() => onReply(choice) === 'misfit' && setMisfits([...misfits, choice])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm, marginTop: space.xs } });
