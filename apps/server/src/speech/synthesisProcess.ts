import { loadKokoro, type SpeechModel } from './kokoro';
import { speak, type SpeechRequest, type Utterance } from './utterance';

export type SynthesisReply = { utterance: Utterance } | { failure: string; modelMissing: boolean };

const [modelsDir = '', hubUrl = ''] = process.argv.slice(2);
let model: SpeechModel | undefined;

async function answer(request: SpeechRequest): Promise<SynthesisReply> {
  try {
    model ??= await loadKokoro({ modelsDir, hubUrl });
    return { utterance: await speak(model, request) };
  } catch (error) {
    return { failure: (error as Error).message.split('\n')[0]!, modelMissing: !model };
  }
}

process.on(
  'message',
  (request: SpeechRequest) => void answer(request).then((reply) => process.send?.(reply)),
);
process.on('disconnect', () => process.exit());
