import type { Choice } from '@english-podcast/core/review/question';
import type { Reply } from '@english-podcast/core/review/reply';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { feelSelection } from '../../services/haptics';
import { Option, type OptionState } from '../ui/Option';

interface Props {
  choices: Choice[];
  shows: 'word' | 'meaning';
  chosen: Choice | undefined;
  isChecked: boolean;
  onReply(reply: Reply): void;
}

/** Once checked, only the right answer and a wrong pick remain, and the wrong pick says what it really is. */
export function Choices({ choices, shows, chosen, isChecked, onReply }: Props) {
  const { t } = useTranslation();
  const isPaired = shows === 'word' && !isChecked;
  function stateOf(choice: Choice): OptionState {
    if (isChecked) return choice.isRight ? 'right' : 'wrong';
    return choice === chosen ? 'selected' : 'idle';
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('review.choices')}
      style={[styles.choices, isPaired && styles.pairs]}
    >
      {choices
        .filter((choice) => !isChecked || choice.isRight || choice === chosen)
        .map((choice) => (
          <View key={choice.word} style={isPaired && styles.half}>
            <Option
              label={stateOf(choice) === 'wrong' ? `${choice.word}  ${choice.meaning}` : choice[shows]}
              state={stateOf(choice)}
              disabled={isChecked}
              onPress={() => {
                feelSelection();
                onReply({ choice });
              }}
            />
          </View>
        ))}
    </View>
  );
}

export function SelfJudgement({ remembers, onReply }: { remembers?: boolean; onReply(reply: Reply): void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('review.choices')} style={styles.choices}>
      {[true, false].map((value) => (
        <Option
          key={String(value)}
          label={t(value ? 'review.remember' : 'review.forgot')}
          state={value === remembers ? 'selected' : 'idle'}
          onPress={() => onReply({ remembers: value })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
  pairs: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
