import { MAX_SYNC_BYTES } from '@english-podcast/core/vocabulary/limits';
import { syncReplySchema, syncRequestSchema } from '@english-podcast/core/wire/vocabulary';
import { parsedWordListSchema } from '@english-podcast/core/wire/wordlists';
import { MAX_WORD_LIST_MEGABYTES } from '@english-podcast/core/wordlists/wordList';
import { ApiError } from '../http/errors';
import type { Subject } from '../subject';
import { syncVocabulary } from './sync';

export const vocabulary: Subject = {
  routes(app, context) {
    app.post(
      '/vocab/sync',
      {
        config: { access: 'learner' },
        bodyLimit: MAX_SYNC_BYTES,
        schema: {
          summary: 'Merges changes to the vocabulary book, and returns a page of those made elsewhere',
          body: syncRequestSchema,
          response: { 200: syncReplySchema },
        },
      },
      async ({ learner, body }, reply) => {
        const json = await syncVocabulary(context, learner.id, body);
        return reply.type('application/json').send(json as never);
      },
    );

    app.post(
      '/vocab/parse',
      {
        config: { access: 'learner' },
        schema: {
          summary: 'Reads a word list, sent as a multipart file, into dictionary words. Saves nothing.',
          consumes: ['multipart/form-data'],
          response: { 200: parsedWordListSchema },
        },
      },
      async (request) => {
        const file = await request.file({
          limits: { fileSize: MAX_WORD_LIST_MEGABYTES * 1024 * 1024, files: 1 },
        });
        if (!file)
          throw new ApiError(400, 'invalid_request', 'Send the word list as the multipart field "file".');
        const bytes = await file.toBuffer();
        if (file.file.truncated)
          throw new ApiError(413, 'too_large', `The file is over ${MAX_WORD_LIST_MEGABYTES} MB.`);
        const { parseWordList } = await import('./parseWordList');
        return parseWordList(bytes);
      },
    );
  },
};
