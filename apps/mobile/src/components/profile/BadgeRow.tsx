import type { Badge, BadgeCode } from '@english-podcast/core/activity/badges';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../lib/format';
import { colors, space, type Tone } from '../../lib/theme';
import { type IconName, IconTile } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const LOOKS: Record<BadgeCode, { icon: IconName; tone: Tone }> = {
  streak7: { icon: 'flame', tone: 'amber' },
  streak30: { icon: 'medal', tone: 'amber' },
  streak100: { icon: 'trophy', tone: 'amber' },
  words100: { icon: 'book', tone: 'green' },
  countries6: { icon: 'earth', tone: 'blue' },
};

export function BadgeRow({ badge: { code, goal, progress, earnedAt } }: { badge: Badge }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { icon, tone } = LOOKS[code];
  const name = t(`common.badges.${code}`);
  return (
    <View testID={`badge-${code}`} style={styles.row}>
      <IconTile name={icon} tone={earnedAt ? tone : 'grey'} />
      <View style={styles.details}>
        <View style={styles.line}>
          <Text variant="label">{name}</Text>
          {!earnedAt && (
            <Text variant="caption" color={colors.muted}>
              {progress} / {goal}
            </Text>
          )}
        </View>
        {earnedAt ? (
          <Text variant="caption" color={colors.success}>
            {t('profile.earnedOn', { date: formatDate(earnedAt, language) })}
          </Text>
        ) : (
          <ProgressBar label={name} share={progress / goal} height={6} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  details: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
