import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { VideoActions } from '../../hooks/useVideoActions';
import type { VideoListState } from '../../hooks/useVideoList';
import { failureOf } from '../../lib/api';
import { space } from '../../lib/theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FailureState } from '../ui/StateView';
import { EntryList } from './EntryList';
import type { ListEntry } from './listEntries';
import { VideoSkeletons } from './VideoSkeletons';

interface Props {
  list: VideoListState;
  entries: ListEntry[];
  actions: VideoActions;
  whenEmpty: ReactNode;
}

/** A list from the server in each of its states: loading, failed, empty, out of date, and endless. */
export function PagedVideos({ list: { query, videos, refresh }, entries, actions, whenEmpty }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isPulled, setPulled] = useState(false);
  const { error, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = query;
  const retry = () => void refresh();

  // The list's props stay the same from render to render, because it measures all its rows at each change.
  const loadMore = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  const pull = useCallback(() => {
    setPulled(true);
    void refresh().then(() => setPulled(false));
  }, [refresh]);
  const moreLabel = t(isFetchNextPageError ? 'discover.loadMoreFailed' : 'discover.loadMore');
  const footer = useMemo(
    () =>
      hasNextPage ? (
        <Button variant="text" label={moreLabel} isBusy={isFetchingNextPage} onPress={loadMore} />
      ) : null,
    [hasNextPage, moreLabel, isFetchingNextPage, loadMore],
  );

  if (!videos?.length && error && !query.isFetching) return <FailureState error={error} onRetry={retry} />;
  if (!videos) return <VideoSkeletons />;
  if (videos.length === 0 && !hasNextPage) return whenEmpty;

  const isOutOfDate = !isOnline || query.isRefetchError;
  const cause = !isOnline || failureOf(error).kind === 'offline' ? 'offline' : 'failed';

  return (
    <>
      {isOutOfDate && (
        <View style={styles.notice}>
          <Banner
            tone="amber"
            icon={cause === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
            message={t(`discover.savedList.${cause}`)}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </View>
      )}
      <EntryList
        entries={entries}
        actions={actions}
        refreshing={isPulled}
        onRefresh={pull}
        onEndReached={hasNextPage && !isFetchNextPageError ? loadMore : undefined}
        ListFooterComponent={footer}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.md, paddingTop: space.sm } });
