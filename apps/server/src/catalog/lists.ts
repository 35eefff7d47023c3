import { fitOf } from '@english-podcast/core/catalog/fit';
import type { VideoItem, VideoQuery } from '@english-podcast/core/wire/catalog';
import type { List } from '@english-podcast/core/wire/common';
import type { Context } from '../context';
import { browse, type Candidate, conditionsOf, type ListFilters } from './candidates';
import { readCursor } from './cursor';
import { itemsFor } from './items';
import { readPage, type VideoSource } from './paging';
import { findHits } from './search/hits';
import { matches, TIERS } from './search/matches';
import type { Search } from './search/query';
import type { Viewer } from './viewer';

type ListQuery = ListFilters & Pick<VideoQuery, 'cursor' | 'limit' | 'justRight' | 'withDueWords'>;

const NO_VIDEOS: List<VideoItem> = { items: [], nextCursor: null };

async function personalItems(context: Context, viewer: Viewer, query: ListQuery, candidates: Candidate[]) {
  const items = await itemsFor(context, viewer, candidates);
  return items.filter(
    ({ forMe }) =>
      (!query.justRight || fitOf(forMe.knownPercent) === 'justRight') &&
      (!query.withDueWords || forMe.dueCount > 0),
  );
}

export async function listVideos(
  context: Context,
  viewer: Viewer,
  query: ListQuery,
): Promise<List<VideoItem>> {
  if (query.withDueWords && viewer.book.countDueBefore(viewer.dueBefore) === 0) return NO_VIDEOS;
  const conditions = conditionsOf(query, viewer.id, context.now());
  const source: VideoSource = {
    candidates: (after, limit) => browse(context.db, conditions, after, limit),
    select: (candidates) => personalItems(context, viewer, query, candidates),
  };
  return readPage(source, readCursor(query.cursor), query.limit ?? query.ids?.length);
}

function searchSource(context: Context, viewer: Viewer, query: ListQuery, search: Search): VideoSource {
  const conditions = conditionsOf(query, viewer.id, context.now());
  return {
    candidates: (after, limit) => matches(context.db, search, conditions, after, limit),
    async select(candidates) {
      const ids = candidates.map(({ id }) => id);
      const hits = await findHits(context.db, search, ids, viewer.isPro);
      const confirmed = candidates.filter(({ id, tier }) => tier === TIERS.title || hits.has(id));
      const items = await personalItems(context, viewer, query, confirmed);
      return items.map((item) => ({ ...item, hit: hits.get(item.id) }));
    },
  };
}

/** Answers with the first of the searches that finds anything. A cursor's tier says which one that was. */
export async function searchVideos(
  context: Context,
  viewer: Viewer,
  query: ListQuery,
  searches: Search[],
): Promise<List<VideoItem>> {
  const after = readCursor(query.cursor);
  const toTry = after ? searches.filter(({ isExact }) => isExact === after.tier > TIERS.apart) : searches;
  for (const search of toTry) {
    const page = await readPage(searchSource(context, viewer, query, search), after, query.limit);
    if (page.items.length > 0 || page.nextCursor) return page;
  }
  return NO_VIDEOS;
}
