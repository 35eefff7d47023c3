import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Subject } from '../subject';
import { ingestJob, queueApproved } from './ingestJob';
import { removalCheckJob } from './removalCheck';
import { dailyRoutes } from './routes/daily';
import { queueRoutes } from './routes/queue';
import { sourceRoutes } from './routes/sources';
import { videoRoutes } from './routes/videos';
import { scanJob } from './scan';
import { STARTER_SOURCES } from './starterSources';
import { sources } from './tables';
import { runTool } from './tool';

async function missingTools({ settings }: Context): Promise<string[]> {
  const tools = [
    [
      settings.YT_DLP_PATH,
      '--version',
      'yt-dlp is missing, so no video can come from a platform: pip install yt-dlp',
    ],
    [
      settings.FFMPEG_PATH,
      '-version',
      'ffmpeg is missing, so no video can be added: install it, or set FFMPEG_PATH',
    ],
    [
      settings.FFPROBE_PATH,
      '-version',
      'ffprobe is missing, so no video can be added: install it, or set FFPROBE_PATH',
    ],
  ] as const;
  const warnings = tools.map(([program, flag, warning]) =>
    runTool(program, [flag], { silenceSeconds: 30 }).then(
      () => [],
      () => [warning],
    ),
  );
  return (await Promise.all(warnings)).flat();
}

export const curation: Subject = {
  routes(app, context) {
    for (const addRoutes of [sourceRoutes, dailyRoutes, queueRoutes, videoRoutes]) addRoutes(app, context);
    // An ingest that died with its server would otherwise wait for its job's time-out.
    app.addHook('onListen', () => queueApproved(context));
  },

  async loadStarter({ db }) {
    await db.insert(sources).values(STARTER_SOURCES).onConflictDoNothing();
  },

  jobs: [scanJob, ingestJob, removalCheckJob],

  async describe(context) {
    const enabled = await context.db.$count(sources, eq(sources.enabled, true));
    const scan = enabled
      ? `The daily scan is on, for ${enabled} ${enabled === 1 ? 'source' : 'sources'}.`
      : 'The daily scan is off. To turn it on: english-podcast sources enable --all';
    return [scan, ...(await missingTools(context))];
  },
};
