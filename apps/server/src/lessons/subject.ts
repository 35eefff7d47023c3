import { readFile } from 'node:fs/promises';
import { listSchema } from '@english-podcast/core/wire/common';
import { countrySchema, lessonDraftSchema, lessonSchema } from '@english-podcast/core/wire/lessons';
import { z } from 'zod';
import { cachedList } from '../publishing/cachedList';
import { readSubmission } from '../publishing/submission';
import type { Subject } from '../subject';
import { listLessons, saveLesson } from './library';
import { lessonFileFields, publishLesson } from './publish';
import { illustrationFile, readStarterLessons, wordAudioFile } from './starterFiles';
import { lessonRows } from './tables';

export const lessons: Subject = {
  routes(app, context) {
    const sendList = cachedList(context.db, lessonRows, lessonSchema);
    app.get(
      '/lessons',
      {
        config: { access: 'learner' },
        schema: {
          summary: "One country's lessons, or all",
          querystring: z.object({ country: countrySchema.optional() }),
          response: { 200: listSchema(lessonSchema) },
        },
      },
      ({ query: { country } }, reply) =>
        sendList(reply, country ?? 'all', () => listLessons(context, country)),
    );

    app.post(
      '/editor/lessons',
      {
        config: { access: 'editor' },
        schema: {
          summary: 'Publishes a lesson, or replaces the one for its country and scene',
          description:
            'A form: JSON in `content`, a picture in `illustration`, recordings in `audio.0` and on.',
          response: { 200: lessonSchema },
        },
      },
      async (request) =>
        publishLesson(context, await readSubmission(request, lessonDraftSchema, lessonFileFields)),
    );
  },

  async loadStarter(context) {
    for (const draft of await readStarterLessons()) {
      const illustration = { bytes: await readFile(illustrationFile(draft)), extension: 'svg' };
      const audio = await Promise.all(draft.words.map((_, index) => readFile(wordAudioFile(draft, index))));
      await saveLesson(context, draft, { illustration, audio, synthetic: true });
    }
  },
};
