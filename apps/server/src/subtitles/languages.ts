import { countHan, hasChinese, joinChinese } from './chineseText';
import { spokenKey, textOf, type ChineseCue, type Cue, type EnglishCue, type Word } from './cue';
import type { DroppedCue } from './draft';

export interface SeparatedTrack {
  english: EnglishCue[];
  /** Chinese that has a cue to itself, and has yet to be paired by time. */
  chinese: ChineseCue[];
  dropped: DroppedCue[];
}

const SPEAKER_MARK = /^(?:>>+|[-–—])$/;
const LATIN_WORD = /[A-Za-z]{2}/;

/** `translations` are texts known to be the Chinese of a line, even if they are only a name in Latin letters. */
export function separateLanguages(fileCues: Cue[], translations?: Set<string>): SeparatedTrack {
  const cues = withSharedRowsSplit(fileCues);
  const chineseRowsOf = chineseRowFinder(cues);
  const track: SeparatedTrack = { english: [], chinese: [], dropped: [] };

  for (const cue of cues) {
    const { startMs, endMs } = cue;
    const found = chineseRowsOf(cue);
    const chineseRows =
      found.length > 0 ? found : cue.rows.slice(1).filter((row) => translations?.has(textOf(row)));
    const words = cue.rows.filter((row) => !chineseRows.includes(row)).flat();
    const chinese = joinChinese(chineseRows.map(textOf)).replace(/^(?:>>+|[-–—]) ?(?!.*[-–—] )/, '');

    if (spokenKey(textOf(words))) {
      const opensTurn = SPEAKER_MARK.test(words[0]?.text ?? '');
      const newSpeaker = cue.newSpeaker || opensTurn;
      track.english.push({ startMs, endMs, newSpeaker, words, chinese: chinese || undefined });
    } else if (chinese) track.chinese.push({ startMs, endMs, text: chinese });
    else track.dropped.push({ startMs, text: textOf(words), reason: 'no words' });
  }
  return {
    english: distinct(track.english, (cue) => `${textOf(cue.words)}\n${cue.chinese}`),
    chinese: distinct(track.chinese, (cue) => cue.text),
    dropped: track.dropped,
  };
}

/** Outlines and shadows are drawn by repeating a cue on another layer. */
function distinct<Timed extends { startMs: number; endMs: number }>(
  cues: Timed[],
  text: (cue: Timed) => string,
): Timed[] {
  return [...new Map(cues.map((cue) => [`${cue.startMs} ${cue.endMs} ${text(cue)}`, cue])).values()];
}

/** Which rows of a cue are Chinese depends on what the rest of the track is like. */
function chineseRowFinder(cues: Cue[]): (cue: Cue) => Word[][] {
  const englishness = (row: Word[]) => latinWordCount(row) - countHan(textOf(row));
  // An English track may quote a Chinese word: "We call them 饺子 at home."
  if (!isMostly(cues, (cue) => cue.rows.some(rowHasChinese), 0.3)) {
    return (cue) => cue.rows.filter((row) => englishness(row) < 0);
  }

  const holdsBoth = (cue: Cue) => cue.rows.some(rowHasChinese) && !cue.rows.every(rowHasChinese);
  if (!isMostly(cues, holdsBoth, 0.5)) {
    const styles = chineseStyles(cues);
    return (cue) => (styles.has(cue.layout?.style) ? cue.rows : cue.rows.filter(rowHasChinese));
  }

  return ({ rows }) => {
    const chineseRows = rows.filter(rowHasChinese);
    if (chineseRows.length === rows.length) return rows.filter((row) => englishness(row) <= 0);
    const [first = '', second, third] = rows.map((row) => spokenKey(textOf(row)));
    const isNameLeftInEnglish = chineseRows.length === 0 && first === second && third === undefined;
    return isNameLeftInEnglish ? rows.slice(1) : chineseRows;
  };
}

/** In an ASS style that is nearly all Chinese, a cue such as "OK" is the translation too. */
function chineseStyles(cues: Cue[]): Set<string | undefined> {
  const leads = new Map<string, number>();
  for (const { layout, rows } of cues) {
    if (layout)
      leads.set(layout.style, (leads.get(layout.style) ?? 0) + (rows.every(rowHasChinese) ? 1 : -4));
  }
  return new Set([...leads].filter(([, lead]) => lead > 0).map(([style]) => style));
}

/** Some files put both languages on one row, always in the same order. */
function withSharedRowsSplit(cues: Cue[]): Cue[] {
  const cuts = [
    (row: Word[]) => row.findIndex((word) => hasChinese(word.text)),
    (row: Word[]) => row.findLastIndex((word) => hasChinese(word.text)) + 1,
  ];
  for (const cut of cuts) {
    const split = (row: Word[]) => [row.slice(0, cut(row)), row.slice(cut(row))];
    const isShared = (cue: Cue) => cue.rows.every(rowHasChinese);
    const splitsWell = (cue: Cue) =>
      isShared(cue) &&
      cue.rows.flatMap(split).some((part) => !rowHasChinese(part) && latinWordCount(part) > 2);
    if (!isMostly(cues, splitsWell, 0.6)) continue;
    return cues.map((cue) =>
      isShared(cue) ? { ...cue, rows: cue.rows.flatMap(split).filter((row) => row.length > 0) } : cue,
    );
  }
  return cues;
}

function isMostly(cues: Cue[], holds: (cue: Cue) => boolean, share: number): boolean {
  return cues.filter(holds).length > cues.length * share;
}

function rowHasChinese(row: Word[]): boolean {
  return row.some((word) => hasChinese(word.text));
}

function latinWordCount(row: Word[]): number {
  return row.filter((word) => LATIN_WORD.test(word.text)).length;
}
