import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useBookCounts, useDayTime } from '../../hooks/useBook';
import { useBookView } from '../../hooks/useBookView';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { BookList } from './BookList';
import { BookToolbar } from './BookToolbar';
import { NoMatch } from './NoMatch';

interface Props {
  words: readonly VocabEntry[];
  onOpen(id: string): void;
  onAdd(word: string): void;
}

export function BookContents({ words, onOpen, onAdd }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useDayTime();
  const due = useBookCounts()?.due ?? 0;
  const view = useBookView(words, now);
  const { entries, query, order, filter } = view;
  const isSearching = useAfterPaint(query !== '', false);
  return (
    <>
      <BookToolbar view={view} />
      {entries.length > 0 ? (
        <BookList entries={entries} now={now} view={JSON.stringify([query, order, filter])} onOpen={onOpen} />
      ) : (
        <NoMatch view={view} onAdd={onAdd} />
      )}
      {due > 0 && !isSearching && (
        <Footer inContent>
          <Button label={t('book.review', { count: due })} onPress={() => navigation.navigate('Review')} />
        </Footer>
      )}
    </>
  );
}
