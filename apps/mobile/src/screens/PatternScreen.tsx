import { useTranslation } from 'react-i18next';
import { PatternDetail } from '../components/patterns/PatternDetail';
import { Locked } from '../components/ui/Locked';
import { Screen } from '../components/ui/Screen';
import { EmptyState, Loaded } from '../components/ui/StateView';
import { useFreeCap } from '../hooks/useFreeCap';
import { usePatterns } from '../hooks/usePatterns';
import type { ScreenProps } from '../navigation/routes';

export function PatternScreen({ route }: ScreenProps<'Pattern'>) {
  const { t } = useTranslation();
  const { number } = route.params;
  const query = usePatterns();
  const isOpen = useFreeCap('pattern').allows(String(number));
  const refresh = { label: t('common.refresh'), onPress: () => void query.refetch() };
  return (
    <Screen title={t('patterns.number', { number })}>
      {isOpen ? (
        <Loaded query={query}>
          {(patterns) => {
            const pattern = patterns.find((one) => one.number === number);
            if (pattern) return <PatternDetail key={number} pattern={pattern} />;
            return <EmptyState icon="help-circle-outline" title={t('patterns.missing')} action={refresh} />;
          }}
        </Loaded>
      ) : (
        <Locked hint={t('patterns.cappedHint')} reason="patterns" />
      )}
    </Screen>
  );
}
