import { useTranslation } from 'react-i18next';
import { BookNotReady } from '../components/book/BookNotReady';
import { EmptyBook } from '../components/book/EmptyBook';
import { MemoryReport } from '../components/memory/MemoryReport';
import { Screen } from '../components/ui/Screen';
import { useBook } from '../hooks/useBook';

export function MemoryScreen() {
  const { t } = useTranslation();
  const { status, words } = useBook();
  function content() {
    if (status !== 'ready') return <BookNotReady />;
    return words.length > 0 ? <MemoryReport words={words} /> : <EmptyBook />;
  }
  return <Screen title={t('memory.title')}>{content()}</Screen>;
}
