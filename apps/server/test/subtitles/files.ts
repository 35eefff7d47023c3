import { formatClock } from '../../src/subtitles/formats/clock';
import { importSubtitles } from '../../src/subtitles/import';

export const file = (content: string | Uint8Array, name = 'sample') => ({
  name,
  bytes: typeof content === 'string' ? Buffer.from(content) : content,
});

export function srt(...cues: [startMs: number, endMs: number, text: string][]): string {
  const clock = (ms: number) => formatClock(ms).replace('.', ',');
  return cues
    .map(([start, end, text], index) => `${index + 1}\n${clock(start)} --> ${clock(end)}\n${text}\n`)
    .join('\n');
}

/** An automatic track with one event for each list of [word, startMs]. */
export function json3(endMs: number, ...events: [string, number][][]): string {
  return JSON.stringify({
    events: events.map((words) => ({
      tStartMs: words[0]![1],
      dDurationMs: endMs - words[0]![1],
      segs: words.map(([text, ms], index) =>
        index === 0 ? { utf8: text } : { utf8: ` ${text}`, tOffsetMs: ms - words[0]![1] },
      ),
    })),
  });
}

export async function linesOf(english: string | Uint8Array, chinese?: string | Uint8Array, timing?: string) {
  const track = await importSubtitles({
    english: file(english),
    chinese: chinese === undefined ? undefined : file(chinese),
    timing: timing === undefined ? undefined : file(timing),
  });
  return track.lines;
}

export const englishOf = async (content: string) => (await linesOf(content)).map((line) => line.textEn);
