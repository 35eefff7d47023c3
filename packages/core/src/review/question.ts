import { type Random, shuffled } from '../random';
import { tokenize } from '../text/tokens';
import { answersOf, type VocabEntry } from '../vocabulary/entry';
import type { Example } from '../wire/subtitles';
import { clipOf } from '../words/clip';
import { says, splitAtForm } from '../words/sentence';
import { DISTRACTOR_COUNT, pickDistractors } from './distractors';
import { shortMeaning } from './meaning';

export type QuestionKind = 'meaning' | 'listen' | 'gap' | 'word' | 'dictation' | 'spell' | 'self';

export interface Choice {
  word: string;
  meaning: string;
  isRight: boolean;
}

export interface Question {
  kind: QuestionKind;
  entry: VocabEntry;
  meaning: string;
  example?: Example;
  /** Empty when the answer is typed, or judged by the learner. */
  choices: Choice[];
}

const FIRST_GAP_STAGE = 2;
const MIN_CONTEXT_WORDS = 2;

/** Longer than this, an entry is a sentence to recognise rather than a word to spell. */
const MAX_SPELT_LENGTH = 30;

/** A gap can be cut only where the sentence says the word, and says something else too. */
function canBeGapped({ en, form }: Example): boolean {
  return says(en, form) && tokenize(en).length - tokenize(form).length >= MIN_CONTEXT_WORDS;
}

/** True when another form of the word stands beside the gap, or the translation leaves it in English. */
function givesAway({ en, zh, form }: Example, { word, forms }: VocabEntry): boolean {
  const shown = splitAtForm(en, form).flatMap(({ text, isForm }) => (isForm ? [] : text));
  return [word, form, ...forms].some((spelling) => says([...shown, zh].join(' '), spelling));
}

/** Sentences with a clip come first, and each review takes the next, so that no one sentence is learnt by heart. */
function gappedExample(entry: VocabEntry): Example | undefined {
  const usable = entry.examples.filter((example) => canBeGapped(example) && !givesAway(example, entry));
  const withClips = usable.filter(clipOf);
  const pool = withClips.length > 0 ? withClips : usable;
  return pool[answersOf(entry).filter(({ counted }) => counted).length % pool.length];
}

function kindAt(stage: number, word: string, gapped: Example | undefined): QuestionKind {
  if (stage === 0) return 'meaning';
  if (stage === 1) return 'listen';
  if (stage === FIRST_GAP_STAGE || word.length > MAX_SPELT_LENGTH) return gapped ? 'gap' : 'word';
  return stage === 3 && gapped && clipOf(gapped) ? 'dictation' : 'spell';
}

export function isTyped(kind: QuestionKind): boolean {
  return kind === 'dictation' || kind === 'spell';
}

/** The same question in text alone. Its choices and its answer stay as they are. */
export function withoutSound(kind: QuestionKind): QuestionKind {
  if (kind === 'listen') return 'meaning';
  return kind === 'dictation' ? 'spell' : kind;
}

export function buildQuestion(
  entry: VocabEntry,
  stage: number,
  book: readonly VocabEntry[],
  random: Random,
): Question {
  const meaning = shortMeaning(entry);
  // The gloss leads with the sense of the sentence that the word was first saved from.
  const [firstExample] = entry.examples;
  const selfJudged: Question = { kind: 'self', entry, meaning, example: firstExample, choices: [] };
  if (meaning === '') return selfJudged;

  const gapped = stage < FIRST_GAP_STAGE ? undefined : gappedExample(entry);
  const kind = kindAt(stage, entry.word, gapped);
  const example = kind === 'meaning' || kind === 'listen' ? firstExample : gapped;
  if (isTyped(kind)) return { kind, entry, meaning, example, choices: [] };

  const wrong = pickDistractors(entry, book, { random, sentence: example });
  if (wrong.length < DISTRACTOR_COUNT) return selfJudged;
  const choices = [entry, ...wrong].map((option) => ({
    word: option.word,
    meaning: shortMeaning(option),
    isRight: option === entry,
  }));
  return { kind, entry, meaning, example, choices: shuffled(choices, random) };
}
