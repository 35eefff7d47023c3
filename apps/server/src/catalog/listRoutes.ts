import { CATEGORIES } from '@english-podcast/core/catalog/categories';
import { MAX_WORD_LENGTH } from '@english-podcast/core/vocabulary/limits';
import {
  categorySchema,
  videoItemSchema,
  videoQuerySchema,
  wordVideosQuerySchema,
} from '@english-podcast/core/wire/catalog';
import { listSchema } from '@english-podcast/core/wire/common';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { listVideos, searchVideos } from './lists';
import { searchesFor, searchesForWord } from './search/query';
import { viewerOf } from './viewer';

export function listRoutes(app: App, context: Context): void {
  const config = { access: 'learner' } as const;
  const response = { 200: listSchema(videoItemSchema) };

  app.get(
    '/categories',
    { config, schema: { summary: 'The six topics', response: { 200: listSchema(categorySchema) } } },
    async () => ({ items: CATEGORIES, nextCursor: null }),
  );

  app.get(
    '/videos',
    {
      config,
      schema: {
        summary:
          'Videos, newest pick first. Follow nextCursor until it is null: a filtered page may be short.',
        querystring: videoQuerySchema,
        response,
      },
    },
    async ({ learner, query }, reply) => {
      // Items are built field by field, so this busiest of routes can do without parsing its own answer.
      reply.type('application/json; charset=utf-8').serializer(JSON.stringify);
      const viewer = await viewerOf(context, learner, query);
      const text = query.q?.trim();
      return text
        ? searchVideos(context, viewer, query, searchesFor(text))
        : listVideos(context, viewer, query);
    },
  );

  app.get(
    '/words/:word/videos',
    {
      config,
      schema: {
        summary: 'Videos that say a word or phrase, each with its line',
        params: z.object({
          word: z
            .string()
            .max(MAX_WORD_LENGTH)
            .regex(/^\P{Cc}*$/u, 'must be plain text'),
        }),
        querystring: wordVideosQuerySchema,
        response,
      },
    },
    async ({ learner, params, query }) =>
      searchVideos(context, await viewerOf(context, learner, query), query, searchesForWord(params.word)),
  );
}
