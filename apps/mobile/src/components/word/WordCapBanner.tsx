import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

/** Says how the free book's cap bears on the learner, and leads to the Paywall. */
export function WordCapBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const upgrade = {
    label: t('book.upgrade'),
    onPress: () => navigation.navigate('Paywall', { reason: 'words' }),
  };
  return <Banner tone="amber" icon="diamond-outline" message={message} action={upgrade} />;
}
