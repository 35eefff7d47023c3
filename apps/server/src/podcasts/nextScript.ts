import type { PodcastScript } from '@english-podcast/core/wire/podcasts';
import { sql } from 'drizzle-orm';
import { chatClientFor } from '../chat/client';
import type { Context } from '../context';
import { releasedPatterns } from '../patterns/library';
import { readStarterScripts } from './starterFiles';
import { episodeRows } from './tables';
import { writeScript } from './writer';

const PATTERNS_A_DAY = 3;
const RECENT_TITLES = 7;

interface ChosenScript {
  script: PodcastScript;
  starter?: string;
}

/** A newly written script, or else the next starter script not yet spoken. */
export async function nextScript(context: Context, signal: AbortSignal): Promise<ChosenScript | undefined> {
  const history = await context.db
    .select({
      starter: episodeRows.starter,
      title: sql<string>`${episodeRows.script}->>'title'`,
      patterns: sql<number[]>`${episodeRows.script}->'patterns'`,
    })
    .from(episodeRows)
    .orderBy(episodeRows.date);

  const chat = chatClientFor(context.settings);
  if (chat) {
    const lastTaught = (number: number) => history.findLastIndex(({ patterns }) => patterns.includes(number));
    const patterns = (await releasedPatterns(context))
      .sort((a, b) => lastTaught(a.number) - lastTaught(b.number))
      .slice(0, PATTERNS_A_DAY);
    const recentTitles = history.slice(-RECENT_TITLES).map(({ title }) => title);
    try {
      return { script: await writeScript(chat, { patterns, recentTitles }, signal) };
    } catch (error) {
      signal.throwIfAborted();
      context.log.warn(`No podcast script was written: ${(error as Error).message}`);
    }
  }

  const scripts = context.settings.STARTER_LIBRARY ? await readStarterScripts() : [];
  const unspoken = scripts.find(({ name }) => !history.some(({ starter }) => starter === name));
  return unspoken && { script: unspoken, starter: unspoken.name };
}
