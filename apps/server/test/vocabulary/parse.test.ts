import { draftFromDictionary } from '@english-podcast/core/vocabulary/draft';
import { reportImport } from '@english-podcast/core/wordlists/report';
import { writeBackup } from '@english-podcast/core/wordlists/write';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Phone } from '../../../../packages/core/test/vocabulary/phone';
import { startTestServer } from '../support/server';

let server, learner;
beforeAll(async () => {
  server = await startTestServer();
  learner = await server.signIn();
});
afterAll(() => server.stop());

function parse(content: string | Buffer) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'words.txt');
  return learner.post('/vocab/parse', form);
}

async function importInto(phone: Phone, content: string | Buffer) {
  const { body: list } = await parse(content);
  const drafts = list.rows.map(({ draft }) => draft);
  return reportImport(list, phone.actions.add(drafts, 'import').outcomes);
}

test('V1: forms of a word share one entry, and words that only look inflected keep their own', async () => {
  const phone = await Phone.open();
  const { body } = await learner.post('/dictionary/lookup', {
    words: ['chose', 'Choosing', 'news', 'does', 'number'],
  });
  for (const { word, entry } of body.items) {
    const example = { en: `A line with ${word}.`, zh: '', form: word };
    phone.actions.add([draftFromDictionary({ entry, example }, 'video')], 'hand');
  }
  expect(phone.words()).toEqual(['choose', 'do', 'news', 'number']);
  expect(phone.entry('choose').examples).toHaveLength(2);
});

test('V2: importing "borrowed" leaves "borrow" at its stage and due date', async () => {
  const phone = await Phone.open();
  phone.add('borrow');
  phone.learn('borrow', 5);
  const { dueAt } = phone.entry('borrow');
  expect(await importInto(phone, 'borrowed')).toMatchObject({ added: [], merged: 1 });
  expect(phone.book.live()).toMatchObject([{ word: 'borrow', stage: 5, dueAt }]);
});

test('the dictionary fills in what the file leaves out, and every other row is accounted for', async () => {
  const phone = await Phone.open();
  const report = await importInto(
    phone,
    'persisted\ncalm 我的释义\nqzxqzx\n第一单元\nqzxqzy 自造词\npersist',
  );
  expect(phone.entry('persist')).toMatchObject({ gloss: expect.stringContaining('坚持'), source: 'import' });
  expect(phone.entry('calm')).toMatchObject({ gloss: '我的释义', forms: expect.arrayContaining(['calmed']) });
  expect([report.added.length, report.merged, report.skippedCount]).toEqual([3, 1, 2]);
  expect(Object.fromEntries(report.skipped)).toEqual({
    noMeaning: [{ line: 3, text: 'qzxqzx' }],
    notAWord: [{ line: 4, text: '第一单元' }],
  });
});

test('a backup’s words are taken as they stand', async () => {
  const [source, target] = [await Phone.open(), await Phone.open()];
  source.add('saw', { gloss: '锯子', stage: 4 });
  await importInto(target, writeBackup(source.book.live()));
  expect(target.book.live()).toMatchObject([
    { word: 'saw', gloss: '锯子', stage: 4, dueAt: source.entry('saw').dueAt },
  ]);
});

test.each(['gbk', 'utf16', 'utf8'])('a table saved as %s gives the same Chinese', async (encoding) => {
  const table = '单词,释义\r\ncalm,平静的，镇定的\r\npersist,坚持；持续\r\nborrow,借用\r\nvivid,生动的\r\n';
  const { body } = await parse(iconv.encode(table, encoding));
  expect(body.rows.map(({ draft }) => draft.gloss)).toEqual([
    '平静的，镇定的',
    '坚持；持续',
    '借用',
    '生动的',
  ]);
});

test.each(['calm,平静', 'calm,平静\r\nvivid,生动', 'café,咖啡馆'])(
  '%j is never imported garbled',
  async (table) => {
    const gloss = table.split(/[,\r]/)[1];
    expect((await parse(table)).body.rows[0].draft.gloss).toBe(gloss);
    const { body } = await parse(iconv.encode(table, 'gbk'));
    expect([gloss, 'badEncoding']).toContain(body.error?.code ?? body.rows[0].draft.gloss);
  },
);

test('a file that cannot be read is refused with its cause', async () => {
  expect(await parse('word,note\ncalm,"open')).toMatchObject({
    status: 422,
    body: { error: { code: 'badQuote', message: expect.stringMatching(/^Line 2: /) } },
  });
  expect((await parse(Buffer.from('PK\x03\x04\x14\0\0\0\x08\0xl/workbook.xml'))).body.error.code).toBe(
    'notText',
  );
  expect((await parse('')).body.error.code).toBe('empty');
  expect((await parse(Buffer.alloc(41 * 1024 * 1024, 'a'))).status).toBe(413);
  expect((await learner.post('/vocab/parse', {})).body.error.code).toBe('invalid_request');
});
