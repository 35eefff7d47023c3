import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function WaysToLearn() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="play-circle"
        tone="indigo"
        title={t('home.videos.title')}
        caption={t('home.videos.caption')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
      />
      <ListRow
        icon="earth"
        tone="green"
        title={t('home.lessons.title')}
        caption={t('home.lessons.caption')}
        onPress={() => navigation.navigate('Countries')}
      />
      <ListRow
        icon="chatbubbles"
        tone="purple"
        title={t('home.patterns.title')}
        caption={t('home.patterns.caption')}
        onPress={() => navigation.navigate('Patterns')}
      />
    </Card>
  );
}
