import {
  keyWordsQuerySchema,
  playbackSchema,
  videoIdSchema,
  videoItemSchema,
  viewerQuerySchema,
} from '@english-podcast/core/wire/catalog';
import { listSchema } from '@english-podcast/core/wire/common';
import { keyWordSchema, subtitleTrackSchema } from '@english-podcast/core/wire/subtitles';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app';
import { ApiError } from '../http/errors';
import { findVideo, requireVideo } from './editing';
import { itemsFor } from './items';
import { previewWords, wordsToCapture } from './keyWords';
import { subtitlesJson } from './subtitles';
import type { VideoRow } from './tables';
import { viewerOf } from './viewer';

/** To a learner, a video that is scheduled for later does not exist yet. */
export async function videoOnShow({ db, now }: Context, id: string): Promise<VideoRow> {
  const found = await findVideo(db, id);
  const video = requireVideo(found && found.curatedAt <= now() ? found : undefined);
  if (video.status !== 'live') throw new ApiError(410, 'video_removed', 'Video no longer available');
  return video;
}

export function videoRoutes(app: App, context: Context): void {
  const config = { access: 'learner' } as const;
  const params = z.object({ id: videoIdSchema });

  app.get(
    '/videos/:id',
    {
      config,
      schema: {
        summary: 'One video, or 410',
        params,
        querystring: viewerQuerySchema,
        response: { 200: videoItemSchema },
      },
    },
    async (request) => {
      const video = await videoOnShow(context, request.params.id);
      const [item] = await itemsFor(context, await viewerOf(context, request.learner, request.query), [
        video,
      ]);
      return requireVideo(item);
    },
  );

  app.get(
    '/videos/:id/subtitles',
    {
      config,
      schema: {
        summary: "A video's lines. Chinese, word timings and the glossary are for Pro.",
        params,
        response: { 200: subtitleTrackSchema },
      },
    },
    async (request, reply) => {
      const video = await videoOnShow(context, request.params.id);
      const json = await subtitlesJson(context.db, video, request.learner.isPro);
      return (reply as FastifyReply).type('application/json').send(json);
    },
  );

  app.get(
    '/videos/:id/playback',
    {
      config,
      schema: { summary: 'Where to play a video from, or 410', params, response: { 200: playbackSchema } },
    },
    async (request) => {
      const { mediaKey } = await videoOnShow(context, request.params.id);
      return { url: context.media.url(mediaKey) };
    },
  );

  app.get(
    '/videos/:id/key-words',
    {
      config,
      schema: {
        summary: "A video's words that are worth this learner's learning",
        params,
        querystring: keyWordsQuerySchema,
        response: { 200: listSchema(keyWordSchema) },
      },
    },
    async (request) => {
      const { id } = await videoOnShow(context, request.params.id);
      const viewer = await viewerOf(context, request.learner, request.query);
      const choose = request.query.capture ? wordsToCapture : previewWords;
      return { items: await choose(context, viewer, id), nextCursor: null };
    },
  );
}
