import { stampAfter } from '@english-podcast/core/sync/clock';
import { PARTS, type Stamps, type VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { uniteExamples } from '@english-podcast/core/vocabulary/merge';

/** Clocks that agree this closely are believed. */
const TOLERANCE_MS = 60_000;
const CORRECTIONS_KEPT = 20;

/** Stamps from the future, each with the stamp that took its place. */
export type Corrections = [sent: number, used: number][];

/**
 * Moves stamps from the future to now. The entry remembers each move, so that a phone which lost the reply
 * and sends the same edit again does not overtake the edits made in between.
 */
export function clampStamps(
  sent: Stamps,
  stored: { stamps?: Stamps; corrections: Corrections },
  now: number,
): { stamps: Stamps; corrections: Corrections } {
  const used = new Map(stored.corrections);
  const present = stampAfter(Math.max(0, ...Object.values(stored.stamps ?? {})), now);
  const stamps = { ...sent };
  for (const name of [...PARTS, 'entry'] as const) {
    const stamp = sent[name];
    if (stamp > Math.max(present, now + TOLERANCE_MS) && !used.has(stamp)) used.set(stamp, present);
    stamps[name] = used.get(stamp) ?? stamp;
  }
  return { stamps, corrections: [...used].slice(-CORRECTIONS_KEPT) };
}

/** An example that came with the clamped edit moves with it, or it would stay the newest for good. */
export function restamp(entry: VocabEntry, stamps: Stamps): VocabEntry {
  if (stamps.entry === entry.stamps.entry) return { ...entry, stamps };
  const examples = entry.examples.map((example) =>
    example.addedAt === entry.stamps.entry ? { ...example, addedAt: stamps.entry } : example,
  );
  return { ...entry, stamps, examples: uniteExamples(examples) };
}
