import { useTranslation } from 'react-i18next';
import { GamesCard } from '../components/practice/GamesCard';
import { StudyLinks } from '../components/practice/StudyLinks';
import { ReviewCard } from '../components/review/ReviewCard';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useLessons } from '../hooks/useLessons';

export function PracticeScreen() {
  const { t } = useTranslation();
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
        <StudyLinks />
      </Card>
    </Screen>
  );
}
