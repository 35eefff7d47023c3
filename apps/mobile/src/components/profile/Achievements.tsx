import { useTranslation } from 'react-i18next';
import { useAchievements } from '../../hooks/useAchievements';
import { StillFlame } from '../home/StillFlame';
import { StatTile, StatTiles } from '../ui/StatTile';
import { BadgeRow } from './BadgeRow';
import { Section } from './Section';

export function Achievements() {
  const { t } = useTranslation();
  const { streak, badges } = useAchievements();
  return (
    <Section icon="trophy" title={t('profile.achievements')}>
      <StatTiles>
        <StatTile
          testID="current-streak"
          tone="purple"
          value={streak?.current}
          label={t('home.streak')}
          symbol={<StillFlame isOut={!streak?.current} />}
        />
        <StatTile
          testID="longest-streak"
          tone="indigo"
          value={streak?.longest}
          label={t('profile.longest')}
        />
      </StatTiles>
      {badges.map((badge) => (
        <BadgeRow key={badge.code} badge={badge} />
      ))}
    </Section>
  );
}
