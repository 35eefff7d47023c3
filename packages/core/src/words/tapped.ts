import type { DictionaryEntry, Glossary } from '../wire/dictionary';
import type { Example, KeyWord, SubtitleLine } from '../wire/subtitles';
import { spokenPhrase } from './phrase';

export interface Tapped {
  /** Its entry has no senses when the dictionary lacks the word. */
  word: KeyWord;
  /** The phrasal verb or idiom that the word is part of in this line. */
  phrase?: KeyWord;
  isName: boolean;
}

function entryIn(glossary: Glossary, key: string | null | undefined): DictionaryEntry | undefined {
  return key && Object.hasOwn(glossary, key) ? glossary[key] : undefined;
}

function emptyEntry(headword: string): DictionaryEntry {
  return { headword, phonetic: '', gloss: '', senses: [], tags: [], forms: [], band: 0 };
}

/** All that the Word sheet shows for a tap, taken from the track itself. */
export function readTap(line: SubtitleLine, tokenIndex: number, glossary: Glossary): Tapped | undefined {
  const token = line.tokens[tokenIndex];
  if (!token) return undefined;
  const exampleOf = (form: string): Example => ({
    en: line.textEn,
    zh: line.textZh ?? '',
    form,
    contentId: line.videoId,
    contentType: 'video',
    startMs: line.startMs,
    endMs: line.endMs,
  });
  const entry =
    entryIn(glossary, token.lemma) ?? emptyEntry(token.isName ? token.text : (token.lemma ?? token.text));
  const phraseEntry = entryIn(glossary, token.phrase);
  return {
    word: { entry, sense: token.sense, example: exampleOf(token.text) },
    phrase: phraseEntry && {
      entry: phraseEntry,
      sense: token.phraseSense,
      example: exampleOf(spokenPhrase(line, token)),
    },
    isName: token.isName ?? false,
  };
}
