import { parse, type ParsedASSEvent } from 'ass-compiler';
import { toRows, type Cue, type Word } from '../cue';
import { SubtitleError } from '../error';

const MAX_ROW_LENGTH = 4000;

export function isAss(text: string): boolean {
  return /^[ \t]*\[(?:Script Info|Events)\]/im.test(text);
}

export function readAss(text: string): Cue[] {
  return dialogueOf(text).map(toCue);
}

function dialogueOf(text: string): ParsedASSEvent[] {
  // Longer rows are vector drawings, which the parser is slow on.
  const rows = text.split('\n').filter((row) => row.length <= MAX_ROW_LENGTH);
  const events = rows.filter((row) => /^\s*(?:\[|Format\s*:|Dialogue\s*:)/i.test(row));
  let dialogue: ParsedASSEvent[];
  try {
    dialogue = parse(events.join('\n')).events.dialogue;
  } catch (cause) {
    throw new SubtitleError('its [Events] section is damaged', { cause });
  }
  const damaged = dialogue.findIndex((event) => !event.Text || !Number.isFinite(event.Start + event.End));
  if (damaged >= 0) throw new SubtitleError(`Dialogue line ${damaged + 1} does not match the Format line`);
  return dialogue;
}

function toCue(event: ParsedASSEvent): Cue {
  const startMs = Math.round(event.Start * 1000);
  let karaokeMs = startMs;
  const pieces = event.Text.parsed.map(({ tags, text }): Word => {
    const plain = text.replace(/\\[Nn]/g, '\n').replaceAll('\\h', ' ');
    const centiseconds = tags.map((tag) => tag.k ?? tag.K ?? tag.kf ?? tag.ko).find(Number.isFinite);
    if (centiseconds === undefined) return { text: plain };
    const syllableMs = karaokeMs;
    karaokeMs += Math.round(centiseconds * 10);
    return { text: plain, startMs: syllableMs, endMs: karaokeMs };
  });
  return {
    startMs,
    endMs: Math.round(event.End * 1000),
    rows: toRows(pieces),
    layout: { style: event.Style ?? '', positioned: /\\(?:pos|move)\(/.test(event.Text.raw) },
  };
}
