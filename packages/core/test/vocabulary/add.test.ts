import { expect, test } from 'vitest';
import { draftFromDictionary } from '../../src/vocabulary/draft';
import { MAX_NOTE_LENGTH } from '../../src/vocabulary/limits';
import { toRecord } from '../../src/vocabulary/record';
import { vocabRecordSchema } from '../../src/wire/vocabulary';
import { draftOf, manyDrafts, Phone, sentence } from './phone';

async function freePhoneWith(count: number) {
  const phone = await Phone.open();
  phone.actions.add(manyDrafts(count), 'hand');
  phone.isPro = false;
  return phone;
}

test('a word has the same id on any phone of one user, whatever its case or apostrophe', async () => {
  const idOf = async (user: string, word: string) => (await Phone.open(user)).add(word).added[0].id;
  expect(await idOf('one', 'O’Clock ')).toBe(await idOf('one', "o'clock"));
  expect(await idOf('one', 'calm')).not.toBe(await idOf('two', 'calm'));
});

test('saving a word again adds its example once, and keeps the stage, gloss and note', async () => {
  const phone = await Phone.open();
  phone.add('borrow', { ...sentence('May I borrow it?'), note: 'mine' });
  phone.learn('borrow', 3);
  const { dueAt, gloss } = phone.entry('borrow');
  const again = { ...sentence('She borrowed a pen.'), gloss: '借过', note: 'other' };
  expect(phone.add('borrow', again).outcomes[0].status).toBe('merged');
  phone.add('borrow', again, 'automatic');
  expect(phone.entry('borrow')).toMatchObject({ stage: 3, dueAt, gloss, note: 'mine' });
  expect(phone.entry('borrow').examples).toHaveLength(2);
});

test.each(['hand', 'automatic', 'import'] as const)(
  'the free cap stops a 21st word added by %s',
  async (mode) => {
    const phone = await freePhoneWith(19);
    const { outcomes, capped } = phone.actions.add(
      ['calm', 'brisk', 'word3', 'calm'].map((word) => draftOf(word)),
      mode,
    );
    expect(outcomes.map(({ status }) => status)).toEqual(['added', 'capped', 'merged', 'merged']);
    expect(capped).toBe(1);
    expect(phone.book.size).toBe(20);
  },
);

test('deleting frees a place, and undo cannot then make a 21st word', async () => {
  const phone = await freePhoneWith(20);
  const removal = phone.actions.remove(phone.entry('word0').id, 'deleted');
  expect(phone.add('calm').added).toHaveLength(1);
  expect(removal.undo()).toBe(false);
  expect(phone.words()).toHaveLength(20);
});

test('a lapsed Pro learner keeps and reviews every word, and can undo a deletion', async () => {
  const phone = await freePhoneWith(30);
  phone.learn('word29', 2);
  expect(phone.actions.remove(phone.entry('word29').id, 'deleted').undo()).toBe(true);
  expect(phone.entry('word29')).toMatchObject({ deleted: false, stage: 2 });
  expect(phone.add('calm').capped).toBe(1);
});

test.each(['deleted', 'known'] as const)(
  'a %s word comes back only by hand, at stage 0 with its note',
  async (as) => {
    const phone = await Phone.open();
    phone.add('thrive', { note: 'mine' });
    phone.learn('thrive', 3);
    phone.actions.remove(phone.entry('thrive').id, as);
    for (const mode of ['automatic', 'import'] as const) {
      expect(phone.add('thrive', {}, mode).outcomes).toEqual([
        { status: 'skipped', word: 'thrive', reason: as },
      ]);
    }
    phone.add('thrive');
    expect(phone.entry('thrive')).toMatchObject({ deleted: false, known: false, stage: 0, note: 'mine' });
  },
);

test('undoing an add removes only the words that it brought', async () => {
  const phone = await Phone.open();
  phone.add('calm');
  phone.actions.add([draftOf('calm'), draftOf('brisk')], 'automatic').undo();
  expect(phone.words()).toEqual(['calm']);
});

test('a word marked as known takes no place in a full free book, and is never added unasked', async () => {
  const phone = await freePhoneWith(20);
  const marking = phone.actions.markKnown(draftOf('calm'));
  expect(phone.words()).toHaveLength(20);
  expect(phone.add('calm', {}, 'automatic').outcomes).toMatchObject([{ reason: 'known' }]);
  marking.undo();
  expect(phone.entry('calm')).toMatchObject({ known: false, deleted: true });
});

test('a preview saves nothing', async () => {
  const phone = await Phone.open();
  expect(phone.actions.preview([draftOf('calm')], 'import')[0].status).toBe('added');
  expect(phone.book.size).toBe(0);
});

test.each(['', '   ', '3.5%', '坚持', 'calm 平静', '[Music]', 'a\0b', 'x'.repeat(201)])(
  '%j is not saved as a word',
  async (word) => {
    expect((await Phone.open()).add(word).outcomes).toMatchObject([
      { status: 'skipped', reason: 'notAWord' },
    ]);
  },
);

test.each(['COVID-19', 'café', 'be about to …', '3D', "one's own"])('%j can be saved', async (word) => {
  expect((await Phone.open()).add(word).added).toHaveLength(1);
});

test('overlong text is cut to what the server takes, so that no entry can block the queue', async () => {
  const phone = await Phone.open();
  const long = '长'.repeat(MAX_NOTE_LENGTH + 1);
  phone.add('calm', {
    gloss: long,
    note: long,
    phonetic: long,
    examples: [{ en: long, zh: long, form: long }],
  });
  for (let round = 0; round < 250; round += 1) {
    phone.add('calm', {
      examples: [{ en: `Sentence ${round}`, zh: '', form: '', startMs: -0.5, endMs: 1200.4 }],
    });
    phone.actions.answer(phone.entry('calm').id, { correct: true });
  }
  expect(vocabRecordSchema.safeParse(toRecord(phone.entry('calm'))).error).toBeUndefined();
});

test('the sense that a sentence uses leads the saved gloss', () => {
  const senses = [
    { pos: 'n.', zh: '书' },
    { pos: 'v.', zh: '预订' },
  ];
  const entry = {
    headword: 'book',
    phonetic: 'bʊk',
    gloss: 'n. 书 / v. 预订',
    senses,
    tags: [],
    forms: [],
    band: 0,
  };
  expect(draftFromDictionary({ entry, sense: 1 }, 'video').gloss).toBe('v. 预订 / n. 书');
  expect(draftFromDictionary({ entry }, 'video').gloss).toBe(entry.gloss);
});
