import { listSchema } from '@english-podcast/core/wire/common';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { ApiError } from '../../http/errors';
import { idParamsSchema, newSourceSchema, sourceChangeSchema, sourceSchema } from '../schemas';
import { sourceId } from '../starterSources';
import { type Source, sources } from '../tables';

function requireSource([source]: Source[]): Source {
  if (!source) throw new ApiError(404, 'not_found', 'There is no such source.');
  return source;
}

export function sourceRoutes(app: App, { db }: Context): void {
  const config = { access: 'editor' } as const;
  const response = { 200: sourceSchema };
  const listResponse = { 200: listSchema(sourceSchema) };

  app.get(
    '/editor/sources',
    { config, schema: { summary: 'The channels and feeds', response: listResponse } },
    async () => ({
      items: await db.select().from(sources).orderBy(sources.categoryId, sources.id),
      nextCursor: null,
    }),
  );

  app.post(
    '/editor/sources',
    { config, schema: { summary: 'Adds a channel or an RSS feed', body: newSourceSchema, response } },
    async ({ body }) => {
      const [added] = await db
        .insert(sources)
        .values({ ...body, id: sourceId(body.name) })
        .onConflictDoNothing()
        .returning();
      if (!added) throw new ApiError(409, 'already_added', 'A source has that name or address already.');
      return added;
    },
  );

  app.patch(
    '/editor/sources',
    {
      config,
      schema: {
        summary: 'Turns every source on or off',
        body: z.object({ enabled: z.boolean() }),
        response: listResponse,
      },
    },
    async ({ body }) => ({ items: await db.update(sources).set(body).returning(), nextCursor: null }),
  );

  app.patch(
    '/editor/sources/:id',
    {
      config,
      schema: { summary: 'Changes a source', params: idParamsSchema, body: sourceChangeSchema, response },
    },
    async ({ params: { id }, body }) =>
      requireSource(
        await db
          .update(sources)
          .set({ ...body, id })
          .where(eq(sources.id, id))
          .returning(),
      ),
  );

  app.delete(
    '/editor/sources/:id',
    { config, schema: { summary: 'Deletes a source. Its videos stay.', params: idParamsSchema, response } },
    async ({ params }) =>
      requireSource(await db.delete(sources).where(eq(sources.id, params.id)).returning()),
  );
}
