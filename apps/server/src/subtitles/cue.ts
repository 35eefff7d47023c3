/** Text between spaces, with its punctuation. A time is present only if a file stated it. */
export interface Word {
  text: string;
  startMs?: number;
  endMs?: number;
}

export interface Cue {
  startMs: number;
  endMs: number;
  rows: Word[][];
  newSpeaker?: boolean;
  /** ASS only: what tells dialogue from signs and notes. */
  layout?: { style: string; positioned: boolean };
}

export interface EnglishCue {
  startMs: number;
  endMs: number;
  words: Word[];
  newSpeaker?: boolean;
  /** Chinese that the file put in this very cue. */
  chinese?: string;
}

export interface ChineseCue {
  startMs: number;
  endMs: number;
  text: string;
}

const INVISIBLE = /(?!\s)[\p{Cc}\p{Cf}\p{Cs}]/gu;

/** Cuts pieces of text, which may be syllables or whole sentences, into rows of words. */
export function toRows(pieces: Word[]): Word[][] {
  let row: Word[] = [];
  const rows = [row];
  let unfinished: Word | undefined;
  for (const piece of pieces) {
    let startMs = piece.startMs;
    let last: Word | undefined;
    for (const [part] of piece.text.replace(INVISIBLE, '').matchAll(/\n|[^\S\n]+|\S+/g)) {
      if (part === '\n') rows.push((row = []));
      if (part.trim() === '') {
        unfinished = undefined;
        continue;
      }
      if (unfinished) unfinished.text += part;
      else row.push((unfinished = { text: part, startMs }));
      startMs = undefined;
      last = unfinished;
    }
    if (last) last.endMs = piece.endMs;
  }
  return rows.filter((words) => words.length > 0);
}

export function textOf(words: Word[]): string {
  return words.map((word) => word.text).join(' ');
}

/** Letters and digits alone, for comparing two spellings of what was said. */
export function spokenKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

export function isTimed(word: Word): word is Word & { startMs: number } {
  return word.startMs !== undefined;
}
