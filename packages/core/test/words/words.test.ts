import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tokenize } from '../../src/text/tokens';
import { chooseCaptures } from '../../src/words/capture';
import { splitAtForm } from '../../src/words/sentence';
import { readTap } from '../../src/words/tapped';
import { SETTINGS } from '../review/arbitraries';
import { Phone } from '../vocabulary/phone';

const listed = (headword: string, band = 0) => ({ headword, gloss: '释义', senses: [], band });

function lineOf(textEn: string, phraseAt: number[] = []) {
  const tokens = tokenize(textEn).map(({ text, start }, index) => ({
    text,
    start,
    lemma: text.toLowerCase(),
    phrase: phraseAt.includes(index) ? 'give up' : undefined,
  }));
  return { videoId: 'talk', startMs: 1000, endMs: 3000, textEn, tokens };
}

test.each([
  ['Art is a part of art.', 'art', '[Art] is a part of [art].'],
  ['She doesn’t mind.', "doesn't", 'She [doesn’t] mind.'],
  ['He gave it up (twice).', 'gave it up', 'He [gave it up] (twice).'],
  ['No, no, no.', 'no no', '[No, no], no.'],
  ['Nothing here.', '', 'Nothing here.'],
  ['Nothing here.', '.*', 'Nothing here.'],
])('%j with the form %j is marked %j', (sentence, form, marked) => {
  expect(
    splitAtForm(sentence, form)
      .map(({ text, isForm }) => (isForm ? `[${text}]` : text))
      .join(''),
  ).toBe(marked);
});

test('marking a form never changes the sentence', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aAb ’-.[]，') });
  fc.assert(
    fc.property(text, text, (sentence, form) => {
      expect(
        splitAtForm(sentence, form)
          .map((part) => part.text)
          .join(''),
      ).toBe(sentence);
    }),
    SETTINGS,
  );
});

test('a tap on part of a phrase offers the occurrence that was tapped, with its clip', () => {
  const line = lineOf('Give it up, or give up later.', [0, 2, 4, 5]);
  const formAt = (index: number) =>
    readTap(line, index, { 'give up': listed('give up') })?.phrase?.example.form;
  expect([0, 1, 2, 5].map(formAt)).toEqual(['Give it up', undefined, 'Give it up', 'give up']);
  expect(readTap(line, 0, {})?.word.example).toMatchObject({ contentId: 'talk', startMs: 1000, endMs: 3000 });
});

test('a word that the glossary lacks gets an empty entry, even one that every object has', () => {
  expect(readTap(lineOf('The constructor'), 1, {})?.word.entry).toMatchObject({
    headword: 'constructor',
    gloss: '',
  });
});

test("capture takes new words above the learner's level, and known, deleted or saved ones use up no place", async () => {
  const phone = await Phone.open();
  for (const word of ['known', 'deleted', 'saved']) phone.add(word);
  phone.actions.remove(phone.entry('known').id, 'known');
  phone.actions.remove(phone.entry('deleted').id, 'deleted');
  const words = ['known', 'deleted', 'saved', 'easy', 'first', 'first', 'second', 'third'].map((word) => ({
    entry: listed(word, word === 'easy' ? 1 : 2),
  }));
  const chosen = chooseCaptures(words, phone.book, { limit: 2, aboveLevel: 'cet4' });
  expect(chosen.map(({ entry }) => entry.headword)).toEqual(['saved', 'first', 'second']);
});
