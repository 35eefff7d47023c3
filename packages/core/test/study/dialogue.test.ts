import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeReply, playDialogue } from '../../src/lessons/dialogue';
import { keyWordOf } from '../../src/lessons/keyWords';
import { formIn, wordsUsed } from '../../src/lessons/usage';
import { lessons } from './lessons';

const taughtWords = lessons.flatMap(({ words }) => words);

test.each([
  ['I TWISTED my ankle!', 'twist', ['twisted'], 'TWISTED'],
  ['Two sort codes?', 'sort code', ['sort codes'], 'sort codes'],
  ['Can I get a to go box', 'to-go box', [], 'to go box'],
  ['Is it over-the-counter?', 'over the counter', [], 'over-the-counter'],
  ['My flatmate’s away.', 'flatmate', [], 'flatmate’s'],
  ['I topped my card up.', 'top up', ['topped up'], 'topped my card up'],
  ['Go to A&E now', 'A&E', [], 'A&E'],
  ['The supermarket is superb.', 'super', [], undefined],
  ['Sort out the code.', 'sort code', [], undefined],
])('in "%s", "%s" is found only as a whole word, in any form', (sentence, word, forms, expected) => {
  expect(formIn(sentence, { word, forms })).toBe(expected);
});

test('a target word is ticked whatever surrounds it, and a later reply never unticks it', () => {
  const filler = fc.constantFrom('', 'Well,', '我要', '“', '...', 'Yes! 25', '?');
  fc.assert(
    fc.property(
      fc.constantFrom(...taughtWords),
      filler,
      filler,
      fc.string(),
      (taught, before, after, later) => {
        expect(wordsUsed([`${before} ${taught.word.toUpperCase()} ${after}`, later], [taught])).toEqual([
          taught,
        ]);
      },
    ),
    { seed: 5 },
  );
});

test('a typed reply is judged without regard to case or punctuation', () => {
  const turn = { options: ["I'd like tea."], distractors: ['An avocado, please.'] };
  const replies = ['i’d like TEA', 'an avocado please', 'Coffee for me', '我要茶', '  ', '123'];
  expect(replies.map((reply) => judgeReply(turn, reply))).toEqual([
    'scripted',
    'misfit',
    'own',
    'notEnglish',
    'notEnglish',
    'notEnglish',
  ]);
});

test('a dialogue waits at each of its user turns, and ends after the last', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...lessons),
      fc.array(fc.string(), { maxLength: 8 }),
      ({ dialogueScript }, replies) => {
        const userTurns = dialogueScript.filter(({ speaker }) => speaker === 'user');
        const { messages, waiting } = playDialogue(dialogueScript, replies);
        expect(waiting).toBe(userTurns[replies.length]);
        expect(messages).toHaveLength(waiting ? dialogueScript.indexOf(waiting) : dialogueScript.length);
      },
    ),
    { seed: 5 },
  );
});

test("a lesson's word keeps its own spelling and meaning over the dictionary's", () => {
  const entry = {
    headword: 'cheer',
    phonetic: 'tʃɪr',
    gloss: 'n. 欢呼',
    senses: [],
    tags: [],
    forms: [],
    band: 2,
  };
  const taught = {
    word: 'cheers',
    gloss: '谢啦',
    exampleEn: 'Cheers, mate.',
    exampleZh: '谢啦。',
    forms: [],
    entry,
  };
  expect(keyWordOf('uk-ordering', taught)).toMatchObject({
    entry: { headword: 'cheers', gloss: '谢啦', phonetic: '' },
    example: { form: 'Cheers', contentId: 'uk-ordering', contentType: 'lesson' },
  });
});
