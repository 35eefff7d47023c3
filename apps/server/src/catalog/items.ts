import type { VideoItem } from '@english-podcast/core/wire/catalog';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { labellerFor } from './labels';
import { unpackProfile } from './profile';
import { videoProfiles, type VideoRow, videos } from './tables';
import type { Viewer } from './viewer';

const CACHE_BYTES = 48 * 1024 * 1024;
const BYTES_BESIDE_PROFILE = 1500;

export type VideoVersion = Pick<VideoRow, 'id' | 'version'>;

/** All of a list item that is the same for every learner. */
interface Card {
  version: number;
  facts: Omit<VideoItem, 'thumbnailUrl' | 'forMe' | 'hit'> & Record<'thumbnailUrl' | 'forMe', undefined>;
  thumbnailKey: string;
  profile: Int32Array;
}

const cacheOf = preparedOnce(
  () =>
    new LRUCache<string, Card>({
      maxSize: CACHE_BYTES,
      sizeCalculation: ({ profile }) => profile.byteLength + BYTES_BESIDE_PROFILE,
    }),
);

const cardRows = preparedOnce((db) =>
  db
    .select({ video: videos, profile: videoProfiles.profile })
    .from(videos)
    .innerJoin(videoProfiles, eq(videoProfiles.videoId, videos.id))
    .where(sql`${videos.id} = any(${sql.placeholder('ids')}::text[])`)
    .prepare('video_cards'),
);

function factsOf(video: VideoRow): Card['facts'] {
  return {
    id: video.id,
    categoryId: video.categoryId,
    platformVideoId: video.platformVideoId,
    title: video.title,
    titleZh: video.titleZh,
    titleZhByMachine: video.titleZhByMachine,
    reason: video.reason,
    reasonZh: video.reasonZh,
    channel: video.channel,
    durationSec: video.durationSec,
    publishedAt: video.publishedAt.toISOString(),
    curatedAt: video.curatedAt.toISOString(),
    level: video.level,
    wordsPerMinute: video.wordsPerMinute,
    licence: video.licence,
    credit: video.credit,
    sourceUrl: video.sourceUrl,
    subtitleRevision: video.subtitleRevision,
    isStarter: video.isStarter,
    zhByMachine: video.zhByMachine,
    // Filled for each request. V8 overwrites a copy's fields faster than it adds them.
    thumbnailUrl: undefined,
    forMe: undefined,
  };
}

async function cardsOf(db: Database, wanted: VideoVersion[]): Promise<Card[]> {
  const cache = cacheOf(db);
  const cards = new Map(wanted.map(({ id }) => [id, cache.get(id)]));
  const ids = wanted.filter(({ id, version }) => cards.get(id)?.version !== version).map(({ id }) => id);
  for (const { video, profile } of ids.length > 0 ? await cardRows(db).execute({ ids }) : []) {
    const { id, version, thumbnailKey } = video;
    const card = { version, facts: factsOf(video), thumbnailKey, profile: unpackProfile(profile) };
    cache.set(id, card);
    cards.set(id, card);
  }
  return wanted.flatMap(({ id }) => cards.get(id) ?? []);
}

/** These videos as a learner sees them, in the order given. */
export async function itemsFor(
  { db, media }: Context,
  viewer: Viewer,
  wanted: VideoVersion[],
): Promise<VideoItem[]> {
  const cards = await cardsOf(db, wanted);
  const labelsOf = labellerFor(viewer);
  return cards.map(({ facts, thumbnailKey, profile }) => ({
    ...facts,
    thumbnailUrl: media.url(thumbnailKey),
    forMe: labelsOf(profile),
  }));
}
