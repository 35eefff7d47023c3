import { videoItemSchema } from '@english-podcast/core/wire/catalog';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { editVideo } from '../../src/catalog/editing';
import { reviseTrack } from '../../src/catalog/publish';
import { storeTranslations } from '../../src/catalog/tracks';
import { startTestServer } from '../support/server';
import { allIds, allItems, draftsOf, hoursAgo, publish } from './support';

const KITCHEN = [
  'Welcome to the café. | 欢迎来到咖啡馆。',
  'She gave up sugar last year. | 她去年戒了糖。',
  "The children don't eat whale meat. | 孩子们不吃鲸肉。",
  "It costs $3.50, and that's 100% of a well-known chef's tip. | 这要 3.5 美元，AI 模型也知道。",
];

let server, pro;
const search = (text: string, more = '') => allItems(pro, `/videos?q=${encodeURIComponent(text)}${more}`);
const found = async (text: string, more = '') => (await search(text, more)).map(({ id }) => id);
const markedIn = (text: string, marks) => marks.map(([start, end]) => text.slice(start, end));

beforeAll(async () => {
  server = await startTestServer();
  pro = await server.signIn({ pro: true });
  await publish(server, 'kitchen', KITCHEN, { curatedAt: hoursAgo(1), categoryId: 'business' });
  await publish(server, 'workshop', ['It is an old building.', 'Never give it up.'], {
    curatedAt: hoursAgo(2),
  });
  await publish(server, 'stairs', ['Give me a hand.', 'They are building a way up the stairs.'], {
    curatedAt: hoursAgo(3),
  });
  await publish(server, 'ocean', ['The sea is deep.'], {
    curatedAt: hoursAgo(4),
    title: 'Why Whales Migrate',
    titleZh: '鲸鱼为什么迁徙',
    channel: 'Bluewater',
  });
});
afterAll(() => server.stop());

test('a transcript hit carries its line, its moment and the words to mark', async () => {
  const [{ hit }] = await search('sugar');
  expect(hit).toMatchObject({
    startMs: 5000,
    textEn: 'She gave up sugar last year.',
    textZh: '她去年戒了糖。',
  });
  expect(markedIn(hit.textEn, hit.marksEn)).toEqual(['sugar']);
});

test.each(['CHILD', 'cafe', 'don’t eat', 'well known', 'chef', '$3.50', '100%', 'ＳＵＧＡＲ', ' sugar! '])(
  '"%s" is found whatever its case, form, width or punctuation',
  async (text) => expect(await found(text)).toEqual(['kitchen']),
);

test('a phrase is found inflected or split, and not where its words merely both occur', async () => {
  const items = await search('giving up');
  expect(items.map(({ id, hit }) => [id, markedIn(hit.textEn, hit.marksEn)])).toEqual([
    ['kitchen', ['gave up']],
    ['workshop', ['give', 'up']],
  ]);
});

test('words that are never said together find the videos that say them all', async () => {
  const items = await search('meat sugar children');
  expect(items.map(({ id, hit }) => [id, hit.startMs])).toEqual([['kitchen', 10_000]]);
  expect(await found('sugar stairs')).toEqual([]);
});

test('Chinese is found by one character or several, in order', async () => {
  const [{ hit }] = await search('咖啡馆');
  expect(markedIn(hit.textZh, hit.marksZh)).toEqual(['咖啡馆']);
  for (const text of ['糖', 'AI模型', '咖啡 孩子']) expect(await found(text)).toEqual(['kitchen']);
  expect(await found('啡咖')).toEqual([]);
});

test('title matches come before transcript matches, across pages', async () => {
  expect(await found('whale', '&limit=1')).toEqual(['ocean', 'kitchen']);
  expect(await found('鲸')).toEqual(['ocean', 'kitchen']);
});

test.each(['migr', 'migrate whales', '迁徙', 'bluewater'])(
  '"%s" finds the video by title or channel',
  async (text) => {
    expect(await found(text)).toEqual(['ocean']);
  },
);

test('a listed video has the documented fields and no others', async () => {
  const [item] = await search('sugar');
  expect(videoItemSchema.parse(item)).toEqual(item);
});

test('filters narrow a search', async () => {
  expect(await found('whale', '&categoryId=business')).toEqual(['kitchen']);
});

test('a free user can search in Chinese but is sent only the English line', async () => {
  const [{ hit }] = await allItems(await server.signIn(), '/videos?q=咖啡馆');
  expect(hit).toEqual({ startMs: 0, endMs: 5000, textEn: 'Welcome to the café.', marksEn: [], marksZh: [] });
});

test('search follows a new title, a machine translation and a corrected track', async () => {
  const { db } = server.context;
  await publish(server, 'changing', ['A purple giraffe.']);
  await editVideo(db, 'changing', { title: 'Savannah' });
  await storeTranslations(db, 'changing', [
    { index: 0, textEn: 'A purple giraffe.', textZh: '紫色的长颈鹿。' },
  ]);
  for (const text of ['savannah', '长颈鹿', 'giraffe']) expect(await found(text)).toEqual(['changing']);
  await reviseTrack(db, 'changing', draftsOf(['A purple zebra.']));
  expect([await found('giraffe'), await found('长颈鹿'), await found('zebra')]).toEqual([
    [],
    [],
    ['changing'],
  ]);
});

test('a video picked again moves to the top of a search', async () => {
  await publish(server, 'older', ['A pelican.'], { curatedAt: hoursAgo(9) });
  await publish(server, 'newer', ['A pelican.'], { curatedAt: hoursAgo(8) });
  await editVideo(server.context.db, 'older', { curatedAt: hoursAgo(7) });
  expect(await found('pelican', '&limit=1')).toEqual(['older', 'newer']);
});

test("a word's videos follow its meaning in each line, and leave out the one it came from", async () => {
  expect(await allIds(pro, '/words/building/videos')).toEqual(['workshop']);
  expect(await allIds(pro, '/words/build/videos')).toEqual(['stairs']);
  expect(await allIds(pro, '/words/give%20up/videos?exclude=kitchen')).toEqual(['workshop']);
  expect(await allIds(pro, '/words/migrate/videos')).toEqual([]);
});

test('any text is a query: wildcards and quotes are plain characters', async () => {
  for (const text of ['%', '_', '\\', "'", '|', '\0', "'; select 1 --"])
    expect(await found(text)).toEqual([]);
  const answers = fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 12 }), async (text) => {
    expect((await pro.get(`/videos?q=${encodeURIComponent(text)}`)).status).toBe(200);
  });
  await fc.assert(answers, { seed: 5, numRuns: 50 });
});

test('every run of words in a line finds that line', async () => {
  const words = KITCHEN[3].split(' | ')[0].split(' ');
  for (let start = 0; start < words.length - 2; start += 1) {
    const [item] = await search(words.slice(start, start + 3).join(' '));
    expect([item.id, item.hit.startMs]).toEqual(['kitchen', 15_000]);
  }
});
