import type { Question } from '@english-podcast/core/games/rounds';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { Option, type OptionState } from '../ui/Option';

export interface AnswerProps {
  question: Question;
  picked: number[];
  isChecked: boolean;
  onPick(picked: number[]): void;
}

export function Choices({ question, picked, isChecked, onPick }: AnswerProps) {
  function stateOf(choice: string, position: number): OptionState {
    if (isChecked && choice === question.answer) return 'right';
    if (!picked.includes(position)) return 'idle';
    return isChecked ? 'wrong' : 'selected';
  }
  return (
    <View role="radiogroup" aria-label={question.prompt} style={styles.choices}>
      {question.choices.map((choice, position) => (
        <Option
          key={choice}
          label={choice}
          state={stateOf(choice, position)}
          disabled={isChecked}
          onPress={() => onPick([position])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.row } });
