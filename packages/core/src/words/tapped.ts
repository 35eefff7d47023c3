import type { DictionaryEntry, Glossary } from '../wire/dictionary';
import type { Example, KeyWord, SubtitleLine, Token } from '../wire/subtitles';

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

/** The phrase as spoken, with any object inside it. A line can say one phrase twice. */
function spokenPhrase({ textEn, tokens }: SubtitleLine, token: Token, phrase: string): string {
  const members = tokens.filter((other) => other.phrase === phrase);
  const length = phrase.replace(/ some(one|thing)(?!')/g, '').split(' ').length;
  const first = members.indexOf(token) - (members.indexOf(token) % length);
  const last = members.slice(first, first + length).at(-1) ?? token;
  return textEn.slice(members[first]?.start, last.start + last.text.length);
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
    phrase:
      phraseEntry && token.phrase
        ? { entry: phraseEntry, example: exampleOf(spokenPhrase(line, token, token.phrase)) }
        : undefined,
    isName: token.isName ?? false,
  };
}
