import { recordKey } from '@english-podcast/core/activity/records';
import {
  activitySyncReplySchema,
  activitySyncSchema,
  type Position,
  progressSchema,
} from '@english-podcast/core/wire/activity';
import type { Subject } from '../subject';
import { readDigest, readRecords, writeRecords } from './records';

export const activity: Subject = {
  routes(app, context) {
    app.post(
      '/activity/sync',
      {
        config: { access: 'learner' },
        schema: {
          summary: 'Exchanges progress, active days, usage, badges and settings',
          body: activitySyncSchema,
          response: { 200: activitySyncReplySchema },
        },
      },
      async ({ learner, body }) => {
        await writeRecords(context, learner.id, body.changes);
        if ((await readDigest(context.db, learner.id)) === body.digest) return {};
        return { records: await readRecords(context.db, learner.id) };
      },
    );

    app.put(
      '/progress',
      {
        config: { access: 'learner' },
        schema: {
          summary: 'Saves a playback position, and answers with the latest one',
          body: progressSchema,
          response: { 200: progressSchema },
        },
      },
      async ({ learner, body: { contentId, updatedAt, ...value } }) => {
        const stamp = updatedAt ? Date.parse(updatedAt) : context.now().getTime();
        const record = { key: recordKey('progress', contentId), value, stamp };
        await writeRecords(context, learner.id, [record]);
        const [latest = record] = await readRecords(context.db, learner.id, record.key);
        return { ...(latest.value as Position), contentId, updatedAt: new Date(latest.stamp).toISOString() };
      },
    );
  },
};
