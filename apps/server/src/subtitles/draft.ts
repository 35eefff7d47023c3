export type TimeSpan = [startMs: number, endMs: number];

/** A subtitle line before it belongs to a video. */
export interface DraftLine {
  startMs: number;
  endMs: number;
  textEn: string;
  textZh?: string;
  zhByMachine?: true;
  /** One for each result of `tokenize(textEn)`. */
  times?: TimeSpan[];
}

export interface DroppedCue {
  startMs: number;
  text: string;
  reason: 'no speech near it' | 'on-screen text' | 'no words';
}
