import { wordKey } from '@english-podcast/core/text/tokens';
import { isSavableWord } from '@english-podcast/core/vocabulary/add';
import { useTranslation } from 'react-i18next';
import type { BookView } from '../../hooks/useBookView';
import { EmptyState } from '../ui/StateView';

/** Offers the way out: dropping the filters, or adding the word that was searched for. */
export function NoMatch({ view, onAdd }: { view: BookView; onAdd(word: string): void }) {
  const { t } = useTranslation();
  const word = wordKey(view.query);
  const clear = { label: t('book.clearFilters'), onPress: () => view.setFilter({}) };
  const add = isSavableWord(word)
    ? { label: t('book.noMatch.add', { word }), onPress: () => onAdd(word) }
    : undefined;
  return (
    <EmptyState
      icon="search-outline"
      title={t('book.noMatch.title')}
      hint={t('book.noMatch.hint')}
      action={Object.values(view.filter).some(Boolean) ? clear : add}
    />
  );
}
