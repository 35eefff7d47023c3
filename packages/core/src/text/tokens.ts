export interface SpokenToken {
  text: string;
  /** Offset of the token's first character in the line. */
  start: number;
  /** False for figures such as "3.5%": they are spoken, but cannot be saved or counted. */
  isWord: boolean;
}

const LETTER = 'A-Za-zÀ-ÖØ-öø-ɏ';
const SOUND_LABEL = String.raw`\[[^\[\]]{0,80}\]`;
const INITIALS = String.raw`(?:[A-Za-z]\.){2,}`;
const PIECE = String.raw`[${LETTER}\d](?:[${LETTER}\d]|[\u0300-\u036f])*`;
const RUN = String.raw`[$£€¥]?${PIECE}(?:(?:['’-]|(?<=\d)[.,:](?=\d))${PIECE})*%?`;
const TOKEN = new RegExp(`${SOUND_LABEL}|${INITIALS}|${RUN}`, 'g');
const STARTS_WITH_LETTER = new RegExp(`^[${LETTER}]`);

/** What is said in a line, in order: words and figures, without punctuation or labels such as "[Music]". */
export function tokenize(line: string): SpokenToken[] {
  return [...line.matchAll(TOKEN)]
    .filter(([text]) => !text.startsWith('['))
    .map((match) => ({ text: match[0], start: match.index, isWord: STARTS_WITH_LETTER.test(match[0]) }));
}

/** The one spelling under which a word or phrase is stored and compared. */
export function wordKey(text: string): string {
  return text.normalize('NFKC').replace(/[’‘]/g, "'").trim().replace(/\s+/g, ' ').toLowerCase();
}
