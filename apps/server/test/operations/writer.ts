import { createClient } from '../support/client';
import { bareRecord } from '../vocabulary/support';

/** A learner who saves words, and remembers those that a server said it had stored. */
export function createWriter({ token }: { token: string }) {
  const acknowledged: string[] = [];
  let written = 0;
  let cursor: string | undefined;
  return {
    acknowledged,
    async save(url: string, count = 1, more = {}) {
      const changes = Array.from({ length: count }, () => bareRecord(`word${(written += 1)}`, more));
      const reply = await createClient(url, token).post('/vocab/sync', {
        changes,
        echo: false,
        cursor,
      });
      if (reply.status === 200) {
        acknowledged.push(...changes.map(({ word }) => word));
        cursor = reply.body.cursor;
      }
      return reply;
    },
    async lostOn(url: string) {
      const stored = new Set<string>();
      let page = { cursor: undefined, hasMore: true, changes: [] };
      while (page.hasMore) {
        page = (await createClient(url, token).post('/vocab/sync', { changes: [], cursor: page.cursor }))
          .body;
        for (const { word } of page.changes) stored.add(word);
      }
      return acknowledged.filter((word) => !stored.has(word));
    },
  };
}
