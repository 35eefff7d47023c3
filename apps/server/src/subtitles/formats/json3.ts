import { z } from 'zod';
import { toRows, type Cue } from '../cue';

const milliseconds = z.number().transform(Math.round);

export const json3EventsSchema = z.array(
  z.object({
    tStartMs: milliseconds.default(0),
    dDurationMs: milliseconds.default(0),
    segs: z.array(z.object({ utf8: z.string().default(''), tOffsetMs: milliseconds.optional() })).default([]),
  }),
);

export function readJson3(events: z.infer<typeof json3EventsSchema>): Cue[] {
  const isWordTimed = events.some((event) => event.segs.some((seg) => seg.tOffsetMs !== undefined));
  return events.map(({ tStartMs, dDurationMs, segs }) => ({
    startMs: tStartMs,
    endMs: tStartMs + dDurationMs,
    rows: toRows(
      segs.map((seg) => ({
        text: seg.utf8,
        startMs: isWordTimed ? tStartMs + (seg.tOffsetMs ?? 0) : undefined,
      })),
    ),
  }));
}
