import { levelKnowsBand } from '@english-podcast/core/levels';
import { wordKey } from '@english-podcast/core/text/tokens';
import { FREE_WORD_CAP } from '@english-podcast/core/vocabulary/limits';
import type { KeyWord } from '@english-podcast/core/wire/subtitles';
import { and, eq, inArray } from 'drizzle-orm';
import { type Limit, spend } from '../accounts/rateLimit';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { videoLines, videoTracks } from './tables';
import type { Viewer } from './viewer';
import { wordHash } from './wordHash';

const PREVIEW_WORDS = 12;
const CAPTURED_WORDS = 5;

/** Twice the free episodes of a day, which leaves room for a retry or a second viewing. */
const FREE_CAPTURES: Limit = { name: 'key-word-captures', most: 6, windowMinutes: 24 * 60 };

async function storedKeyWords(db: Database, videoId: string): Promise<KeyWord[]> {
  const [track] = await db
    .select({ keyWords: videoTracks.keyWords })
    .from(videoTracks)
    .where(eq(videoTracks.videoId, videoId));
  return track?.keyWords ?? [];
}

function savedAs({ book }: Viewer, { entry }: KeyWord) {
  return book.find(wordHash(wordKey(entry.headword)));
}

/** The Chinese is read from the lines, since a line may have been translated after the words were picked. */
async function withChinese(
  db: Database,
  videoId: string,
  words: KeyWord[],
  howMany: number,
): Promise<KeyWord[]> {
  const sentences = words.slice(0, howMany).map(({ example }) => example.en);
  const lines = await db
    .select({ textEn: videoLines.textEn, textZh: videoLines.textZh })
    .from(videoLines)
    .where(and(eq(videoLines.videoId, videoId), inArray(videoLines.textEn, sentences)));
  return words.map((word) => {
    const line = lines.find(({ textEn, textZh }) => textZh && textEn === word.example.en);
    return { ...word, example: { ...word.example, zh: line?.textZh ?? '' } };
  });
}

/** The words that this learner may stumble on: those above their level, and those they are still learning. */
export async function previewWords({ db }: Context, viewer: Viewer, videoId: string): Promise<KeyWord[]> {
  const words = (await storedKeyWords(db, videoId))
    .filter((word) => !(savedAs(viewer, word)?.isKnown ?? levelKnowsBand(viewer.level, word.entry.band)))
    .slice(0, PREVIEW_WORDS);
  return withChinese(db, videoId, words, viewer.isPro ? words.length : 0);
}

async function freeAllowance(context: Context, viewer: Viewer): Promise<number> {
  const room = FREE_WORD_CAP - viewer.book.countDueBefore(Infinity);
  return room > 0 && (await spend(context, FREE_CAPTURES, viewer.id)) ? room : 0;
}

/** The words to add after a finished video. A free user gets Chinese only for those that fit in the book. */
export async function wordsToCapture(context: Context, viewer: Viewer, videoId: string): Promise<KeyWord[]> {
  const words = (await storedKeyWords(context.db, videoId))
    .filter((word) => !savedAs(viewer, word) && !levelKnowsBand(viewer.level, word.entry.band))
    .slice(0, CAPTURED_WORDS);
  if (words.length === 0) return [];
  const translated = viewer.isPro ? words.length : await freeAllowance(context, viewer);
  return withChinese(context.db, videoId, words, translated);
}
