import { dateSchema } from '@english-podcast/core/wire/date';
import { podcastDraftSchema, podcastEpisodeSchema } from '@english-podcast/core/wire/podcasts';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../http/errors';
import { dateAt } from '../publishing/dates';
import { readSubmission } from '../publishing/submission';
import type { Subject } from '../subject';
import { dailyPodcast } from './dailyJob';
import { presentEpisode } from './episode';
import { episodeFor, findEpisode } from './library';
import { AUDIO_FIELDS, publishEpisode } from './publish';
import { loadStarterEpisodes } from './starter';
import type { EpisodeRow } from './tables';

/** Ten minutes of WAV in CD quality take 101 MB. A third file is read so that it can be refused by name. */
const UPLOAD_LIMITS = { files: 3, megabytes: 120 };

export const podcasts: Subject = {
  routes(app, context) {
    const response = { 200: podcastEpisodeSchema };

    function present({ learner }: FastifyRequest, row: EpisodeRow | undefined) {
      if (!row) throw new ApiError(404, 'not_found', 'There is no such episode.');
      return presentEpisode(context, row, learner.isPro ? 'pro' : 'free');
    }

    app.get(
      '/podcasts/today',
      {
        config: { access: 'learner' },
        schema: {
          summary: "The episode for the learner's own date, or else for today in UTC",
          querystring: z.object({ date: dateSchema.optional() }),
          response,
        },
      },
      async (request) =>
        present(request, await episodeFor(context, request.query.date ?? dateAt(context, 0))),
    );

    app.get(
      '/podcasts/:id',
      {
        config: { access: 'learner' },
        schema: { summary: 'One episode', params: z.object({ id: z.string() }), response },
      },
      async (request) => present(request, await findEpisode(context, request.params.id)),
    );

    app.post(
      '/editor/podcasts',
      {
        config: { access: 'editor' },
        schema: {
          summary: "Publishes a date's episode, replacing any that it has",
          description:
            'JSON, or a form with that JSON in `content` and recordings in `audioEn` and `audioZh`.',
          response,
        },
      },
      async (request) => {
        const submission = await readSubmission(
          request,
          podcastDraftSchema,
          () => Object.values(AUDIO_FIELDS),
          UPLOAD_LIMITS,
        );
        return presentEpisode(context, await publishEpisode(context, submission), 'pro');
      },
    );
  },
  loadStarter: loadStarterEpisodes,
  jobs: [dailyPodcast],
};
