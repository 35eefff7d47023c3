import type { PodcastScript } from '@english-podcast/core/wire/podcasts';
import { encodeMp3 } from '../speech/mp3';
import { respelled } from '../speech/respelling';
import type { Studio } from '../speech/studio';
import { recordTrack } from '../speech/track';
import type { TimeRange } from '../speech/utterance';
import { PODCAST_VOICES } from '../speech/voices';

export type Language = 'en' | 'zh';

/** English is a little slower than life, so that a learner can follow it. */
const SPEEDS: Record<Language, number> = { en: 0.9, zh: 1 };
const TURN_PAUSE_MS = 550;
const PASS_END_PAUSE_MS = 1500;

export interface PassRecording {
  audio: Buffer;
  /** One for each line of the script. */
  times: TimeRange[];
}

async function recordPass(studio: Studio, script: PodcastScript, language: Language): Promise<PassRecording> {
  const lines = script.lines.map((line) => ({
    text: respelled(line[language], line.say),
    voice: PODCAST_VOICES[language][line.speaker],
    speed: SPEEDS[language],
    pauseBeforeMs: TURN_PAUSE_MS,
  }));
  const track = await recordTrack(studio.speak, lines, PASS_END_PAUSE_MS);
  return {
    audio: await encodeMp3(studio.ffmpegPath, track.samples),
    times: track.lines.map(({ startMs, endMs }) => [startMs, endMs]),
  };
}

export async function recordPasses(
  studio: Studio,
  script: PodcastScript,
): Promise<Record<Language, PassRecording>> {
  return { en: await recordPass(studio, script, 'en'), zh: await recordPass(studio, script, 'zh') };
}
