import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StudyLinks } from '../practice/StudyLinks';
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
      <StudyLinks />
    </Card>
  );
}
