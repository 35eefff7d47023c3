import { tokenize } from '@english-podcast/core/text/tokens';
import { type NewVideo, publishVideo } from '../../src/catalog/publish';

export const HOUR_MS = 3_600_000;
const LINE_MS = 5000;

/** Lines written as "English | 中文", five seconds apart. */
export function draftsOf(lines: string[]) {
  return lines.map((line, index) => {
    const [textEn, textZh] = line.split(' | ');
    const startMs = index * LINE_MS;
    const times = tokenize(textEn).map((_, at): [number, number] => [
      startMs + at * 200,
      startMs + at * 200 + 200,
    ]);
    return { startMs, endMs: startMs + LINE_MS, textEn, textZh, times };
  });
}

export function hoursAgo(hours: number) {
  return new Date(Date.now() - hours * HOUR_MS);
}

export function publish(server, id: string, lines = ['Good morning.'], fields: Partial<NewVideo> = {}) {
  const video: NewVideo = {
    id,
    categoryId: 'science',
    platformVideoId: id,
    title: 'Untitled',
    channel: 'Channel',
    durationSec: 120,
    mediaKey: `videos/${id}/1.mp4`,
    thumbnailKey: `public/${id}.jpg`,
    publishedAt: hoursAgo(100),
    curatedAt: hoursAgo(1),
    licence: 'CC BY',
    credit: 'Channel',
    ...fields,
  };
  return publishVideo(server.context.db, video, draftsOf(lines));
}

/** Every item of a list, following its cursors. */
export async function allItems(learner, path: string) {
  const items = [];
  let cursor = '';
  do {
    const { status, body } = await learner.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    if (status !== 200) throw new Error(`${path}: ${body.error.message}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export async function allIds(learner, path: string) {
  return (await allItems(learner, path)).map(({ id }) => id);
}
