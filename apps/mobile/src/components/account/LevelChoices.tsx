import { LEARNER_LEVELS, type LearnerLevel } from '@english-podcast/core/levels';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../lib/theme';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface Props {
  level: LearnerLevel | undefined;
  onChoose(level: LearnerLevel): void;
}

export function LevelChoices({ level, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('account.level.title')} style={styles.choices}>
      {LEARNER_LEVELS.map((choice) => {
        const isChosen = choice === level;
        return (
          <ListRow
            key={choice}
            role="radio"
            aria-checked={isChosen}
            title={t(`common.levels.${choice}`)}
            caption={t(`account.level.${choice}`)}
            trailing={
              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isChosen ? colors.primary : colors.inputBorder}
              />
            }
            onPress={() => onChoose(choice)}
            style={[styles.choice, isChosen && styles.chosen]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.row },
  choice: {
    paddingVertical: space.row,
    paddingHorizontal: space.row,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 2,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
});
