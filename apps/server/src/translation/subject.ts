import { videoIdSchema } from '@english-podcast/core/wire/catalog';
import { z } from 'zod';
import { readLine, storeTranslations } from '../catalog/tracks';
import { videoOnShow } from '../catalog/videoRoutes';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import type { Subject } from '../subject';
import { MAX_CUE_CHARACTERS } from '../subtitles/limits';
import { translatorOf } from './translator';

const requestSchema = z.union(
  [
    z.object({ videoId: videoIdSchema, index: z.int32().min(0) }),
    z.object({ text: z.string().trim().min(1).max(MAX_CUE_CHARACTERS) }),
  ],
  `must be {videoId, index}, or {text} of at most ${MAX_CUE_CHARACTERS} characters`,
);
const answerSchema = z.object({ textZh: z.string(), zhByMachine: z.boolean() });

async function translateText(context: Context, textEn: string, before?: string) {
  const textZh = await translatorOf(context).translate(textEn, before);
  if (!textZh) throw new ApiError(503, 'translation_unavailable', 'Translation unavailable.');
  return { textZh, zhByMachine: true };
}

async function translateLine(context: Context, videoId: string, index: number) {
  const { db } = context;
  await videoOnShow(context, videoId);
  const line = await readLine(db, videoId, index);
  if (!line) throw new ApiError(404, 'not_found', 'The video has no such line.');
  if (line.textZh) return { textZh: line.textZh, zhByMachine: line.zhByMachine };

  const answer = await translateText(context, line.textEn, (await readLine(db, videoId, index - 1))?.textEn);
  await storeTranslations(db, videoId, [{ index, textEn: line.textEn, textZh: answer.textZh }]);
  return answer;
}

export const translation: Subject = {
  routes(app, context) {
    app.addHook('onClose', async () => translatorOf(context).stop());
    app.post(
      '/translate',
      {
        config: { access: 'pro' },
        schema: {
          summary: 'Chinese for a line that has none, or 503',
          body: requestSchema,
          response: { 200: answerSchema },
        },
      },
      ({ body }) =>
        'text' in body ? translateText(context, body.text) : translateLine(context, body.videoId, body.index),
    );
  },
};
