import { readFile } from 'node:fs/promises';
import { shiftDate } from '@english-podcast/core/calendar';
import type { Context } from '../context';
import { dateAt } from '../publishing/dates';
import type { TimeRange } from '../speech/utterance';
import { fillDate } from './library';
import type { Language } from './recording';
import { lineTimesFile, passAudioFile, readStarterScripts, RECORDED_SCRIPTS } from './starterFiles';

/** The recorded episodes become a new server's first week. */
export async function loadStarterEpisodes(context: Context): Promise<void> {
  const scripts = await readStarterScripts();
  for (const [day, script] of scripts.slice(0, RECORDED_SCRIPTS).entries()) {
    const times = JSON.parse(await readFile(lineTimesFile(script.name), 'utf8')) as Record<
      Language,
      TimeRange[]
    >;
    const pass = async (language: Language) => ({
      audio: await readFile(passAudioFile(script.name, language)),
      times: times[language],
    });
    await fillDate(context, {
      date: shiftDate(dateAt(context, 0), day),
      script,
      recordings: { en: await pass('en'), zh: await pass('zh') },
      synthetic: true,
      starter: script.name,
    });
  }
}
