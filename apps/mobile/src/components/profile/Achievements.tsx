import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAchievements } from '../../hooks/useAchievements';
import { space } from '../../lib/theme';
import { StillFlame } from '../home/StillFlame';
import { StatTile } from '../ui/StatTile';
import { BadgeRow } from './BadgeRow';
import { Section } from './Section';

export function Achievements() {
  const { t } = useTranslation();
  const { streak, badges } = useAchievements();
  return (
    <Section icon="trophy" title={t('profile.achievements')}>
      <View style={styles.tiles}>
        <StatTile
          testID="current-streak"
          tone="amber"
          value={streak?.current}
          label={t('home.streak')}
          symbol={<StillFlame isOut={!streak?.current} />}
        />
        <StatTile
          testID="longest-streak"
          tone="purple"
          value={streak?.longest}
          label={t('profile.longest')}
        />
      </View>
      {badges.map((badge) => (
        <BadgeRow key={badge.code} badge={badge} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
});
