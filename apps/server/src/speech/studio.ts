import type { Context } from '../context';
import { synthesizerOf } from './synthesizer';
import type { Speak } from './utterance';

/** What it takes to turn text into an audio file. */
export interface Studio {
  speak: Speak;
  ffmpegPath: string;
}

export function studioOf(context: Context): Studio {
  return { speak: synthesizerOf(context).speak, ffmpegPath: context.settings.FFMPEG_PATH };
}
