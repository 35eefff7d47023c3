import { createHash } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { CandidateStatus } from './schemas';
import { type Candidate, candidates } from './tables';

/** Short enough to type, and the same on every server that meets the video. */
export function candidateId(videoKey: string): string {
  return createHash('sha256').update(videoKey).digest('hex').slice(0, 12);
}

export async function findCandidate(db: Database, id: string): Promise<Candidate | undefined> {
  const [candidate] = await db.select().from(candidates).where(eq(candidates.id, id));
  return candidate;
}

/** Changes a candidate only if it is still in one of these states, so that an editor and a job cannot both win. */
export async function moveCandidate(
  db: Database,
  id: string,
  from: CandidateStatus[],
  change: Partial<Candidate>,
) {
  const [moved] = await db
    .update(candidates)
    .set(change)
    .where(and(eq(candidates.id, id), inArray(candidates.status, from)))
    .returning();
  return moved;
}
