import { usedOn } from '@english-podcast/core/activity/caps';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useActivity } from '../../stores/activity';
import { Banner } from '../ui/Banner';

export function FreePatternNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const number = useActivity(({ records }) => usedOn(records, 'pattern', today).at(-1));
  if (!number) return <Banner tone="blue" icon="gift-outline" message={t('patterns.chooseFree')} />;
  const reopen = () => navigation.navigate('Pattern', { number: Number(number) });
  return (
    <Banner
      tone="amber"
      icon="lock-open-outline"
      message={t('patterns.todaysFree', { number })}
      action={{ label: t('patterns.reopen'), onPress: reopen }}
    />
  );
}
