import { PASS_LANGUAGES } from '@english-podcast/core/podcasts/passes';
import type { PodcastEpisode } from '@english-podcast/core/wire/podcasts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { addDownload, type Download, listDownloads, removeDownload } from '../services/downloads';
import { useUser } from '../stores/account';
import { useIsPro } from '../stores/entitlement';
import { showToast } from '../stores/toast';

const queryKey = ['downloads'];

/** The downloads that the learner's tier may play. Undefined until the device has been read. */
export function useDownloads(): Download[] | undefined {
  const userId = useUser()?.id ?? '';
  const isPro = useIsPro();
  const { data, isError } = useQuery({
    queryKey,
    queryFn: () => listDownloads(userId),
    meta: { keep: false },
  });
  if (!data) return isError ? [] : undefined;
  return data.filter(({ episode }) => isPro || episode.passes.length < PASS_LANGUAGES.length);
}

export function useDownloadActions() {
  const userId = useUser()?.id ?? '';
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // One scope makes them take turns, since each rewrites the list.
  const shared = {
    scope: { id: 'downloads' },
    onError: () => showToast({ message: t('podcast.downloads.failed') }),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  };
  return {
    add: useMutation({ ...shared, mutationFn: (episode: PodcastEpisode) => addDownload(userId, episode) }),
    remove: useMutation({ ...shared, mutationFn: (episodeId: string) => removeDownload(userId, episodeId) }),
  };
}
