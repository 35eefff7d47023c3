import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GamesCard } from '../components/practice/GamesCard';
import { ReviewCard } from '../components/review/ReviewCard';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useLessons } from '../hooks/useLessons';

export function PracticeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Fetched ahead, so that a game starts at once, and offline on a later visit.
  useLessons();
  return (
    <Screen title={t('common.tabs.Practice')} isTab>
      <ReviewCard />
      <GamesCard />
      <Card>
        <Text role="heading" variant="title">
          {t('practice.learn')}
        </Text>
        <ListRow
          icon="earth"
          tone="green"
          title={t('lessons.title')}
          caption={t('practice.lessons')}
          onPress={() => navigation.navigate('Countries')}
        />
        <ListRow
          icon="chatbubbles"
          tone="purple"
          title={t('patterns.title')}
          caption={t('practice.patterns')}
          onPress={() => navigation.navigate('Patterns')}
        />
      </Card>
    </Screen>
  );
}
