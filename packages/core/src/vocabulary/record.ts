import type { VocabRecord } from '../wire/vocabulary';
import type { SavedExample, Stamps, VocabEntry } from './entry';
import { uniteExamples, uniteLabels, uniteReviews } from './merge';

const LATEST_TIME = Date.UTC(9999, 0, 1);

function readTime(iso: string): number {
  return Math.min(Math.max(Date.parse(iso), 0), LATEST_TIME);
}

/** An entry as it travels: the basic fields, with the newest example as its sentence, and then ours. */
export function toRecord(entry: VocabEntry): VocabRecord {
  const example = entry.examples.at(-1);
  return {
    id: entry.id,
    word: entry.word,
    gloss: entry.gloss,
    exampleEn: example?.en ?? '',
    exampleZh: example?.zh ?? '',
    sourceContentId: entry.sourceContentId,
    note: entry.note,
    stage: entry.stage,
    dueAt: new Date(entry.dueAt).toISOString(),
    createdAt: new Date(entry.createdAt).toISOString(),
    updatedAt: new Date(entry.stamps.entry).toISOString(),
    deleted: entry.deleted,
    known: entry.known,
    phonetic: entry.phonetic,
    tags: entry.tags,
    forms: entry.forms,
    source: entry.source,
    examples: entry.examples,
    reviews: entry.reviews,
    stamps: entry.stamps,
  };
}

/** A client that moved `updatedAt` without the stamps knows nothing of parts, so it means them all. */
function readStamps({ stamps, updatedAt }: VocabRecord): Stamps {
  const at = readTime(updatedAt);
  return stamps?.entry === at ? stamps : { gloss: at, note: at, schedule: at, deletion: at, entry: at };
}

function readExamples(record: VocabRecord, addedAt: number): SavedExample[] {
  const examples = record.examples ?? [];
  const en = record.exampleEn ?? '';
  const zh = record.exampleZh ?? '';
  if (en + zh === '' || examples.some((example) => example.en === en && example.zh === zh)) return examples;
  return [...examples, { en, zh, form: record.word, addedAt }];
}

export function fromRecord(record: VocabRecord): VocabEntry {
  const stamps = readStamps(record);
  const deleted = record.deleted ?? false;
  return {
    id: record.id.toLowerCase(),
    word: record.word,
    gloss: record.gloss ?? '',
    phonetic: record.phonetic ?? '',
    tags: uniteLabels(record.tags ?? []),
    forms: uniteLabels(record.forms ?? []),
    examples: uniteExamples(readExamples(record, stamps.entry)),
    source: record.source ?? 'import',
    sourceContentId: record.sourceContentId ?? '',
    note: record.note ?? '',
    stage: record.stage,
    dueAt: readTime(record.dueAt),
    createdAt: readTime(record.createdAt),
    deleted,
    known: deleted && (record.known ?? false),
    reviews: uniteReviews(record.reviews ?? []),
    stamps,
  };
}
