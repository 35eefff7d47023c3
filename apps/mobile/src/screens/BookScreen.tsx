import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddWordSheet, NOTHING_TYPED } from '../components/book/AddWordSheet';
import { BookContents } from '../components/book/BookContents';
import { BookNotices } from '../components/book/BookNotices';
import { BookNotReady } from '../components/book/BookNotReady';
import { EmptyBook } from '../components/book/EmptyBook';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { EntrySheet } from '../components/word/EntrySheet';
import { useBook } from '../hooks/useBook';
import { colors } from '../lib/theme';
import type { ScreenProps } from '../navigation/routes';
import { syncVocabularyNow, useVocabulary } from '../stores/vocabulary';

export function BookScreen({ navigation }: ScreenProps<'Book'>) {
  const { t } = useTranslation();
  const { status, words } = useBook();
  const unsyncedCount = useVocabulary((state) => state.unsyncedCount);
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

  if (status !== 'ready') {
    return (
      <Screen title={t('book.title')} scrolls={false}>
        <BookNotReady />
      </Screen>
    );
  }
  return (
    <Screen title={t('book.title')} subtitle={subtitle} actions={actions} scrolls={false}>
      <BookNotices />
      {words.length === 0 ? (
        <EmptyBook />
      ) : (
        <BookContents words={words} onOpen={setOpenId} onAdd={addSearched} />
      )}
      {isAdding && <AddWordSheet typed={typed} onType={setTyped} onClose={() => setAdding(false)} />}
      {openId && <EntrySheet entryId={openId} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
