import { z } from 'zod';
import { carryWordTimes } from '../carryTimes';
import { toRows, type Cue, type Word } from '../cue';

const seconds = z.number().transform((value) => Math.round(value * 1000));

const wordSchema = z.object({
  word: z.string().optional(),
  text: z.string().optional(),
  start: seconds.nullish(),
  end: seconds.nullish(),
});

export const whisperSchema = z.object({
  segments: z.array(
    z.object({
      start: seconds,
      end: seconds,
      text: z.string().default(''),
      words: z.array(wordSchema).nullish(),
    }),
  ),
  /** OpenAI's API lists the words apart from the segments, without punctuation. */
  words: z.array(wordSchema).nullish(),
});

const HESITATION_MARK = '[*]';

export function readWhisper({ segments, words }: z.infer<typeof whisperSchema>): Cue[] {
  const cues = segments.map((segment) => ({
    startMs: segment.start,
    endMs: segment.end,
    words: segment.words?.length ? toWords(segment.words) : toRows([{ text: segment.text }]).flat(),
  }));
  return carryWordTimes(cues, toWords(words ?? [])).map(({ startMs, endMs, words: row }) => ({
    startMs,
    endMs,
    rows: row.length > 0 ? [row] : [],
  }));
}

function toWords(entries: z.infer<typeof wordSchema>[]): Word[] {
  const pieces = entries
    .map((entry) => ({
      text: entry.word ?? entry.text ?? '',
      startMs: entry.start ?? undefined,
      endMs: entry.end ?? undefined,
    }))
    .filter((piece) => piece.text.trim() !== HESITATION_MARK);
  // Where words bring their own spaces, one without a space continues the last: " twenty", "-five".
  const bringSpaces = pieces.some((piece) => piece.text.startsWith(' '));
  return toRows(bringSpaces ? pieces : pieces.map((piece) => ({ ...piece, text: ` ${piece.text}` }))).flat();
}
