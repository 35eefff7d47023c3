import type { PodcastScript } from '@english-podcast/core/wire/podcasts';
import { and, count, eq, isNotNull, lte, min, or } from 'drizzle-orm';
import type { Context } from '../context';
import { latestDateOnEarth } from '../publishing/dates';
import { fingerprint } from '../publishing/files';
import { mp3DurationMs } from '../speech/mp3';
import { audioKey, PASS_ORDER } from './passes';
import type { Language, PassRecording } from './recording';
import { episodeRows, type EpisodeRow } from './tables';

const DAY_MS = 86_400_000;

export interface NewEpisode {
  date: string;
  script: PodcastScript;
  recordings: Record<Language, PassRecording>;
  synthetic: boolean;
  starter?: string;
}

async function storeAudio({ media }: Context, episode: NewEpisode): Promise<EpisodeRow> {
  const { date, script, recordings, synthetic, starter = null } = episode;
  const { en, zh } = recordings;
  const id = `podcast-${date}-${fingerprint(en.audio, zh.audio)}`;
  const parts = { en: ['en'], zh: ['zh'], ...PASS_ORDER } as const;
  for (const part of ['en', 'zh', 'free', 'pro'] as const) {
    await media.write(
      audioKey(id, part),
      Buffer.concat(parts[part].map((language) => recordings[language].audio)),
    );
  }
  const measure = ({ audio, times }: PassRecording) => ({ durationMs: mp3DurationMs(audio.length), times });
  return { date, id, script, passes: { en: measure(en), zh: measure(zh) }, synthetic, starter };
}

/** The audio of an episode that this replaces stays, since someone may be listening to it. */
export async function replaceEpisode(context: Context, episode: NewEpisode): Promise<EpisodeRow> {
  const row = await storeAudio(context, episode);
  await context.db.insert(episodeRows).values(row).onConflictDoUpdate({ target: episodeRows.date, set: row });
  return row;
}

/** Gives way to an episode that the date already has, such as one that an editor published meanwhile. */
export async function fillDate(context: Context, episode: NewEpisode): Promise<void> {
  await context.db
    .insert(episodeRows)
    .values(await storeAudio(context, episode))
    .onConflictDoNothing();
}

export async function hasEpisodeOn({ db }: Context, date: string): Promise<boolean> {
  return (await db.$count(episodeRows, eq(episodeRows.date, date))) > 0;
}

/** A scheduled episode waits for its date. The starter scripts are no secret. */
function isOut(context: Context) {
  return or(lte(episodeRows.date, latestDateOnEarth(context)), isNotNull(episodeRows.starter));
}

export async function findEpisode(context: Context, id: string): Promise<EpisodeRow | undefined> {
  const [row] = await context.db
    .select()
    .from(episodeRows)
    .where(and(eq(episodeRows.id, id), isOut(context)));
  return row;
}

/** The date's own episode, or else a repeat: the others take turns, day by day. */
export async function episodeFor(context: Context, date: string): Promise<EpisodeRow | undefined> {
  const { db } = context;
  const out = isOut(context);
  const [own] = await db
    .select()
    .from(episodeRows)
    .where(and(eq(episodeRows.date, date), out));
  if (own) return own;

  const [{ total, first } = { total: 0, first: null }] = await db
    .select({ total: count(), first: min(episodeRows.date) })
    .from(episodeRows)
    .where(out);
  if (!first) return undefined;
  const turn = (Date.parse(date) - Date.parse(first)) / DAY_MS;
  const offset = ((turn % total) + total) % total;
  const [repeat] = await db
    .select()
    .from(episodeRows)
    .where(out)
    .orderBy(episodeRows.date)
    .offset(offset)
    .limit(1);
  return repeat && { ...repeat, date };
}
