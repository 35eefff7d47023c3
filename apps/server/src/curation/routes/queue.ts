import { listSchema } from '@english-podcast/core/wire/common';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { ApiError } from '../../http/errors';
import { addVideo, approve, OPEN_TO_EDITOR } from '../approval';
import { findCandidate, moveCandidate } from '../candidates';
import {
  additionSchema,
  candidateSchema,
  candidateStatusSchema,
  choicesSchema,
  idParamsSchema,
  line,
  pageQuerySchema,
} from '../schemas';
import { uploadsKey } from '../storage';
import { withSubmission } from '../submission';
import { candidates } from '../tables';
import { pageOf } from './paging';

const queueQuerySchema = pageQuerySchema.extend({ status: candidateStatusSchema.optional() });
const rejectionSchema = z.object({ reason: line(500).optional() }).nullish();
const FILES =
  'The same fields may be sent as multipart/form-data, with the files subtitles, zh, timing and thumbnail';

export function queueRoutes(app: App, context: Context): void {
  const { db } = context;
  const config = { access: 'editor' } as const;
  const params = idParamsSchema;

  async function requireCandidate(id: string) {
    const candidate = await findCandidate(db, id);
    if (!candidate) throw new ApiError(404, 'not_found', 'No such video has been judged or added.');
    return candidate;
  }

  app.get(
    '/editor/candidates',
    {
      config,
      schema: {
        summary: 'Videos with the reason for their status; by default those that need an editor',
        querystring: queueQuerySchema,
        response: { 200: listSchema(candidateSchema) },
      },
    },
    ({ query: { status, categoryId, cursor } }) =>
      pageOf(
        db
          .select()
          .from(candidates)
          .where(
            and(
              inArray(candidates.status, status ? [status] : ['waiting', 'failed', 'approved']),
              categoryId && eq(candidates.categoryId, categoryId),
            ),
          )
          .orderBy(desc(candidates.judgedAt), candidates.id),
        cursor,
      ),
  );

  app.get(
    '/editor/candidates/:id',
    {
      config,
      schema: {
        summary: 'One video, with the progress of its ingest',
        params,
        response: { 200: candidateSchema },
      },
    },
    (request) => requireCandidate(request.params.id),
  );

  app.post(
    '/editor/videos',
    {
      config,
      schema: {
        summary: 'Adds a video by address or from a file, and starts its ingest',
        description: `${FILES}, and video in place of url.`,
        body: additionSchema.nullish(),
        response: { 202: candidateSchema },
      },
    },
    async (request, reply) => {
      const added = await withSubmission(context, request, additionSchema, (fields, uploads) =>
        addVideo(context, fields, uploads),
      );
      return reply.code(202).send(added);
    },
  );

  app.post(
    '/editor/candidates/:id/approve',
    {
      config,
      schema: {
        summary: 'Approves a video, and starts its ingest',
        description: `${FILES}.`,
        params,
        body: choicesSchema.nullish(),
        response: { 202: candidateSchema },
      },
    },
    async (request, reply) => {
      const approved = await withSubmission(context, request, choicesSchema, async (choices, uploads) =>
        approve(context, await requireCandidate(request.params.id), choices, uploads),
      );
      return reply.code(202).send(approved);
    },
  );

  app.post(
    '/editor/candidates/:id/reject',
    {
      config,
      schema: {
        summary: 'Rejects a video, stopping its ingest',
        params,
        body: rejectionSchema,
        response: { 200: candidateSchema },
      },
    },
    async ({ params: { id }, body }) => {
      await requireCandidate(id);
      const change = {
        status: 'rejected' as const,
        reason: body?.reason ?? 'Rejected by an editor',
        progress: null,
      };
      const rejected = await moveCandidate(db, id, [...OPEN_TO_EDITOR, 'approved'], change);
      if (!rejected)
        throw new ApiError(409, 'already_published', 'The video is published: withdraw it instead.');
      await context.media.remove(uploadsKey(id));
      return rejected;
    },
  );
}
