import type { SubtitleLine } from '@english-podcast/core/wire/subtitles';
import type { Word } from './cue';
import { formatClock } from './formats/clock';

/** Bilingual WebVTT for an editor to correct, in a text editor or a subtitle program. */
export function exportTrack(lines: SubtitleLine[]): string {
  const cues = lines.map((line) => {
    const rows = [line.textEn, line.textZh ?? ''].filter(Boolean).map(escape);
    return [`${formatClock(line.startMs)} --> ${formatClock(line.endMs)}`, ...rows].join('\n');
  });
  return `${['WEBVTT', ...cues].join('\n\n')}\n`;
}

/** The track's word times, which a corrected text takes over. */
export function timedWordsOf(lines: SubtitleLine[]): Word[] {
  return lines.flatMap(({ textEn, tokens, words }) =>
    // Words are compared as they stand between spaces, where "google.com" is one word but two tokens.
    [...textEn.matchAll(/\S+/g)].flatMap(({ 0: text, index: start }) => {
      const parts = words.filter((_, at) => {
        const offset = (tokens[at]?.start ?? -1) - start;
        return offset >= 0 && offset < text.length;
      });
      return parts[0] ? [{ text, startMs: parts[0].startMs, endMs: parts.at(-1)?.endMs }] : [];
    }),
  );
}

function escape(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('-->', '--&gt;');
}
