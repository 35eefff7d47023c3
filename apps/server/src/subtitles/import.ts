import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import { carryWordTimes } from './carryTimes';
import { countHan, simplifierFor } from './chineseText';
import { timedWordsOf } from './correction';
import { textOf, type ChineseCue } from './cue';
import type { DraftLine, DroppedCue } from './draft';
import { SubtitleError } from './error';
import type { SubtitleFile } from './file';
import { toFragment, toFragments } from './fragments';
import { separateLanguages, type SeparatedTrack } from './languages';
import { groupIntoLines, toDraftLines } from './lines';
import { withoutOnScreenText } from './onScreenText';
import { pairChinese } from './pairChinese';
import { readCues } from './readCues';

export interface SubtitleSources {
  /** English, or both languages. */
  english: SubtitleFile;
  /** Takes the place of any Chinese in the English file. */
  chinese?: SubtitleFile;
  /** An automatic track of the same speech, which lends its word times. */
  timing?: SubtitleFile;
}

export interface ImportedTrack {
  lines: DraftLine[];
  dropped: DroppedCue[];
}

export async function importSubtitles(sources: SubtitleSources): Promise<ImportedTrack> {
  const track = readEnglish(sources.english);
  const translation = sources.chinese && readChinese(sources.chinese);
  const automatic = sources.timing ? readEnglish(sources.timing).english.flatMap((cue) => cue.words) : [];

  const cues = translation ? track.english.map((cue) => ({ ...cue, chinese: undefined })) : track.english;
  const fragments = toFragments(carryWordTimes(cues, automatic));
  const unpaired = pairChinese(fragments, (translation ?? track).chinese);
  const lines = toDraftLines(groupIntoLines(fragments));
  return finish(lines, [...track.dropped, ...(translation?.dropped ?? []), ...unpaired]);
}

/** Reads an editor's correction of an exported track: its cues stay as they are, and word times carry over. */
export async function importCorrection(file: SubtitleFile, exported: SubtitleLine[]): Promise<ImportedTrack> {
  const track = readEnglish(file, new Set(exported.flatMap(({ textZh }) => textZh ?? [])));
  const fragments = carryWordTimes(track.english, timedWordsOf(exported)).map(toFragment);
  const unpaired = pairChinese(fragments, track.chinese);
  return finish(toDraftLines(fragments.map((fragment) => [fragment])), [...track.dropped, ...unpaired]);
}

async function finish(lines: DraftLine[], dropped: DroppedCue[]): Promise<ImportedTrack> {
  const chinese = lines.map((line) => line.textZh ?? '').join('');
  const simplify = chinese ? await simplifierFor(chinese) : String;
  return {
    lines: lines.map((line) => (line.textZh ? { ...line, textZh: simplify(line.textZh) } : line)),
    dropped: dropped.toSorted((a, b) => a.startMs - b.startMs),
  };
}

function readTrack(file: SubtitleFile, translations?: Set<string>): SeparatedTrack {
  try {
    const { speech, dropped } = withoutOnScreenText(readCues(file.bytes));
    const track = separateLanguages(speech, translations);
    return { ...track, dropped: [...dropped, ...track.dropped] };
  } catch (error) {
    throw error instanceof SubtitleError ? refusal(file, error.message) : error;
  }
}

function readEnglish(file: SubtitleFile, translations?: Set<string>): SeparatedTrack {
  const track = readTrack(file, translations);
  const letters = track.english.map((cue) => textOf(cue.words).replace(/\P{L}/gu, '')).join('');
  const isLatin = letters.replace(/[^A-Za-z]/g, '').length * 2 > letters.length;
  if (isLatin && track.english.length * 5 >= track.chinese.length) return track;
  const hint = track.chinese.length > 0 ? ': give a Chinese track with --zh, beside an English one' : '';
  throw refusal(file, `it holds no English subtitles${hint}`);
}

function readChinese(file: SubtitleFile): { chinese: ChineseCue[]; dropped: DroppedCue[] } {
  const { english, chinese, dropped } = readTrack(file);
  const isBilingual = english.filter((cue) => cue.chinese).length + chinese.length < english.length * 2;
  // In a track that is all Chinese, a row of Latin letters is a name that the translator left as it is.
  const others = english.map(({ startMs, endMs, words, chinese: text = '' }) => ({
    startMs,
    endMs,
    text: isBilingual ? text : `${text} ${textOf(words)}`.trim(),
  }));
  const cues = [...chinese, ...others].filter((cue) => cue.text).toSorted((a, b) => a.startMs - b.startMs);
  if (cues.some((cue) => countHan(cue.text) > 0)) return { chinese: cues, dropped };
  throw refusal(file, 'it holds no Chinese subtitles (if it should, save it as UTF-8)');
}

function refusal(file: SubtitleFile, cause: string): SubtitleError {
  return new SubtitleError(`Cannot import ${file.name}: ${cause}`);
}
