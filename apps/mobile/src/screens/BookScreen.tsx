import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddWordSheet, NOTHING_TYPED } from '../components/book/AddWordSheet';
import { BookList } from '../components/book/BookList';
import { BookNotices } from '../components/book/BookNotices';
import { BookNotReady } from '../components/book/BookNotReady';
import { BookToolbar } from '../components/book/BookToolbar';
import { EmptyBook } from '../components/book/EmptyBook';
import { NoMatch } from '../components/book/NoMatch';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { EntrySheet } from '../components/word/EntrySheet';
import { useBook, useBookCounts, useDayTime } from '../hooks/useBook';
import { useBookView } from '../hooks/useBookView';
import { colors } from '../lib/theme';
import type { ScreenProps } from '../navigation/routes';
import { syncVocabularyNow, useVocabulary } from '../stores/vocabulary';

export function BookScreen({ navigation }: ScreenProps<'Book'>) {
  const { t } = useTranslation();
  const { status, words } = useBook();
  const unsyncedCount = useVocabulary((state) => state.unsyncedCount);
  const due = useBookCounts()?.due ?? 0;
  const now = useDayTime();
  const view = useBookView(words, now);
  const [openId, setOpenId] = useState<string>();
  const [isAdding, setAdding] = useState(false);
  const [typed, setTyped] = useState(NOTHING_TYPED);
  useEffect(syncVocabularyNow, []);

  function addSearched(word: string) {
    setTyped({ word, meaning: '' });
    setAdding(true);
  }

  const size = t('book.wordCount', { count: words.length });
  const subtitle = unsyncedCount > 0 ? `${size} · ${t('book.unsynced', { count: unsyncedCount })}` : size;
  const actions = (
    <>
      <IconButton
        icon="analytics-outline"
        label={t('book.openMemory')}
        onPress={() => navigation.navigate('Memory')}
      />
      <IconButton
        icon="file-tray-full-outline"
        label={t('book.openWordLists')}
        onPress={() => navigation.navigate('WordLists')}
      />
      <IconButton
        icon="add-circle"
        size={30}
        color={colors.primary}
        label={t('book.add.title')}
        onPress={() => setAdding(true)}
      />
    </>
  );
  const review = (
    <Button label={t('book.review', { count: due })} onPress={() => navigation.navigate('Review')} />
  );

  if (status !== 'ready') {
    return (
      <Screen title={t('book.title')} scrolls={false}>
        <BookNotReady />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('book.title')}
      subtitle={subtitle}
      actions={actions}
      scrolls={false}
      footer={due > 0 && view.query === '' ? review : undefined}
    >
      <BookNotices />
      {words.length === 0 ? <EmptyBook /> : <BookToolbar view={view} />}
      {words.length > 0 && view.entries.length === 0 && <NoMatch view={view} onAdd={addSearched} />}
      {view.entries.length > 0 && (
        <BookList
          entries={view.entries}
          now={now}
          view={JSON.stringify([view.query, view.order, view.filter])}
          onOpen={setOpenId}
        />
      )}
      {isAdding && <AddWordSheet typed={typed} onType={setTyped} onClose={() => setAdding(false)} />}
      {openId && <EntrySheet entryId={openId} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
