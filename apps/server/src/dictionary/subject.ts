import {
  dictionaryEntrySchema,
  lookUpRequestSchema,
  lookUpResponseSchema,
} from '@english-podcast/core/wire/dictionary';
import { z } from 'zod';
import { ApiError } from '../http/errors';
import type { Subject } from '../subject';
import { lookUp } from './lookUp';

export const dictionary: Subject = {
  routes(app) {
    app.get(
      '/dictionary/:word',
      {
        config: { access: 'learner' },
        schema: {
          summary: "The entry for a word or phrase. An inflected form gives its lemma's entry.",
          params: z.object({ word: z.string() }),
          response: { 200: dictionaryEntrySchema },
        },
      },
      async ({ params }) => {
        const entry = lookUp(params.word);
        if (!entry)
          throw new ApiError(404, 'not_in_dictionary', 'The dictionary has no such word or phrase.');
        return entry;
      },
    );

    app.post(
      '/dictionary/lookup',
      {
        config: { access: 'learner' },
        schema: {
          summary: 'The entries for a list of words and phrases',
          body: lookUpRequestSchema,
          response: { 200: lookUpResponseSchema },
        },
      },
      async ({ body }) => ({ items: body.words.map((word) => ({ word, entry: lookUp(word) ?? null })) }),
    );
  },
};
