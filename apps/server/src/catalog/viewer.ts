import type { LearnerLevel } from '@english-podcast/core/levels';
import { dueCutoff } from '@english-podcast/core/vocabulary/schedule';
import type { ViewerQuery } from '@english-podcast/core/wire/catalog';
import type { Learner } from '../accounts/sessions';
import { readPreference } from '../activity/records';
import type { Context } from '../context';
import type { BookIndex } from './bookIndex';
import { knowledgeOf } from './knowledge';

/** The learner for whom videos are being labelled. */
export interface Viewer extends Learner {
  level: LearnerLevel;
  dueBefore: number;
  book: BookIndex;
}

export async function viewerOf({ db, now }: Context, learner: Learner, query: ViewerQuery): Promise<Viewer> {
  return {
    ...learner,
    level: query.learnerLevel ?? (await readPreference(db, learner.id, 'level')),
    dueBefore: query.dueBefore ? Date.parse(query.dueBefore) : dueCutoff(now().getTime()),
    book: await knowledgeOf(db, learner),
  };
}
