import { type AddMode, type AddOutcome, hasRoom, isSavableWord, planAdd } from './add';
import type { Book } from './book';
import { createEntry, type WordDraft } from './draft';
import {
  type Answer,
  answerEntry,
  editText,
  setPresence,
  type TextEdit,
  undoAnswer,
  withdraw,
} from './edits';
import { keyOf, type Moment, type VocabEntry } from './entry';

export interface AddResult {
  /** One for each draft, in order. */
  outcomes: AddOutcome[];
  added: VocabEntry[];
  /** How many words the free cap turned away. */
  capped: number;
  /** Takes the added words out again. Examples merged into older entries stay. */
  undo: () => void;
}

export interface Removal {
  /** False when other words have since taken a free book's last place. */
  undo: () => boolean;
}

/** Everything that a learner can do to a book. */
export class BookActions {
  constructor(
    private readonly book: Book,
    private readonly context: { moment: () => Moment; isPro: () => boolean },
  ) {}

  preview(drafts: WordDraft[], mode: AddMode): AddOutcome[] {
    return this.plan(drafts, mode).outcomes;
  }

  add(drafts: WordDraft[], mode: AddMode): AddResult {
    const { outcomes, changed } = this.plan(drafts, mode);
    const added = outcomes.flatMap((outcome) => (outcome.status === 'added' ? [outcome.entry] : []));
    this.book.write(changed);
    return {
      outcomes,
      added,
      capped: outcomes.filter((outcome) => outcome.status === 'capped').length,
      undo: () => this.book.write(added.flatMap(({ id }) => this.liveEntry(id) ?? []).map(withdraw)),
    };
  }

  /** Undefined when the entry has been deleted meanwhile. */
  answer(id: string, given: { correct: boolean; inGame?: boolean }): Answer | undefined {
    const current = this.liveEntry(id);
    if (!current) return undefined;
    const { entry, answer } = answerEntry(current, given, this.context.moment());
    this.book.write([entry]);
    return answer;
  }

  undoAnswer(answer: Answer): void {
    this.update(answer.entryId, (entry, moment) => undoAnswer(entry, answer, moment));
  }

  edit(id: string, edit: TextEdit): void {
    this.update(id, (entry, moment) => editText(entry, edit, moment));
  }

  remove(id: string, as: 'deleted' | 'known'): Removal {
    const countBefore = this.book.live().length;
    this.update(id, (entry, { stamp }) => setPresence(entry, as, stamp));
    return { undo: () => this.restore(id, countBefore) };
  }

  /** "I know this", also for a word that is not in the book. It takes no place under the free cap. */
  markKnown(draft: WordDraft): Removal {
    const saved = this.book.find(keyOf(draft));
    if (saved && !saved.deleted) return this.remove(saved.id, 'known');
    if (saved?.known || !isSavableWord(draft.word)) return { undo: () => true };

    const moment = this.context.moment();
    const entry = saved ?? createEntry(this.book.userId, draft, moment);
    this.book.write([setPresence(entry, 'known', moment.stamp)]);
    const undo = () => {
      this.update(entry.id, (current) => (current.known ? withdraw(current) : current));
      return true;
    };
    return { undo };
  }

  private restore(id: string, countBefore: number): boolean {
    const removed = this.book.get(id);
    if (!removed || this.book.find(keyOf(removed))?.deleted === false) return true;
    // A lapsed Pro book is over the cap, and may still go back to the size that it had.
    const count = this.book.live().length;
    if (count >= countBefore && !hasRoom(count, this.context.isPro())) return false;
    this.update(id, (entry, { stamp }) => setPresence(entry, 'live', stamp));
    return true;
  }

  private plan(drafts: WordDraft[], mode: AddMode) {
    return planAdd(this.book, drafts, { mode, isPro: this.context.isPro() }, this.context.moment());
  }

  private liveEntry(id: string): VocabEntry | undefined {
    const entry = this.book.get(id);
    return entry?.deleted ? undefined : entry;
  }

  private update(id: string, change: (entry: VocabEntry, moment: Moment) => VocabEntry): void {
    const entry = this.book.get(id);
    if (entry) this.book.write([change(entry, this.context.moment())]);
  }
}
