import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { VideoActions } from '../../hooks/useVideoActions';
import { useVideoList } from '../../hooks/useVideoList';
import { hasFilters, type VideoFilters } from '../../services/catalog';
import { EmptyState } from '../ui/StateView';
import { rowEntries } from './listEntries';
import { NoMatchForFilters } from './NoMatchForFilters';
import { PagedVideos } from './PagedVideos';

interface Props {
  text: string;
  filters: VideoFilters;
  actions: VideoActions;
  onFilter(filters: VideoFilters): void;
}

export const SearchResults = memo(function SearchResults({ text, filters, actions, onFilter }: Props) {
  const { t } = useTranslation();
  const listQuery = useMemo(() => ({ ...filters, q: text }), [filters, text]);
  const list = useVideoList(listQuery, useIsFocused());
  const entries = useMemo(() => rowEntries(list.videos ?? []), [list.videos]);
  const whenEmpty = hasFilters(filters) ? (
    <NoMatchForFilters onClear={() => onFilter({})} />
  ) : (
    <EmptyState
      icon="search-outline"
      title={t('discover.search.noMatch.title', { text })}
      hint={t('discover.search.noMatch.hint')}
    />
  );
  return <PagedVideos list={list} entries={entries} actions={actions} whenEmpty={whenEmpty} />;
});
