import { isSavableWord } from '@english-podcast/core/vocabulary/add';
import type { WordDraft } from '@english-podcast/core/vocabulary/draft';
import type { ParsedWordList } from '@english-podcast/core/wire/wordlists';
import { readWordList } from '@english-podcast/core/wordlists/read';
import { type WordList, WordListError } from '@english-podcast/core/wordlists/wordList';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { lookUp } from '../dictionary/lookUp';
import { ApiError } from '../http/errors';

const SHOWN_CHARACTERS = 80;

function read(bytes: Buffer): WordList {
  const encoding = chardet.detect(bytes) ?? 'UTF-8';
  try {
    return readWordList(iconv.decode(bytes, iconv.encodingExists(encoding) ? encoding : 'UTF-8'));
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
    if (draft.gloss === '' && format !== 'backup') parsed.skipped.push({ line, text, reason: 'noMeaning' });
    else parsed.rows.push({ line, draft });
  }
  return parsed;
}
