/** The exams that a learner can name as their level, easiest first. */
export const LEARNER_LEVELS = ['gaokao', 'cet4', 'cet6', 'kaoyan', 'ielts'] as const;
export type LearnerLevel = (typeof LEARNER_LEVELS)[number];

/** Assumed for a learner who skipped the level question. */
export const DEFAULT_LEARNER_LEVEL: LearnerLevel = 'cet4';

export const VIDEO_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const;
export type VideoLevel = (typeof VIDEO_LEVELS)[number];

/** A word's band is the index of the first learner level that knows it; this one is past them all. */
export const HARDEST_BAND = LEARNER_LEVELS.length;

export function levelKnowsBand(level: LearnerLevel, band: number): boolean {
  return band <= LEARNER_LEVELS.indexOf(level);
}
