import { wordKey } from '@english-podcast/core/text/tokens';
import { accentSchema } from '@english-podcast/core/wire/lessons';
import { z } from 'zod';
import { findRecord } from '../dictionary/store';
import { ApiError } from '../http/errors';
import type { Subject } from '../subject';
import { synthesizerOf } from './synthesizer';
import { createWordAudio } from './wordAudio';

export const speech: Subject = {
  routes(app, context) {
    const wordAudio = createWordAudio(context);
    app.addHook('onClose', async () => synthesizerOf(context).stop());

    app.get(
      '/speech/:word',
      {
        config: { access: 'public' },
        compress: false,
        schema: {
          summary: "A dictionary word in a synthetic voice, as WAV. On any failure, use the device's voice.",
          params: z.object({ word: z.string() }),
          querystring: z.object({ accent: accentSchema.default('us') }),
        },
      },
      async ({ params, query, ip }, reply) => {
        const record = findRecord(wordKey(params.word));
        if (!record) throw new ApiError(404, 'not_found', 'Only words in the dictionary are spoken.');
        const key = await wordAudio(record.headword, query.accent, ip);
        return reply.sendFile(key, context.media.folder, { maxAge: '30d' });
      },
    );
  },
};
