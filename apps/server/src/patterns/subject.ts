import { readFile } from 'node:fs/promises';
import { listSchema } from '@english-podcast/core/wire/common';
import { patternDraftSchema, patternSchema } from '@english-podcast/core/wire/patterns';
import { cachedList } from '../publishing/cachedList';
import { latestDateOnEarth } from '../publishing/dates';
import { readSubmission } from '../publishing/submission';
import type { Subject } from '../subject';
import { releasedPatterns, savePatterns } from './library';
import { publishPattern } from './publish';
import { patternAudioFile, readStarterPatterns } from './starterFiles';
import { patternRows } from './tables';

export const patterns: Subject = {
  routes(app, context) {
    const sendList = cachedList(context.db, patternRows, patternSchema);
    app.get(
      '/patterns',
      {
        config: { access: 'learner' },
        schema: { summary: 'Every released sentence pattern', response: { 200: listSchema(patternSchema) } },
      },
      (_request, reply) => sendList(reply, latestDateOnEarth(context), () => releasedPatterns(context)),
    );

    app.post(
      '/editor/patterns',
      {
        config: { access: 'editor' },
        schema: {
          summary: 'Publishes a pattern, or replaces the one with its number',
          description: 'JSON, or a form with that JSON in `content` and a recording in `audio`.',
          response: { 200: patternSchema },
        },
      },
      async (request) =>
        publishPattern(context, await readSubmission(request, patternDraftSchema, () => ['audio'])),
    );
  },

  async loadStarter(context) {
    const drafts = await readStarterPatterns();
    const recorded = drafts.map(async (draft) => ({
      draft,
      audio: await readFile(patternAudioFile(draft.number)),
    }));
    await savePatterns(context, await Promise.all(recorded));
  },
};
