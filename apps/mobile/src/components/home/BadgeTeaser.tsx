import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAchievements } from '../../hooks/useAchievements';
import { BadgeRow } from '../profile/BadgeRow';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** The badge that is nearest to being earned or, once all are, the last of them. */
export function BadgeTeaser() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { badges } = useAchievements();
  const [nearest] = badges
    .filter(({ earnedAt }) => !earnedAt)
    .sort((first, second) => second.progress / second.goal - first.progress / first.goal);
  const badge = nearest ?? badges.at(-1);

  return (
    <Card onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}>
      <Text variant="title">{t(nearest ? 'home.nextBadge' : 'home.allBadges')}</Text>
      {badge && <BadgeRow badge={badge} />}
    </Card>
  );
}
