import { expect, test } from 'vitest';
import { annotate } from '../../src/dictionary/annotate';
import { entryOf, lookUp } from '../../src/dictionary/lookUp';
import { pickKeyWords } from '../../src/level/keyWords';

const tokenOf = (line: string, text: string, zh?: string) =>
  annotate(line, zh).find((token) => token.text === text);

function keyWordsOf(...texts: string[]) {
  const lines = texts.map((textEn) => ({ textEn, tokens: annotate(textEn) }));
  return pickKeyWords(lines, { contentId: 'talk', contentType: 'video' }, 10);
}

test.each([
  ['Most people agree.', 'people', 'person'],
  ['They are a people without a state.', 'people', 'people'],
  ['Are you willing to try?', 'willing', 'willing'],
  ['I think that means no.', 'means', 'mean'],
  ['It is a means of escape.', 'means', 'means'],
  ['The writing is on the wall.', 'writing', 'writing'],
  ['She is writing a book.', 'writing', 'write'],
  ['It was a fleeting moment.', 'fleeting', 'fleeting'],
  ['Come sooner.', 'sooner', 'soon'],
  ['Most LLMs can do it.', 'LLMs', 'llm'],
])('in %j, %j has the lemma %j', (line, text, lemma) => {
  expect(tokenOf(line, text).lemma).toBe(lemma);
});

test.each([
  ['Most people agree.', 'people', '人'],
  ['The battery lost some capacity.', 'capacity', '容量'],
  ['We met by chance.', 'chance', '偶然'],
  ['Give me a chance.', 'chance', '机会'],
  ['The rocket is now in space.', 'space', '太空'],
  ['We need more space.', 'space', '空间'],
  ['Voting is a human right.', 'right', '权利'],
  ['It takes about ten minutes.', 'about', '大约'],
  ['The animation is smooth.', 'animation', '动画'],
  ['They were seated nearby.', 'seated', '就座'],
  ['I am happy with it.', 'happy', '满意'],
  ['They are lying in the sun.', 'lying', '躺'],
  ['The answer lies in the soil.', 'lies', '在于'],
  ['Be pragmatic.', 'pragmatic', '务实'],
  ['I lost my glasses.', 'glasses', '眼镜'],
  ['We had two glasses of wine.', 'glasses', '玻璃杯'],
])('in %j, %j is shown as %j', (line, text, meaning) => {
  const { lemma, sense = 0 } = tokenOf(line, text);
  expect(entryOf(lemma).senses[sense].zh).toContain(meaning);
});

test('the line’s Chinese outweighs a word of the same topic', () => {
  const { sense = 0 } = tokenOf('A mouse ran over my keyboard.', 'mouse', '一只老鼠跑过我的键盘。');
  expect(entryOf('mouse').senses[sense].zh).toBe('老鼠');
});

test.each([
  ['Look up the word.', 'look up', '查阅'],
  ['I work out at the gym.', 'work out', '锻炼'],
  ['The car broke down.', 'break down', '故障'],
  ['It is kind of strange.', 'kind of', '有点'],
  ['We are going to win.', 'going to', '将要'],
  ['You are supposed to wait.', 'supposed to', '应该'],
  ['She lives in the United States.', 'united states', '美国'],
  ['We won thanks to you.', 'thanks to', '多亏'],
])('%j offers %j as %j', (line, phrase, meaning) => {
  const { phraseSense = 0 } = annotate(line).find((token) => token.phrase === phrase);
  expect(entryOf(phrase).senses[phraseSense].zh).toContain(meaning);
});

test.each([
  'Look up at the sky.',
  'It came out of the soil.',
  'We are going to the station.',
  'What kind of tree is it?',
  'It is made out of stone.',
  'Give a shout out.',
  'We get over 14 million visits.',
])('%j is literal and offers no phrase', (line) => {
  expect(annotate(line).filter(({ phrase }) => phrase)).toEqual([]);
});

test('a form that only a verb takes keeps a verb’s sense against the translation', () => {
  const { sense = 0 } = tokenOf('The code was scratched.', 'scratched', '码上有划痕。');
  expect(entryOf('scratch').senses[sense].pos).toBe('v.');
});

test('rare initials get no guessed meaning, and well-known ones keep theirs', () => {
  expect(lookUp('CSU')).toBeUndefined();
  expect(lookUp('GDP').gloss).toContain('国内生产总值');
  expect(lookUp('FBI').gloss).toContain('联邦调查局');
});

test('key words leave out days, brands, a child’s words and plain adverbs', () => {
  const keyWords = keyWordsOf('On Monday my iPhone slowly and invisibly vanished into the tea.');
  expect(keyWords.map(({ entry }) => entry.headword)).toEqual(['vanish']);
});

test('a key word takes the sense that the episode uses most', () => {
  const [{ entry, sense = 0 }] = keyWordsOf(
    'We do not have the capacity to help all of them.',
    'battery capacity',
    'storage capacity',
  ).filter((word) => word.entry.headword === 'capacity');
  expect(entry.senses[sense].zh).toContain('容量');
});
