import { stampAfter } from '../sync/clock';
import { tokenize } from '../text/tokens';
import type { Book } from './book';
import { createEntry, type WordDraft } from './draft';
import { setPresence, stamped } from './edits';
import { keyOf, LOWEST_STAMP, type Moment, type VocabEntry } from './entry';
import { FREE_WORD_CAP, MAX_BOOK_WORDS, MAX_WORD_LENGTH } from './limits';
import { mergeEntries } from './merge';

/** Only `hand` brings back a word that the learner deleted or marked as known. */
export type AddMode = 'hand' | 'automatic' | 'import';

export type SkipReason = 'known' | 'deleted' | 'notAWord' | 'bookFull';

export type AddOutcome =
  | { status: 'added'; word: string; entry: VocabEntry }
  | { status: 'merged'; word: string; entry: VocabEntry }
  | { status: 'capped'; word: string }
  | { status: 'skipped'; word: string; reason: SkipReason };

export interface AddPlan {
  /** One for each draft, in order. */
  outcomes: AddOutcome[];
  changed: VocabEntry[];
}

const NOT_IN_A_HEADWORD = /[^ -~À-ɏ‘’…–—]/;

export function isSavableWord(word: string): boolean {
  const key = keyOf({ word });
  return (
    word.length <= MAX_WORD_LENGTH &&
    !NOT_IN_A_HEADWORD.test(key) &&
    tokenize(key).some((token) => /[a-zà-ɏ]/.test(token.text))
  );
}

/** The free cap, which nothing else checks. */
export function hasRoom(liveCount: number, isPro: boolean): boolean {
  return isPro || liveCount < FREE_WORD_CAP;
}

/** Takes a draft's new examples and fills blanks; the stage, the due date and the learner's own text stay. */
function enrich(entry: VocabEntry, fresh: VocabEntry, stamp: number): VocabEntry {
  const isNews = ({ en, zh }: { en: string; zh: string }) =>
    !entry.examples.some((saved) => saved.en === en && (saved.zh !== '' || zh === ''));
  const firstAt = stampAfter(entry.examples.at(-1)?.addedAt ?? 0, stamp);
  const news = fresh.examples
    .filter(isNews)
    .map((example, index) => ({ ...example, addedAt: firstAt + index }));
  const { examples, phonetic, tags, forms } = mergeEntries(entry, { ...fresh, examples: news });
  let enriched = entry;
  if (
    news.length > 0 ||
    phonetic !== entry.phonetic ||
    tags.length > entry.tags.length ||
    forms.length > entry.forms.length
  ) {
    enriched = stamped({ ...entry, examples, phonetic, tags, forms }, stamp);
  }
  for (const part of ['gloss', 'note'] as const) {
    if (entry[part] === '' && fresh[part] !== '') {
      enriched = stamped({ ...enriched, [part]: fresh[part] }, LOWEST_STAMP, part);
    }
  }
  return enriched;
}

/** A word that is added again starts its schedule afresh, and keeps its note, examples and history. */
function revive(entry: VocabEntry, fresh: VocabEntry, stamp: number): VocabEntry {
  const restarted = { ...enrich(entry, fresh, stamp), stage: fresh.stage, dueAt: fresh.dueAt };
  return stamped(restarted, stamp, 'schedule');
}

/** The one guarded add. It changes nothing itself, so it also serves as an import's preview. */
export function planAdd(
  book: Book,
  drafts: WordDraft[],
  { mode, isPro }: { mode: AddMode; isPro: boolean },
  moment: Moment,
): AddPlan {
  const planned = new Map<string, VocabEntry>();
  let liveCount = book.live().length;
  // An add by hand also outranks a deletion that this phone has not heard of yet.
  const asked = (entry: VocabEntry) => (mode === 'hand' ? setPresence(entry, 'live', moment.stamp) : entry);

  const outcomes = drafts.map((draft): AddOutcome => {
    const { word } = draft;
    if (!isSavableWord(word)) return { status: 'skipped', word, reason: 'notAWord' };
    const key = keyOf(draft);
    const existing = planned.get(key) ?? book.find(key);

    if (existing && !existing.deleted) {
      const entry = asked(enrich(existing, createEntry(book.userId, draft, moment), moment.stamp));
      if (entry !== existing) planned.set(key, entry);
      return { status: 'merged', word, entry };
    }
    if (existing && mode !== 'hand') {
      return { status: 'skipped', word, reason: existing.known ? 'known' : 'deleted' };
    }
    if (!hasRoom(liveCount, isPro)) return { status: 'capped', word };
    if (liveCount >= MAX_BOOK_WORDS) return { status: 'skipped', word, reason: 'bookFull' };

    const fresh = createEntry(book.userId, draft, moment);
    const entry = asked(existing ? revive(existing, fresh, moment.stamp) : fresh);
    planned.set(key, entry);
    liveCount += 1;
    return { status: 'added', word, entry };
  });

  return { outcomes, changed: [...planned.values()] };
}
