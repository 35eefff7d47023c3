import { sectionsOf } from '@english-podcast/core/catalog/sections';
import type { ListedVideo } from '../../services/videoCache';

type HeadingName = 'todaysPicks' | 'latestPicks' | 'moreToday' | 'earlier';

export type ListEntry = { key: string } & (
  | { kind: 'heading'; name: HeadingName }
  | { kind: 'featured'; videos: ListedVideo[] }
  | { kind: 'started' }
  | { kind: 'video'; video: ListedVideo; showsReason: boolean }
);

/** One from each topic on a full day. */
const FEATURED_OF_ALL_TOPICS = 6;

export function rowEntries(videos: ListedVideo[], showsReason = false): ListEntry[] {
  return videos.map((video) => ({ key: `video:${video.id}`, kind: 'video', video, showsReason }));
}

function heading(name: HeadingName): ListEntry {
  return { key: name, kind: 'heading', name };
}

export function topicEntries(videos: ListedVideo[], today: string, isAllTopics: boolean): ListEntry[] {
  if (videos.length === 0) return [];
  const { featured, isFeaturedToday, moreToday, earlier } = sectionsOf(
    videos,
    today,
    isAllTopics ? FEATURED_OF_ALL_TOPICS : 1,
  );
  return [
    heading(isFeaturedToday ? 'todaysPicks' : 'latestPicks'),
    { key: 'featured', kind: 'featured', videos: featured },
    ...(isAllTopics ? [{ key: 'started', kind: 'started' } as const] : []),
    ...(moreToday.length > 0 ? [heading('moreToday'), ...rowEntries(moreToday, true)] : []),
    ...(earlier.length > 0 ? [heading('earlier'), ...rowEntries(earlier)] : []),
  ];
}
