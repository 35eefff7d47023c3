import type { List } from '@english-podcast/core/wire/common';
import type { KeyWord } from '@english-podcast/core/wire/subtitles';
import { useQuery } from '@tanstack/react-query';
import { api } from '../lib/api';
import { CATALOG_KEY } from '../services/videoCache';
import { usePreference } from '../stores/activity';

export function useKeyWordPreview(videoId: string) {
  const params = { learnerLevel: usePreference('level') };
  return useQuery({
    queryKey: [...CATALOG_KEY, 'keyWords', videoId, params],
    queryFn: async () =>
      (await api.get<List<KeyWord>>(`/videos/${videoId}/key-words`, { params })).data.items,
    meta: { keep: false },
  });
}
