import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { ModelProcess, ModelUnavailable } from '../models/modelProcess';
import type { Speak, SpeechRequest, Utterance } from './utterance';

interface Synthesizer {
  speak: Speak;
  stop(): void;
}

export const speechUnavailable = (cause: string) =>
  new ApiError(503, 'speech_unavailable', `The server cannot speak: ${cause}.`);

function createSynthesizer(context: Context): Synthesizer {
  const entry = new URL('synthesisProcess', import.meta.url);
  const model = new ModelProcess<SpeechRequest, Utterance>(context, 'speech', entry);
  return {
    async speak(request) {
      if (!context.settings.SPEECH) throw speechUnavailable('the setting SPEECH is off');
      return model.ask(request).catch((error: Error) => {
        throw error instanceof ModelUnavailable
          ? speechUnavailable(error.message)
          : new ApiError(422, 'unspeakable', error.message);
      });
    },
    stop: () => model.stop(),
  };
}

const synthesizers = new WeakMap<Context, Synthesizer>();

export function synthesizerOf(context: Context): Synthesizer {
  if (!synthesizers.has(context)) synthesizers.set(context, createSynthesizer(context));
  return synthesizers.get(context)!;
}
