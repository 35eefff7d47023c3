import type { Pattern, PatternDraft } from '@english-podcast/core/wire/patterns';
import { and, inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { earliestDateOnEarth, latestDateOnEarth } from '../publishing/dates';
import { storePublicFile } from '../publishing/files';
import { patternRows } from './tables';

function toPattern({ media }: Context, row: typeof patternRows.$inferSelect): Pattern {
  return {
    ...row.draft,
    id: `pattern-${row.number}`,
    releasedOn: row.releasedOn,
    pronunciationAudioUrl: media.url(row.audioKey),
  };
}

/** All of them, or those with the given numbers. */
export async function releasedPatterns(context: Context, numbers?: number[]): Promise<Pattern[]> {
  const isReleased = lte(patternRows.releasedOn, latestDateOnEarth(context));
  const rows = await context.db
    .select()
    .from(patternRows)
    .where(and(isReleased, numbers && inArray(patternRows.number, numbers)))
    .orderBy(patternRows.number);
  return rows.map((row) => toPattern(context, row));
}

export async function patternPhrases({ db }: Context): Promise<Map<number, string>> {
  const rows = await db
    .select({ number: patternRows.number, phrase: sql<string>`${patternRows.draft}->>'phrase'` })
    .from(patternRows);
  return new Map(rows.map(({ number, phrase }) => [number, phrase]));
}

/** A pattern replaces the one with its number. */
export async function savePatterns(context: Context, recorded: { draft: PatternDraft; audio: Buffer }[]) {
  const rows = await Promise.all(
    recorded.map(async ({ draft, audio }) => ({
      number: draft.number,
      releasedOn: draft.releasedOn ?? earliestDateOnEarth(context),
      draft,
      audioKey: await storePublicFile(context, 'patterns', audio, 'mp3'),
    })),
  );
  await context.db
    .insert(patternRows)
    .values(rows)
    .onConflictDoUpdate({
      target: patternRows.number,
      set: {
        releasedOn: sql`excluded.released_on`,
        draft: sql`excluded.draft`,
        audioKey: sql`excluded.audio_key`,
      },
    });
  return rows.map((row) => toPattern(context, row));
}
