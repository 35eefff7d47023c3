import { isSavableWord } from '@english-podcast/core/vocabulary/add';
import type { WordDraft } from '@english-podcast/core/vocabulary/draft';
import type { ParsedWordList } from '@english-podcast/core/wire/wordlists';
import { readWordList } from '@english-podcast/core/wordlists/read';
import { type WordList, WordListError } from '@english-podcast/core/wordlists/wordList';
import { decodeText } from '../decodeText';
import { lookUp } from '../dictionary/lookUp';
import { ApiError } from '../http/errors';

const SHOWN_CHARACTERS = 80;

/** A few words of GBK are too little to tell an encoding by, and come out as runs of some other script. */
function isGarbled(bytes: Buffer, text: string, encoding: string): boolean {
  if (!/^(UTF|GB)/.test(encoding)) return /[\u0080-\uffff]{2}/.test(text);
  return text.includes('\ufffd') && !bytes.includes('\ufffd');
}

function read(bytes: Buffer): WordList {
  const { text, encoding } = decodeText(bytes);
  try {
    const list = readWordList(text);
    if (!isGarbled(bytes, text, encoding)) return list;
    throw new WordListError('badEncoding', 'The Chinese in this file cannot be read. Save it as UTF-8.');
  } catch (error) {
    throw error instanceof WordListError ? new ApiError(422, error.fault, error.message) : error;
  }
}

/** The draft under its lemma, with the dictionary filling in what the file leaves out. */
function complete(draft: WordDraft): WordDraft {
  const entry = lookUp(draft.word);
  if (!entry) return draft;
  return {
    ...draft,
    word: entry.headword,
    gloss: draft.gloss || entry.gloss,
    phonetic: entry.phonetic || draft.phonetic,
    tags: entry.tags,
    forms: entry.forms,
  };
}

export function parseWordList(bytes: Buffer): ParsedWordList {
  const { format, rows } = read(bytes);
  const parsed: ParsedWordList = { format, rows: [], skipped: [] };
  for (const { line, draft: written } of rows) {
    const text = (written.word || written.gloss).slice(0, SHOWN_CHARACTERS);
    if (!isSavableWord(written.word)) {
      parsed.skipped.push({ line, text, reason: 'notAWord' });
      continue;
    }
    // Our own export holds lemmas already: its "saw" is the tool, and must not become "see".
    const draft = format === 'backup' ? written : complete(written);
    if (draft.gloss === '' && draft.stage === undefined)
      parsed.skipped.push({ line, text, reason: 'noMeaning' });
    else parsed.rows.push({ line, draft });
  }
  return parsed;
}
