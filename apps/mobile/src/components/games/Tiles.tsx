import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../lib/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { AnswerProps } from './Choices';

export function Tiles({ question: { choices }, picked, isChecked, onPick }: AnswerProps) {
  const { t } = useTranslation();
  return (
    <>
      <View role="group" aria-label={t('games.sentence.yours')} style={[styles.tiles, styles.sentence]}>
        {picked.length === 0 && (
          <Text variant="small" color={colors.muted}>
            {t('games.sentence.hint')}
          </Text>
        )}
        {picked.map((position) => (
          <Touchable
            key={position}
            disabled={isChecked}
            onPress={() => onPick(picked.filter((other) => other !== position))}
            style={[styles.tile, styles.laid]}
          >
            <Text color={colors.primary}>{choices[position]}</Text>
          </Touchable>
        ))}
      </View>
      <View role="group" aria-label={t('games.sentence.tiles')} style={styles.tiles}>
        {choices.map((tile, position) =>
          // A laid tile leaves its gap, so that the others stay under the thumb.
          picked.includes(position) ? (
            <View key={position} aria-hidden style={[styles.tile, styles.gap]}>
              <Text color={colors.clear}>{tile}</Text>
            </View>
          ) : (
            <Touchable key={position} onPress={() => onPick([...picked, position])} style={styles.tile}>
              <Text>{tile}</Text>
            </Touchable>
          ),
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: space.sm },
  sentence: {
    minHeight: 168,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  tile: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.row,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 2,
    borderRadius: radius.md,
  },
  laid: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  gap: { backgroundColor: colors.track, borderColor: colors.track },
});
