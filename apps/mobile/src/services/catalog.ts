import { MAX_PAGE_VIDEOS } from '@english-podcast/core/catalog/filters';
import type { LearnerLevel } from '@english-podcast/core/levels';
import { dueCutoff } from '@english-podcast/core/vocabulary/schedule';
import type { VideoItem, VideoQuery } from '@english-podcast/core/wire/catalog';
import type { List } from '@english-podcast/core/wire/common';
import { api } from '../lib/api';

/** A filter can leave the server's pages empty. After this many, the learner decides whether to go on. */
const MAX_EMPTY_PAGES = 5;

export type VideoFilters = Pick<VideoQuery, 'level' | 'length' | 'unwatched' | 'justRight' | 'withDueWords'>;
export type VideoListQuery = VideoFilters & Pick<VideoQuery, 'categoryId' | 'q'>;

export function hasFilters(filters: VideoFilters): boolean {
  return Object.values(filters).some(Boolean);
}

function viewerParams(learnerLevel: LearnerLevel) {
  return { learnerLevel, dueBefore: new Date(dueCutoff(Date.now())).toISOString() };
}

export async function fetchVideo(id: string, learnerLevel: LearnerLevel): Promise<VideoItem> {
  return (await api.get<VideoItem>(`/videos/${id}`, { params: viewerParams(learnerLevel) })).data;
}

export async function fetchVideoPage(
  query: VideoListQuery & Pick<VideoQuery, 'cursor'>,
  learnerLevel: LearnerLevel,
): Promise<List<VideoItem>> {
  const params = { ...query, level: query.level?.join(), ...viewerParams(learnerLevel) };
  for (let asked = 1; ; asked += 1) {
    const { data: page } = await api.get<List<VideoItem>>('/videos', { params });
    if (page.items.length > 0 || !page.nextCursor || asked === MAX_EMPTY_PAGES) return page;
    params.cursor = page.nextCursor;
  }
}

/** Videos that are no longer available are left out. */
export async function fetchVideosById(ids: string[], learnerLevel: LearnerLevel): Promise<VideoItem[]> {
  const pages = Array.from({ length: Math.ceil(ids.length / MAX_PAGE_VIDEOS) }, async (_, page) => {
    const onPage = ids.slice(page * MAX_PAGE_VIDEOS, (page + 1) * MAX_PAGE_VIDEOS);
    const params = { ids: onPage.join(), ...viewerParams(learnerLevel) };
    return (await api.get<List<VideoItem>>('/videos', { params })).data.items;
  });
  return (await Promise.all(pages)).flat();
}
