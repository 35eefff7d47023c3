import type { SubtitleLine, SubtitleTrack } from '@english-podcast/core/wire/subtitles';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { glossaryFor } from '../dictionary/glossary';
import type { VideoRow } from './tables';
import { readTrack } from './tracks';

const CACHED_CHARACTERS = 16 * 1024 * 1024;

const cacheOf = preparedOnce(
  () => new LRUCache<string, string>({ maxSize: CACHED_CHARACTERS, sizeCalculation: (json) => json.length }),
);

function englishOnly({ id, videoId, index, startMs, endMs, textEn, tokens }: SubtitleLine): SubtitleLine {
  return { id, videoId, index, startMs, endMs, textEn, tokens, words: [] };
}

/** A `SubtitleTrack` as JSON. A free user's has no Chinese, word timings or glossary. */
export async function subtitlesJson(db: Database, video: VideoRow, isPro: boolean): Promise<string> {
  const key = `${video.id} ${video.version} ${isPro}`;
  const cached = cacheOf(db).get(key);
  if (cached) return cached;
  const lines = await readTrack(db, video.id);
  const track: SubtitleTrack = {
    lines: isPro ? lines : lines.map(englishOnly),
    revision: video.subtitleRevision,
    glossary: isPro ? glossaryFor(lines) : {},
  };
  const json = JSON.stringify(track);
  cacheOf(db).set(key, json);
  return json;
}
