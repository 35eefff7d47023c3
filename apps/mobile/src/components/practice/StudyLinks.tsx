import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';

export function StudyLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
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
    </>
  );
}
