import { type ModelSource, serveModel } from '../models/serveModel';

export interface TranslationRequest {
  modelName: string;
  textEn: string;
}

const MAX_OUTPUT_TOKENS = 400;
/** Leaves cores free for the server's own work. */
const THREADS = 2;

async function loadTranslator({ modelsDir, hubUrl }: ModelSource, { modelName }: TranslationRequest) {
  const { env, pipeline } = await import('@huggingface/transformers');
  env.localModelPath = env.cacheDir = modelsDir;
  env.remoteHost = hubUrl;
  const translator = await pipeline<'translation'>('translation', modelName, {
    dtype: 'q8',
    session_options: { intraOpNumThreads: THREADS },
  });
  const options = { max_new_tokens: MAX_OUTPUT_TOKENS } as Parameters<typeof translator>[1];
  return async (sentence: string) => (await translator(sentence, options)).flat()[0]?.translation_text ?? '';
}

serveModel(loadTranslator, async (translate, { textEn }) => {
  // These models are trained on single sentences, and drop the second of two.
  const sentences = textEn.split(/(?<=[a-z]{3}[.!?]) (?=[A-Z])/);
  const parts: string[] = [];
  for (const sentence of sentences) parts.push(await translate(sentence));
  return parts.join(' ');
});
