import { listSchema } from '@english-podcast/core/wire/common';
import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { editVideo, findVideo, requireVideo } from '../../catalog/editing';
import { reviseTrack } from '../../catalog/publish';
import { type VideoRow, videos } from '../../catalog/tables';
import { readTrack } from '../../catalog/tracks';
import type { Context } from '../../context';
import type { App } from '../../http/app';
import { ApiError, invalidField } from '../../http/errors';
import { exportTrack } from '../../subtitles/correction';
import { importCorrection } from '../../subtitles/import';
import { translatorOf } from '../../translation/translator';
import { findCandidate, moveCandidate } from '../candidates';
import { checkSubtitlesFit } from '../ingest';
import {
  type EditorVideo,
  editorVideoSchema,
  idParamsSchema,
  pageQuerySchema,
  revisionSchema,
  videoEditSchema,
} from '../schemas';
import { deleteVideoFile } from '../storage';
import { uploadedSubtitles, withSubmission } from '../submission';
import { pageOf } from './paging';

export function videoRoutes(app: App, context: Context): void {
  const { db, now } = context;
  const config = { access: 'editor' } as const;
  const params = idParamsSchema;
  const response = { 200: editorVideoSchema };
  const videoAt = async (id: string) => requireVideo(await findVideo(db, id));

  function viewOf(video: VideoRow): EditorVideo {
    const shown = video.curatedAt > now() ? 'scheduled' : 'published';
    const state = video.status === 'live' ? shown : video.status;
    return { ...video, state, curatedAt: video.curatedAt.toISOString(), revision: video.subtitleRevision };
  }

  app.get(
    '/editor/videos',
    {
      config,
      schema: {
        summary: 'The catalogue, hidden videos too',
        querystring: pageQuerySchema,
        response: { 200: listSchema(editorVideoSchema) },
      },
    },
    async ({ query: { categoryId, cursor } }) => {
      const inCategory = categoryId && eq(videos.categoryId, categoryId);
      const page = await pageOf(
        db.select().from(videos).where(inCategory).orderBy(desc(videos.curatedAt), videos.id),
        cursor,
      );
      return { ...page, items: page.items.map(viewOf) };
    },
  );

  app.patch(
    '/editor/videos/:id',
    {
      config,
      schema: {
        summary:
          'Edits a video. A null level is the assessed one. publishAt schedules it, even if it was withdrawn.',
        params,
        body: videoEditSchema,
        response,
      },
    },
    async ({ params: { id }, body: { level, publishAt, ...texts } }) => {
      const candidate = await findCandidate(db, id);
      if (publishAt && candidate && candidate.status !== 'published') {
        throw new ApiError(
          409,
          'no_file',
          'The video is not stored on the server: approve it or add it first.',
        );
      }
      const schedule = publishAt && { curatedAt: new Date(publishAt), status: 'live' as const };
      const hasStaleChinese = texts.title !== undefined && (await videoAt(id)).titleZhByMachine;
      const chineseTitle =
        (hasStaleChinese || texts.titleZh !== undefined) &&
        (await translatorOf(context).titleOf(texts.title ?? '', texts.titleZh));
      return viewOf(
        await editVideo(db, id, { ...texts, ...chineseTitle, levelOverride: level, ...schedule }),
      );
    },
  );

  app.post(
    '/editor/videos/:id/withdraw',
    {
      config,
      schema: {
        summary: 'Takes a video off show',
        params,
        body: z.object({ deleteMedia: z.boolean().optional() }).nullish(),
        response,
      },
    },
    async ({ params: { id }, body }) => {
      const video = await editVideo(db, id, { status: 'withdrawn' });
      const reason = 'Withdrawn, and its media deleted';
      if (body?.deleteMedia && (await moveCandidate(db, id, ['published'], { status: 'rejected', reason }))) {
        await deleteVideoFile(context, id);
      }
      return viewOf(video);
    },
  );

  app.get(
    '/editor/videos/:id/track',
    {
      config,
      schema: {
        summary: 'The subtitles as bilingual WebVTT, to correct',
        params,
        response: { 200: z.object({ revision: z.int(), vtt: z.string() }) },
      },
    },
    async ({ params: { id } }) => ({
      revision: (await videoAt(id)).subtitleRevision,
      vtt: exportTrack(await readTrack(db, id)),
    }),
  );

  app.put(
    '/editor/videos/:id/track',
    {
      config,
      schema: {
        summary: 'Replaces the subtitles with a corrected file, as a new revision',
        description: 'Send multipart/form-data with the file subtitles.',
        params,
        response: { 200: revisionSchema },
      },
    },
    (request) =>
      withSubmission(context, request, z.strictObject({}), async (_fields, uploads) => {
        const { id, durationSec } = await videoAt(request.params.id);
        const file = await uploadedSubtitles(uploads.subtitles);
        if (!file) throw invalidField('subtitles', 'send the corrected file');
        const { lines, dropped } = await importCorrection(file, await readTrack(db, id));
        checkSubtitlesFit(lines, durationSec);
        const { subtitleRevision } = await reviseTrack(db, id, lines);
        return { revision: subtitleRevision, lineCount: lines.length, dropped };
      }),
  );
}
