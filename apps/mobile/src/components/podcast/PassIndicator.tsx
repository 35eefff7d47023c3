import { PASS_LANGUAGES } from '@english-podcast/core/podcasts/passes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../lib/theme';
import { Bar } from '../ui/Bar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const HINTS = ['pass1', 'pass2', 'pass3', 'pass4', 'pass5'] as const;

interface Props {
  current: number;
  /** How many passes the audio holds. */
  open: number;
  onPress(passNumber: number): void;
}

export function PassIndicator({ current, open, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Bar style={styles.frame}>
      <View role="radiogroup" aria-label={t('podcast.passes')} style={styles.row}>
        {PASS_LANGUAGES.map((code, index) => {
          const number = index + 1;
          const language = t(`podcast.languages.${code}`);
          const isCurrent = number === current;
          const isLocked = number > open;
          const tone = tones[number < current ? 'purple' : 'grey'];
          const color = isCurrent ? colors.inverse : tone.text;
          return (
            <Touchable
              key={number}
              role="radio"
              aria-checked={isCurrent}
              aria-label={t(isLocked ? 'podcast.lockedPassLabel' : 'podcast.passLabel', { number, language })}
              onPress={() => onPress(number)}
              style={[
                styles.pass,
                { backgroundColor: tone.fill, borderColor: tone.border },
                isCurrent && styles.current,
              ]}
            >
              <View style={styles.number}>
                {isLocked && <Icon name="lock-closed" size={14} color={colors.warning} />}
                <Text variant="strong" color={color}>
                  {number}
                </Text>
              </View>
              <Text variant="caption" color={color}>
                {language}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="small" color={colors.muted} centered>
        {t(`podcast.hints.${HINTS[current - 1] ?? 'pass1'}`)}
      </Text>
    </Bar>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.row,
    backgroundColor: colors.card,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  row: { flexDirection: 'row', gap: space.sm },
  pass: { flex: 1, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.sm, borderWidth: 1 },
  current: { backgroundColor: colors.violet, borderColor: colors.violet },
  number: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
