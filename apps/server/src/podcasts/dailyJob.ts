import { shiftDate } from '@english-podcast/core/calendar';
import { z } from 'zod';
import type { Context } from '../context';
import type { Job } from '../jobs/jobs';
import { runFfmpeg } from '../speech/ffmpeg';
import { studioOf } from '../speech/studio';
import type { Speak } from '../speech/utterance';
import { fillDate, hasEpisodeOn } from './library';
import { nextScript } from './nextScript';
import { recordPasses } from './recording';

async function makeEpisode(context: Context, date: string, signal: AbortSignal): Promise<void> {
  const chosen = await nextScript(context, signal);
  if (!chosen) return;
  const studio = studioOf(context);
  // Without ffmpeg, fail before minutes of speech and not after.
  await runFfmpeg(studio.ffmpegPath, ['-version']);
  const speak: Speak = (request) => {
    signal.throwIfAborted();
    return studio.speak(request);
  };
  await fillDate(context, {
    ...chosen,
    date,
    recordings: await recordPasses({ ...studio, speak }, chosen.script),
    synthetic: true,
  });
}

export const dailyPodcast: Job = {
  name: 'daily-podcast',
  daily: true,
  timeoutSeconds: 2 * 3600,
  async run(context, data, signal) {
    if (!context.settings.SPEECH) return;
    const { date: today } = z.object({ date: z.iso.date() }).parse(data);
    // China reaches tomorrow eight hours before this job runs again.
    for (const date of [today, shiftDate(today, 1)]) {
      if (!(await hasEpisodeOn(context, date))) await makeEpisode(context, date, signal);
    }
  },
};
