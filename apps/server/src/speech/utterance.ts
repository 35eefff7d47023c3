import { transcribeEnglish, type Transcription } from './englishPhonemes';
import type { SpeechModel } from './kokoro';
import { audibleRange, fadedInAt, levelled, toMs, toSamples } from './sound';
import { voiceLanguage } from './voices';

/** The model's sound runs ahead of its own duration tensor by this much, as a forced aligner measures it. */
const SOUND_LEAD_MS = 85;
const MARGIN_MS = 30;

export interface SpeechRequest {
  text: string;
  voice: string;
  speed: number;
  /** Drops the closing full stop, and whatever sounds before the first phoneme. */
  bare?: boolean;
}

export type TimeRange = [startMs: number, endMs: number];

export interface Utterance {
  samples: Float32Array;
  /** For English, one for each result of `tokenize`; for Mandarin, none. */
  words: TimeRange[];
}

export type Speak = (request: SpeechRequest) => Promise<Utterance>;

export async function speak(model: SpeechModel, request: SpeechRequest): Promise<Utterance> {
  const { phonemes: written, spans } = await transcribe(request);
  const phonemes = request.bare ? written.replace(/\.$/, '') : written;
  if (!phonemes) throw new Error(`There is nothing to speak in "${request.text}"`);
  const { samples: rendered, boundaries } = await model(phonemes, request.voice, request.speed);
  const samples = request.bare ? fadedInAt(rendered, boundaries[0]! - toSamples(SOUND_LEAD_MS)) : rendered;
  const [soundStart, soundEnd] = audibleRange(samples);
  if (soundStart >= soundEnd) throw new Error(`The voice gave only silence for "${request.text}"`);
  const cutStart = Math.max(0, soundStart - toSamples(MARGIN_MS));

  const timeOf = (phoneme: number) => {
    const sample = boundaries[phoneme]! - toSamples(SOUND_LEAD_MS);
    return toMs(Math.min(Math.max(sample, soundStart), soundEnd) - cutStart);
  };
  return {
    samples: levelled(samples.subarray(cutStart, soundEnd + toSamples(MARGIN_MS))),
    // The space or mark after a word carries the end of its sound.
    words: spans.map(([start, end], index) => [
      timeOf(start),
      timeOf(Math.min(end + 1, spans[index + 1]?.[0] ?? phonemes.length)),
    ]),
  };
}

async function transcribe({ text, voice }: SpeechRequest): Promise<Transcription> {
  const language = voiceLanguage(voice);
  if (language !== 'zh') return transcribeEnglish(text, language);
  const { transcribeMandarin } = await import('./mandarinPhonemes');
  return { phonemes: await transcribeMandarin(text), spans: [] };
}
