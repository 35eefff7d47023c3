import { CATEGORY_IDS } from '@english-podcast/core/catalog/categories';
import { eq } from 'drizzle-orm';
import { lastPicks } from '../../catalog/editing';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { ApiError } from '../../http/errors';
import { removalCheckJob } from '../removalCheck';
import { startRun } from '../runs';
import { scanJob } from '../scan';
import { idParamsSchema, overviewSchema, runSchema } from '../schemas';
import { mediaUsage } from '../storage';
import { candidates, runs, sources } from '../tables';

const DAY_MS = 24 * 3_600_000;

async function overview(context: Context) {
  const { db, now } = context;
  const picks = await lastPicks(db, now());
  const enabled = await db.select().from(sources).where(eq(sources.enabled, true));
  const waiting = await db
    .select({ categoryId: candidates.categoryId })
    .from(candidates)
    .where(eq(candidates.status, 'waiting'));
  const categories = CATEGORY_IDS.map((categoryId) => {
    const pickedAt = picks.get(categoryId);
    return {
      categoryId,
      daysSinceLastPick: pickedAt ? Math.floor((now().getTime() - pickedAt.getTime()) / DAY_MS) : null,
      waiting: waiting.filter((candidate) => candidate.categoryId === categoryId).length,
      enabledSources: enabled.filter((source) => source.categoryId === categoryId).length,
    };
  });
  return {
    categories,
    failingSources: enabled.filter((source) => source.lastError),
    ...(await mediaUsage(context)),
  };
}

export function dailyRoutes(app: App, context: Context): void {
  const config = { access: 'editor' } as const;
  const response = { 202: runSchema };

  app.get(
    '/editor/overview',
    {
      config,
      schema: {
        summary: 'Days since each category had a pick, and what needs attention',
        response: { 200: overviewSchema },
      },
    },
    () => overview(context),
  );

  app.post(
    '/editor/scans',
    { config, schema: { summary: 'Starts a scan now', response } },
    async (_request, reply) => reply.code(202).send(await startRun(context, scanJob)),
  );

  app.post(
    '/editor/removal-checks',
    { config, schema: { summary: 'Starts a removal check now', response } },
    async (_request, reply) => reply.code(202).send(await startRun(context, removalCheckJob)),
  );

  app.get(
    '/editor/runs/:id',
    {
      config,
      schema: {
        summary: 'The progress of a scan or a removal check',
        params: idParamsSchema,
        response: { 200: runSchema },
      },
    },
    async ({ params }) => {
      const [run] = await context.db.select().from(runs).where(eq(runs.id, params.id));
      if (!run) throw new ApiError(404, 'not_found', 'There is no such run.');
      return run;
    },
  );
}
