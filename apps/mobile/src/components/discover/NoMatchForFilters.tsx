import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/StateView';

export function NoMatchForFilters({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="options-outline"
      title={t('discover.noMatch.title')}
      hint={t('discover.noMatch.hint')}
      action={{ label: t('discover.filters.clear'), onPress: onClear }}
    />
  );
}
