import type { Shelf } from '@english-podcast/core/catalog/shelves';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShelf } from '../../hooks/useShelf';
import type { VideoActions } from '../../hooks/useVideoActions';
import { EmptyState, FailureState } from '../ui/StateView';
import { EntryList } from './EntryList';
import { rowEntries } from './listEntries';
import { VideoSkeletons } from './VideoSkeletons';

export function ShelfVideos({ shelf, actions }: { shelf: Shelf; actions: VideoActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, videos } = useShelf(shelf);
  const entries = useMemo(() => rowEntries(videos ?? []), [videos]);

  if (!videos) {
    const hasFailed = query.error && !query.isFetching;
    return hasFailed ? (
      <FailureState error={query.error} onRetry={() => void query.refetch()} />
    ) : (
      <VideoSkeletons />
    );
  }
  if (videos.length > 0) return <EntryList entries={entries} actions={actions} />;
  return (
    <EmptyState
      icon={shelf === 'later' ? 'bookmark-outline' : 'play-circle-outline'}
      title={t(`discover.mine.${shelf}.empty`)}
      hint={t(`discover.mine.${shelf}.hint`)}
      action={{
        label: t('discover.mine.browse'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
      }}
    />
  );
}
