import type { VideoItem } from '@english-podcast/core/wire/catalog';
import type { List } from '@english-podcast/core/wire/common';
import { useQuery } from '@tanstack/react-query';
import { api } from '../lib/api';
import { useIsPro } from '../stores/entitlement';

const SHOWN_VIDEOS = 5;

/** Videos that say a word, each with the line that says it. */
export function useWordVideos(word: string, exclude: string | undefined) {
  return useQuery({
    queryKey: ['wordVideos', word, exclude, useIsPro()],
    async queryFn() {
      const path = `/words/${encodeURIComponent(word)}/videos`;
      return (await api.get<List<VideoItem>>(path, { params: { exclude, limit: SHOWN_VIDEOS } })).data.items;
    },
    meta: { keep: false },
  });
}
