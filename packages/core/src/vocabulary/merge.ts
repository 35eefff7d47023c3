import type { Part, Review, SavedExample, VocabEntry } from './entry';
import { MAX_EXAMPLES, MAX_FORMS, MAX_REVIEWS } from './limits';

type Rank = (number | string)[];

function compareRanks(first: Rank, second: Rank): number {
  for (const [index, value] of first.entries()) {
    const other = second[index] ?? value;
    if (value !== other) return value > other ? 1 : -1;
  }
  return 0;
}

function higher<T>(first: T, second: T, rank: (value: T) => Rank): T {
  return compareRanks(rank(first), rank(second)) >= 0 ? first : second;
}

/** Equal stamps are settled by value, towards whichever holds more of the learner's work. */
const TIE_BREAKS: Record<Part, (entry: VocabEntry) => Rank> = {
  gloss: (entry) => [
    entry.gloss === '' ? 0 : 1,
    -entry.createdAt,
    entry.gloss,
    entry.word,
    entry.sourceContentId,
  ],
  note: (entry) => [entry.note.length, entry.note],
  schedule: (entry) => [entry.stage, -entry.dueAt],
  deletion: (entry) => [Number(entry.deleted), Number(entry.known)],
};

function latest(part: Part, first: VocabEntry, second: VocabEntry): VocabEntry {
  return higher(first, second, (entry) => [entry.stamps[part], ...TIE_BREAKS[part](entry)]);
}

function unionBy<T>(items: T[], key: (item: T) => string, rank: (item: T) => Rank): T[] {
  if (items.length < 2) return items;
  const byKey = new Map<string, T>();
  for (const item of items) {
    byKey.set(key(item), higher(byKey.get(key(item)) ?? item, item, rank));
  }
  return [...byKey.values()];
}

/** One copy of each sentence, preferring one with a translation; oldest first. */
export function uniteExamples(examples: SavedExample[]): SavedExample[] {
  const preference = (example: SavedExample): Rank => [
    example.zh === '' ? 0 : 1,
    example.addedAt,
    example.zh,
    example.form,
    example.contentId ?? '',
    example.startMs ?? -1,
  ];
  return unionBy(examples, (example) => example.en, preference)
    .sort((first, second) => compareRanks([first.addedAt, first.en], [second.addedAt, second.en]))
    .slice(-MAX_EXAMPLES);
}

function reviewKey({ at, stage, correct, counted }: Review): string {
  return [at, stage, correct, counted].join();
}

/** One copy of each answer, which stays undone once any phone has undone it; oldest first. */
export function uniteReviews(reviews: Review[]): Review[] {
  return unionBy(reviews, reviewKey, (review) => [review.undone ? 1 : 0])
    .sort((first, second) => compareRanks([first.at, reviewKey(first)], [second.at, reviewKey(second)]))
    .slice(-MAX_REVIEWS);
}

export function uniteLabels<T extends string>(labels: T[]): T[] {
  return [...new Set(labels)].sort().slice(0, MAX_FORMS);
}

/** Combines two copies of an entry, under the first one's id. Their order makes no other difference. */
export function mergeEntries(first: VocabEntry, second: VocabEntry): VocabEntry {
  const gloss = latest('gloss', first, second);
  const note = latest('note', first, second);
  const schedule = latest('schedule', first, second);
  const deletion = latest('deletion', first, second);
  const origin = higher(first, second, (entry) => [-entry.createdAt, entry.source]);
  return {
    id: first.id,
    word: gloss.word,
    gloss: gloss.gloss,
    phonetic: higher(first.phonetic, second.phonetic, (phonetic) => [phonetic.length, phonetic]),
    tags: uniteLabels([...first.tags, ...second.tags]),
    forms: uniteLabels([...first.forms, ...second.forms]),
    examples: uniteExamples([...first.examples, ...second.examples]),
    source: origin.source,
    sourceContentId: gloss.sourceContentId,
    note: note.note,
    stage: schedule.stage,
    dueAt: schedule.dueAt,
    createdAt: origin.createdAt,
    deleted: deletion.deleted,
    known: deletion.known,
    reviews: uniteReviews([...first.reviews, ...second.reviews]),
    stamps: {
      gloss: gloss.stamps.gloss,
      note: note.stamps.note,
      schedule: schedule.stamps.schedule,
      deletion: deletion.stamps.deletion,
      entry: Math.max(first.stamps.entry, second.stamps.entry),
    },
  };
}

/** Every maker of entries keeps one field order, so their JSON can be compared. */
export function isSameEntry(first: VocabEntry, second: VocabEntry): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
