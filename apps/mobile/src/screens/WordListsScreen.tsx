import { useTranslation } from 'react-i18next';
import { BookNotReady } from '../components/book/BookNotReady';
import { Screen } from '../components/ui/Screen';
import { ExportCard } from '../components/wordLists/ExportCard';
import { ImportCard } from '../components/wordLists/ImportCard';
import { ImportPreview } from '../components/wordLists/ImportPreview';
import { useBook } from '../hooks/useBook';
import { useWordListFile } from '../hooks/useWordListFile';

export function WordListsScreen() {
  const { t } = useTranslation();
  const { status, words } = useBook();
  const { list, problem, isReading, choose, reset } = useWordListFile();

  if (list) return <ImportPreview list={list} onCancel={reset} />;
  return (
    <Screen title={t('wordLists.title')}>
      {status === 'ready' ? (
        <>
          <ImportCard problem={problem} isReading={isReading} onChoose={choose} />
          <ExportCard words={words} />
        </>
      ) : (
        <BookNotReady />
      )}
    </Screen>
  );
}
