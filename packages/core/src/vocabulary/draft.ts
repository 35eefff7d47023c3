import { v5 as uuidFromName } from 'uuid';
import type { DictionaryEntry, ExamTag } from '../wire/dictionary';
import type { Example } from '../wire/subtitles';
import { glossOf, usedFirst } from '../words/gloss';
import { keyOf, LOWEST_STAMP, type Moment, type Review, type VocabEntry, type WordSource } from './entry';
import { MAX_GLOSS_LENGTH, MAX_NOTE_LENGTH, MAX_SENTENCE_LENGTH, MAX_WORD_LENGTH } from './limits';
import { uniteExamples, uniteLabels, uniteReviews } from './merge';
import { scheduleAtStage } from './schedule';

const ENTRY_NAMESPACE = '5d1f0c1e-7b54-4c0a-9a57-3e6b8f2d41c9';

/** A word on its way into the book. */
export interface WordDraft {
  /** The lemma or phrase. */
  word: string;
  gloss: string;
  source: WordSource;
  phonetic?: string;
  tags?: ExamTag[];
  forms?: string[];
  examples?: Example[];
  note?: string;
  /** The rest comes only from an imported export of ours. */
  stage?: number;
  dueAt?: number;
  createdAt?: number;
  reviews?: Review[];
  sourceContentId?: string;
}

/** A dictionary entry (or a `KeyWord`) as a draft, with the sense that the sentence uses first. */
export function draftFromDictionary(
  { entry, sense, example }: { entry: DictionaryEntry; sense?: number; example?: Example },
  source: WordSource,
): WordDraft {
  const gloss = sense && entry.senses[sense] ? glossOf(usedFirst(entry.senses, sense)) : entry.gloss;
  const { headword: word, phonetic, tags, forms } = entry;
  return { word, gloss, phonetic, tags, forms, source, examples: example ? [example] : [] };
}

/** Two phones that save the same word for one user arrive at the same id. */
function deriveId(userId: string, key: string): string {
  return uuidFromName(`${userId}\n${key}`, ENTRY_NAMESPACE);
}

function wholeMs(time: number | undefined): number | undefined {
  return time === undefined ? undefined : Math.max(0, Math.round(time));
}

export function createEntry(userId: string, draft: WordDraft, { now, stamp }: Moment): VocabEntry {
  const { stage, dueAt } = scheduleAtStage(draft.stage ?? 0, now);
  const examples = (draft.examples ?? []).map((example, index) => ({
    en: example.en.slice(0, MAX_SENTENCE_LENGTH),
    zh: example.zh.slice(0, MAX_SENTENCE_LENGTH),
    form: example.form.slice(0, MAX_WORD_LENGTH),
    contentId: example.contentId,
    contentType: example.contentType,
    startMs: wholeMs(example.startMs),
    endMs: wholeMs(example.endMs),
    addedAt: stamp + index,
  }));
  return {
    id: deriveId(userId, keyOf(draft)),
    word: draft.word.trim().replace(/\s+/g, ' '),
    gloss: draft.gloss.slice(0, MAX_GLOSS_LENGTH),
    phonetic: (draft.phonetic ?? '').slice(0, MAX_WORD_LENGTH),
    tags: uniteLabels(draft.tags ?? []),
    forms: uniteLabels(draft.forms ?? []),
    examples: uniteExamples(examples),
    source: draft.source,
    sourceContentId: draft.sourceContentId ?? examples[0]?.contentId ?? '',
    note: (draft.note ?? '').slice(0, MAX_NOTE_LENGTH),
    stage,
    dueAt: draft.dueAt ?? dueAt,
    createdAt: draft.createdAt ?? now,
    deleted: false,
    known: false,
    reviews: uniteReviews([...(draft.reviews ?? [])]),
    stamps: {
      gloss: LOWEST_STAMP,
      note: LOWEST_STAMP,
      schedule: LOWEST_STAMP,
      deletion: LOWEST_STAMP,
      entry: stamp,
    },
  };
}
