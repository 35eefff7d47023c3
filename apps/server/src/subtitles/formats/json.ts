import { z } from 'zod';
import { explainIssue, plainMessages } from '../../validation';
import type { Cue } from '../cue';
import { SubtitleError } from '../error';
import { json3EventsSchema, readJson3 } from './json3';
import { readWhisper, whisperSchema } from './whisper';

/** Whisper's tools are written in Python, which saves these where JSON has no number. */
const PYTHON_NON_NUMBER = /([^\\]": ?)(?:NaN|-?Infinity)(?=\s*[,}])/g;

export function isJson(text: string): boolean {
  return /^\s*(?:\{\s*["}]|\[\s*[{\]])/.test(text);
}

export function readJson(text: string): Cue[] {
  const document = parseJson(text);
  if (Array.isArray(document)) {
    const holdsSegments = whisperSchema.shape.segments.element.safeParse(document[0]).success;
    return holdsSegments
      ? readWhisper(checked(whisperSchema, { segments: document }))
      : readJson3(checked(json3EventsSchema, document));
  }
  if ('events' in document) return readJson3(checked(json3EventsSchema, document.events));
  if ('segments' in document) return readWhisper(checked(whisperSchema, document));
  throw new SubtitleError('it is JSON, but has neither YouTube\'s "events" nor Whisper\'s "segments"');
}

function parseJson(text: string): object {
  try {
    return JSON.parse(text.replace(PYTHON_NON_NUMBER, '$1null')) as object;
  } catch (cause) {
    throw new SubtitleError('its JSON is damaged or cut short', { cause });
  }
}

function checked<Schema extends z.ZodType>(schema: Schema, value: unknown): z.infer<Schema> {
  const result = schema.safeParse(value, plainMessages);
  if (result.success) return result.data;
  throw new SubtitleError(`its JSON is wrong at ${explainIssue(result.error, 'events')}`);
}
