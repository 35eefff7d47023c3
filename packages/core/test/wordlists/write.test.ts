import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import type { VocabEntry } from '../../src/vocabulary/entry';
import { readWordList } from '../../src/wordlists/read';
import { writeAnki, writeBackup } from '../../src/wordlists/write';
import { Phone, sentence } from '../vocabulary/phone';

const NOTE = '他说 "ok", 然后\n走了';

const draftsIn = (text: string) => readWordList(text).rows.map(({ draft }) => draft);

/** All that a learner can see of an entry: not its id, nor the stamps that sync keeps. */
function contentOf({ id, stamps, examples, ...rest }: VocabEntry) {
  return { ...rest, examples: examples.map(({ addedAt, ...example }) => example) };
}

async function phoneWithNotes() {
  const phone = await Phone.open();
  const clip = { contentId: 'talk', contentType: 'video', startMs: 1200, endMs: 3400 } as const;
  const examples = [{ en: 'Keep calm & <carry> on.', zh: '保持冷静。', form: 'calm', ...clip }];
  phone.add('calm', {
    note: NOTE,
    phonetic: 'kɑːm',
    tags: ['cet4', 'gk'],
    forms: ['calmer'],
    examples,
    source: 'video',
  });
  phone.add('calm', sentence('A calmer sea.', 'calmer'));
  phone.add('sum', { note: '=1+1' });
  phone.learn('calm', 3);
  return phone;
}

test('V10: a backup imported twice into an empty account restores every entry once', async () => {
  const source = await phoneWithNotes();
  const target = await Phone.open('someone else');
  const drafts = draftsIn(writeBackup(source.book.live()));
  target.actions.add(drafts, 'import');
  expect(target.actions.add(drafts, 'import').added).toEqual([]);
  expect(target.book.live().map(contentOf)).toEqual(source.book.live().map(contentOf));
});

test('V10: no cell of either export starts like a formula', async () => {
  const phone = await phoneWithNotes();
  phone.add('-ish', { gloss: '@SUM(A1)', note: ' +1' });
  const cells = [writeBackup, writeAnki].flatMap((write) =>
    Papa.parse<string[]>(write(phone.book.live())).data.flat(),
  );
  expect(cells).toContain("'=1+1");
  expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
});

test('any note and gloss come back from a backup unchanged', async () => {
  const entry = (await phoneWithNotes()).entry('calm');
  const text = fc.string({ unit: fc.constantFrom(...'ab 中"\',;|\t\n=+-@#<>\\', '😀', '\nsep=;\n') });
  const property = fc.property(text, text, (note, gloss) => {
    expect(draftsIn(writeBackup([{ ...entry, note, gloss }]))).toMatchObject([{ note, gloss }]);
  });
  fc.assert(property, { seed: 10, numRuns: 1000 });
});

test('our Anki cards are read back into their parts', async () => {
  expect(draftsIn(writeAnki((await phoneWithNotes()).book.live()))).toMatchObject([
    {
      word: 'calm',
      phonetic: 'kɑːm',
      gloss: 'calm 的释义',
      note: NOTE,
      examples: [{ en: 'Keep calm & <carry> on.' }],
    },
    { word: 'sum', note: '=1+1' },
  ]);
});
