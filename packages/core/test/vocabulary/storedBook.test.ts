import { expect, test } from 'vitest';
import { readSummary } from '../../src/vocabulary/storedBook';
import { MAX_EXAMPLES, MAX_NOTE_LENGTH, MAX_SENTENCE_LENGTH } from '../../src/vocabulary/limits';
import { manyDrafts, Phone } from './phone';

const acceptAll = async () => ({ changes: [], cursor: 'synced', hasMore: false, historyLost: false });

async function syncedPhoneWith(count: number) {
  const phone = await Phone.open('learner', acceptAll);
  phone.actions.add(manyDrafts(count), 'import');
  await phone.sync();
  return phone;
}

test('V13: 8,000 entries load from a store that refuses values over 2 MB', async () => {
  const phone = await syncedPhoneWith(8000);
  const before = phone.book.live();
  await phone.restart();
  expect(phone.storage.bytesWritten).toBeGreaterThan(2 * 1024 * 1024);
  expect(JSON.stringify(phone.book.live())).toBe(JSON.stringify(before));
  expect(await readSummary(phone.storage)).toMatchObject({ live: 8000 });
});

function growToTheLimits(phone: Phone) {
  const examples = Array.from({ length: MAX_EXAMPLES }, (_, index) => ({
    en: `${index} `.padEnd(MAX_SENTENCE_LENGTH, 'long '),
    zh: '长'.repeat(MAX_SENTENCE_LENGTH),
    form: '',
  }));
  for (const { id, word } of phone.book.live()) {
    phone.add(word, { examples });
    phone.actions.edit(id, { note: '记'.repeat(MAX_NOTE_LENGTH) });
  }
}

const contentsOf = (phone: Phone) => JSON.stringify(phone.words().map((word) => phone.entry(word)));

test('V13: a book of the longest entries there can be loads too, with its queue', async () => {
  const phone = await syncedPhoneWith(40);
  growToTheLimits(phone);
  const before = contentsOf(phone);
  await phone.restart();
  expect(contentsOf(phone)).toBe(before);
  expect(phone.book.unsyncedCount).toBe(40);
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a stop after %i writes of a page being split loses no word',
  async (writes) => {
    const phone = await syncedPhoneWith(40);
    growToTheLimits(phone);
    phone.storage.writesLeft = writes;
    await expect(phone.save()).rejects.toThrow('The disk is full');
    phone.storage.writesLeft = Infinity;
    await phone.launch();
    expect(phone.words()).toHaveLength(40);

    growToTheLimits(phone);
    const before = contentsOf(phone);
    await phone.restart();
    expect(contentsOf(phone)).toBe(before);
  },
);

test('V13: a read error fails the opening, and the next try finds every word', async () => {
  const phone = await syncedPhoneWith(50);
  phone.storage.canRead = false;
  await expect(phone.launch()).rejects.toThrow('Cannot read');
  phone.storage.canRead = true;
  await phone.launch();
  expect(phone.words()).toHaveLength(50);
});

test('one answer writes as little in a book of 10,000 as in one of 100', async () => {
  const written = [];
  for (const size of [100, 10_000]) {
    const phone = await syncedPhoneWith(size);
    phone.storage.bytesWritten = 0;
    phone.learn('word7', 1);
    await phone.save();
    written.push(phone.storage.bytesWritten);
  }
  expect(written[1]).toBeLessThan(written[0] + 100);
});

test('the queue of unsynced edits survives a restart', async () => {
  const phone = await syncedPhoneWith(100);
  phone.actions.remove(phone.entry('word70').id, 'deleted');
  await phone.restart();
  expect(phone.book.unsynced()).toMatchObject([{ word: 'word70', deleted: true }]);
  expect(phone.book.cursor).toBe('synced');
});

test('a failed write is reported, and the next save writes it', async () => {
  const phone = await syncedPhoneWith(100);
  phone.storage.writesLeft = 0;
  phone.actions.edit(phone.entry('word1').id, { note: 'kept' });
  await expect(phone.save()).rejects.toThrow('The disk is full');
  phone.storage.writesLeft = Infinity;
  await phone.restart();
  expect(phone.entry('word1').note).toBe('kept');
});

test('a damaged page is reported and left in place, and the book is fetched again', async () => {
  const phone = await syncedPhoneWith(100);
  phone.storage.values.set('v1/page/3', '{"entries":[{"id"');
  await phone.launch();
  expect(phone.stored.isDamaged).toBe(true);
  expect(phone.book.cursor).toBeUndefined();
  phone.add('calm');
  await phone.restart();
  expect(phone.words()).toHaveLength(97);
  expect(phone.storage.values.get('v1/page/3')).toBe('{"entries":[{"id"');
});
