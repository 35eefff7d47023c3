import type { CategoryId } from '@english-podcast/core/catalog/categories';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import type { VideoActions } from '../../hooks/useVideoActions';
import { useVideoList } from '../../hooks/useVideoList';
import { hasFilters, type VideoFilters } from '../../services/catalog';
import { Coverable } from '../ui/Coverable';
import { EmptyState } from '../ui/StateView';
import { rowEntries, topicEntries } from './listEntries';
import { NoMatchForFilters } from './NoMatchForFilters';
import { PagedVideos } from './PagedVideos';

export type Topic = CategoryId | 'all';

interface Props {
  topic: Topic;
  filters: VideoFilters;
  isChosen: boolean;
  isInView: boolean;
  actions: VideoActions;
  onClearFilters(): void;
}

/** A topic's list stays laid out while another is chosen, which keeps its place and brings it back at once. */
export const TopicVideos = memo(function TopicVideos(props: Props) {
  const { topic, filters, isChosen, isInView, actions, onClearFilters } = props;
  const { t } = useTranslation();
  const today = useToday();
  const listQuery = useMemo(
    () => ({ ...filters, categoryId: topic === 'all' ? undefined : topic }),
    [filters, topic],
  );
  const list = useVideoList(listQuery, isInView);
  const isFiltered = hasFilters(filters);
  const entries = useMemo(() => {
    const videos = list.videos ?? [];
    return isFiltered ? rowEntries(videos) : topicEntries(videos, today, topic === 'all');
  }, [list.videos, isFiltered, today, topic]);

  const whenEmpty = isFiltered ? (
    <NoMatchForFilters onClear={onClearFilters} />
  ) : (
    <EmptyState
      icon="film-outline"
      title={t('discover.empty.title')}
      hint={t('discover.empty.hint')}
      action={{ label: t('common.refresh'), onPress: () => void list.refresh() }}
    />
  );

  return (
    <Coverable isCovered={!isChosen} style={StyleSheet.absoluteFill}>
      <PagedVideos list={list} entries={entries} actions={actions} whenEmpty={whenEmpty} />
    </Coverable>
  );
});
