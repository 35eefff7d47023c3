import type { CategoryId } from '@english-podcast/core/catalog/categories';
import { and, count, desc, eq, gte, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../context';
import { moveCandidate } from './candidates';
import { isOpenLicence } from './rights';
import { type Judged, RECENT_PICKS, scoreOf } from './rules';
import type { Report } from './runs';
import { type Candidate, candidates, sources } from './tables';

/** A video that loses today competes again for this long, so a quiet day still has picks. */
const CONTENDS_MS = 7 * 24 * 3_600_000;

/** Why the scan may not publish a video by itself. */
function reasonToWait({ licence, facts }: Candidate, permission: string | null): string | undefined {
  const needs = [
    !isOpenLicence(licence) && !permission && 'no open licence or recorded permission',
    facts?.captions === 'automatic' && 'only automatic captions',
    facts?.captions === 'none' && 'no English captions',
  ];
  return needs.filter(Boolean).join('; ') || undefined;
}

/** Picks the day's best: a few that may be published at once, and a few for the editor's queue. */
export async function pickForCategory(
  context: Context,
  categoryId: CategoryId,
  report: Report,
): Promise<void> {
  const { db, now, settings } = context;
  const inCategory = eq(candidates.categoryId, categoryId);
  const rows = await db
    .select({ candidate: candidates, permission: sources.permission })
    .from(candidates)
    .innerJoin(sources, and(eq(sources.id, candidates.sourceId), sources.enabled))
    .where(
      and(
        inCategory,
        inArray(candidates.status, ['shortlisted', 'outscored']),
        gte(candidates.judgedAt, new Date(now().getTime() - CONTENDS_MS)),
      ),
    )
    .orderBy(candidates.judgedAt);
  const contenders = rows.map(({ candidate, permission }) => ({
    ...candidate,
    wait: reasonToWait(candidate, permission),
  }));
  const recent: Judged[] = await db
    .select({ channel: candidates.channel, facts: candidates.facts })
    .from(candidates)
    .where(
      and(inCategory, isNotNull(candidates.pickedAt), inArray(candidates.status, ['approved', 'published'])),
    )
    .orderBy(desc(candidates.pickedAt))
    .limit(RECENT_PICKS);

  for (const status of ['approved', 'waiting'] as const) {
    let field = contenders.filter(({ wait }) => (status === 'waiting') === (wait !== undefined));
    let places = settings.PICKS_PER_CATEGORY - (await pickedToday(context, categoryId, status));
    // Each pick changes the balance of levels and channels, so the rest are scored again.
    for (; places > 0 && field.length > 0; places--) {
      const scored = field.map((contender) => ({ contender, ...scoreOf(contender, recent) }));
      const { contender, score, explanation } = scored.reduce((best, next) =>
        next.score > best.score ? next : best,
      );
      const reason = contender.wait
        ? `Waits for an editor: ${contender.wait}. ${explanation}`
        : `Picked with ${explanation}`;
      await moveCandidate(db, contender.id, [contender.status], {
        status,
        reason,
        score,
        pickedAt: now(),
        pickedAs: status,
      });
      await report(`${categoryId}: ${contender.id} "${contender.title}". ${reason}`);
      recent.unshift(contender);
      field = field.filter((other) => other !== contender);
    }
    for (const contender of field) {
      const { score, explanation } = scoreOf(contender, recent);
      const reason = `Not among the day's ${settings.PICKS_PER_CATEGORY} best, with ${explanation}`;
      await moveCandidate(db, contender.id, [contender.status], { status: 'outscored', reason, score });
    }
  }
}

async function pickedToday({ db, now }: Context, categoryId: CategoryId, status: 'approved' | 'waiting') {
  const midnight = new Date(now().toISOString().slice(0, 10));
  const [row] = await db
    .select({ picks: count() })
    .from(candidates)
    .where(
      and(
        eq(candidates.categoryId, categoryId),
        eq(candidates.pickedAs, status),
        gte(candidates.pickedAt, midnight),
      ),
    );
  return row?.picks ?? 0;
}
