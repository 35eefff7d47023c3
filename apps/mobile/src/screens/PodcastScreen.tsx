import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadsSheet } from '../components/podcast/DownloadsSheet';
import { PodcastPlayer } from '../components/podcast/PodcastPlayer';
import { Banner } from '../components/ui/Banner';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { EmptyState, FailureState, LoadingState } from '../components/ui/StateView';
import { usePodcastSource } from '../hooks/usePodcastSource';
import { failureOf } from '../lib/api';
import { colors } from '../lib/theme';

export function PodcastScreen() {
  const { t } = useTranslation();
  const { query, source, choose } = usePodcastSource();
  const [showsDownloads, setShowsDownloads] = useState(false);
  const awaitsLastPass = useRef(false);
  const episode = source?.episode;
  const todays = query.data;
  const retry = () => void query.refetch();

  function withoutEpisode() {
    if (!query.error || query.isFetching) return <LoadingState />;
    const failure = failureOf(query.error);
    if (failure.kind !== 'refused' || failure.status !== 404) {
      return <FailureState error={query.error} onRetry={retry} />;
    }
    const action = { label: t('common.refresh'), onPress: retry };
    return (
      <EmptyState
        icon="mic-outline"
        title={t('podcast.none.title')}
        hint={t('podcast.none.hint')}
        action={action}
      />
    );
  }

  return (
    <Screen
      title={episode?.title ?? t('podcast.title')}
      subtitle={episode?.titleZh}
      scrolls={false}
      actions={
        <IconButton
          icon={source?.isDownloaded ? 'cloud-done' : 'download-outline'}
          color={source?.isDownloaded ? colors.success : colors.text}
          label={t('podcast.downloads.title')}
          onPress={() => setShowsDownloads(true)}
        />
      }
    >
      {episode && todays && episode.id !== todays.id && (
        <Banner
          tone="blue"
          icon="time-outline"
          message={t('podcast.earlier')}
          action={{ label: t('podcast.backToToday'), onPress: () => choose(todays.id) }}
        />
      )}
      {source ? (
        <PodcastPlayer
          key={`${source.episode.id}/${source.episode.passes.length}`}
          source={source}
          awaitsLastPass={awaitsLastPass}
          onRetry={retry}
        />
      ) : (
        withoutEpisode()
      )}
      {showsDownloads && (
        <DownloadsSheet source={source} onChoose={choose} onClose={() => setShowsDownloads(false)} />
      )}
    </Screen>
  );
}
