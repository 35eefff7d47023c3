import { stampAfter } from '../sync/clock';
import { LOWEST_STAMP, type Moment, type Part, type Review, type VocabEntry } from './entry';
import { MAX_GLOSS_LENGTH, MAX_NOTE_LENGTH } from './limits';
import { uniteReviews } from './merge';
import { isDue, type Schedule, scheduleAfterAnswer } from './schedule';

/** Above the stamp of an undone automatic add, so that such an undo spares a word in use on another phone. */
const IN_USE_STAMP = LOWEST_STAMP + 2;

/** Marks the entry as changed, and `part` as newer than any version of it that this phone has seen. */
export function stamped(entry: VocabEntry, stamp: number, part?: Part): VocabEntry {
  const stamps = { ...entry.stamps };
  if (part) stamps[part] = stampAfter(stamps[part], stamp);
  stamps.entry = stampAfter(stamps.entry, stamp);
  return { ...entry, stamps };
}

function inUse(entry: VocabEntry): VocabEntry {
  if (entry.deleted || entry.stamps.deletion >= IN_USE_STAMP) return entry;
  return { ...entry, stamps: { ...entry.stamps, deletion: IN_USE_STAMP } };
}

export interface TextEdit {
  gloss?: string;
  note?: string;
}

/** Stamps only the text that differs, so that saving an untouched note overwrites no other phone's. */
export function editText(entry: VocabEntry, edit: TextEdit, { stamp }: Moment): VocabEntry {
  const gloss = edit.gloss?.slice(0, MAX_GLOSS_LENGTH) ?? entry.gloss;
  const note = edit.note?.slice(0, MAX_NOTE_LENGTH) ?? entry.note;
  let edited = entry;
  if (gloss !== entry.gloss) edited = stamped({ ...edited, gloss }, stamp, 'gloss');
  if (note !== entry.note) edited = stamped({ ...edited, note }, stamp, 'note');
  return edited === entry ? entry : inUse(edited);
}

export function setPresence(
  entry: VocabEntry,
  presence: 'live' | 'deleted' | 'known',
  stamp: number,
): VocabEntry {
  return stamped({ ...entry, deleted: presence !== 'live', known: presence === 'known' }, stamp, 'deletion');
}

/** Deletes with a stamp that only just beats this copy's, leaving later acts on other phones in force. */
export function withdraw(entry: VocabEntry): VocabEntry {
  return setPresence(entry, 'deleted', LOWEST_STAMP);
}

/** What an answer did, and all that is needed to undo it. */
export interface Answer {
  entryId: string;
  review: Review;
  before: Schedule;
  after: Schedule;
}

/** Logs an answer. Only a review of a due entry moves the schedule, after which it is no longer due. */
export function answerEntry(
  entry: VocabEntry,
  { correct, inGame = false }: { correct: boolean; inGame?: boolean },
  { now, stamp }: Moment,
): { entry: VocabEntry; answer: Answer } {
  const counted = !inGame && isDue(entry, now);
  const isTaken = (at: number) => entry.reviews.some((review) => review.at === at);
  let at = now;
  while (isTaken(at)) at += 1;

  const review = { at, correct, stage: entry.stage, counted };
  const before = { stage: entry.stage, dueAt: entry.dueAt };
  const after = counted ? scheduleAfterAnswer(entry.stage, correct, now) : before;
  const logged = { ...entry, ...after, reviews: uniteReviews([...entry.reviews, review]) };
  return {
    entry: inUse(stamped(logged, stamp, counted ? 'schedule' : undefined)),
    answer: { entryId: entry.id, review, before, after },
  };
}

/** Puts the schedule back, unless something else has moved it since. */
export function undoAnswer(entry: VocabEntry, answer: Answer, { stamp }: Moment): VocabEntry {
  const reviews = uniteReviews([...entry.reviews, { ...answer.review, undone: true }]);
  const isStillInForce =
    answer.review.counted && entry.stage === answer.after.stage && entry.dueAt === answer.after.dueAt;
  return isStillInForce
    ? stamped({ ...entry, ...answer.before, reviews }, stamp, 'schedule')
    : stamped({ ...entry, reviews }, stamp);
}
