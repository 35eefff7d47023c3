import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readWordList } from '../../src/wordlists/read';
import { MAX_WORD_LIST_ROWS, WordListError } from '../../src/wordlists/wordList';

const pairsIn = (text: string) => readWordList(text).rows.map(({ draft }) => [draft.word, draft.gloss]);

const PAIRS = [
  ['calm', '平静'],
  ['give up', '放弃'],
];

const SAMPLES = {
  'a CSV with a header': 'word,meaning\ncalm,平静\ngive up,放弃\n',
  'a CSV with none': 'calm,平静\r\ngive up,放弃',
  'semicolons, a title and empty rows': 'My words;\n;\n单词;释义\ncalm;平静\n;\n\ngive up;放弃\n',
  'Excel’s separator line': 'sep=;\nWord;Meaning\ncalm;平静\ngive up;放弃\n',
  'numbered rows with the Chinese first': '1\t平静\tcalm\n2\t放弃\tgive up\n',
  'full-width commas': 'calm，平静\ngive up，放弃\n',
  'a typed list': '1. calm 平静\n\n2、give up：放弃\n',
  'Anki’s own export':
    '#separator:tab\n#html:true\n#guid column:1\n#deck column:2\n#tags column:5\nabc\tDefault\t<b>calm</b>[sound:c.mp3]\t<div>平静</div>\tcet4\n# a comment\nxyz\tDefault\tgive&nbsp;up\t放弃\t\n',
  'Anki text under a title':
    'My words\n\n#separator:tab\n#html:true\n#deck column:1\nDefault\tcalm\t平静\nDefault\tgive up\t放弃\n',
  'Anki text saved again by a spreadsheet, under a title':
    '我的单词;\n;\n#separator:Tab;\ncalm;平静\ngive up;放弃\n',
  'a word typed above Anki’s settings': 'calm\t平静\n#separator:tab\ngive up\t放弃\n',
  'Anki text saved again by a spreadsheet': '"#separator:Tab";\n#html:true;\n"calm";"平静"\ngive up;放弃\n',
  'a backup with spaces in its dates':
    'word,gloss,stage,dueAt\ncalm,平静,1,2027-03-17 07:00:00+0800\ngive up,放弃,,',
  'an Eudic CSV': '\ufeff#,单词,音标,解释,笔记\n1,calm,"英:/kɑːm/ 美:/kɑm/",平静<br>,\n2,give up,,放弃,\n',
  'a Youdao XML':
    '<wordbook><item><word>calm</word><trans><![CDATA[平静]]></trans><progress>-1</progress></item>\n<item> <word>give up</word><trans>放弃</trans><tags>x</tags></item></wordbook>',
};

test.each(Object.entries(SAMPLES))('%s gives the words and their meanings', (_name, text) => {
  expect(pairsIn(text)).toEqual(PAIRS);
});

test('a plain list keeps phrases whole, and words that could be headings', () => {
  const words = ['front', 'well, actually', 'note', 'U.S.', 'check-in'];
  expect(pairsIn(words.join('\n')).map(([word]) => word)).toEqual(words);
  expect(pairsIn('word,单词\nterm,术语')).toHaveLength(2);
  expect(pairsIn('apple, pear, plum').map(([word]) => word)).toEqual(['apple', 'pear', 'plum']);
});

test('a textbook line is split into word, phonetic and meaning', () => {
  expect(readWordList('abandon [əˈbændən] vt. 放弃; 抛弃\nable adj. 能干的').rows).toMatchObject([
    { line: 1, draft: { word: 'abandon', phonetic: 'əˈbændən', gloss: 'vt. 放弃; 抛弃' } },
    { line: 2, draft: { word: 'able', gloss: 'adj. 能干的' } },
  ]);
});

test('Eudic’s header is no comment, and its notes and phonetics are kept', () => {
  expect(
    readWordList('\ufeff#,单词,音标,解释,笔记\n1,calm,/kɑːm/,"adj. 平静<br>v. 使平静",a < b\n'),
  ).toMatchObject({
    format: 'eudic',
    rows: [{ line: 2, draft: { phonetic: 'kɑːm', gloss: 'adj. 平静\nv. 使平静', note: 'a < b' } }],
  });
});

test.each(['word,meaning,note\n', ''])(
  'V9: 5,000 rows keep the tabs and quotes in their notes, under %j',
  (header) => {
    const lines = Array.from({ length: 5000 }, (_, index) => `word${index},释义,"say\t""${index}""\tagain"`);
    const { rows } = readWordList(header + lines.join('\n'));
    expect(rows).toHaveLength(5000);
    expect(rows.every(({ draft }, index) => draft.note === `say\t"${index}"\tagain`)).toBe(true);
  },
);

test.each(['', '\nlast,最后,"fine"'])('V9: an unclosed quote names its line, when followed by %j', (rest) => {
  const text = `word,meaning,note\ncalm,平静,"two\nlines"\n\nbrisk,轻快,"never closed\nvivid,生动,${rest}`;
  expect(() => readWordList(text)).toThrow(/^Line 5: a quotation mark/);
});

test('V11: a byte-order mark does not hide Anki’s settings', () => {
  expect(pairsIn('\ufeff#separator:Tab\ncalm\t平静')).toEqual([['calm', '平静']]);
});

test.each([
  [' \n\n', 'holds no words'],
  ['word,meaning\n', 'holds no words'],
  ['PK\x03\x04\0\0', 'not a text file'],
  ['<wordbook><item><word>calm</word>', 'cut off'],
  ['word,gloss,stage,dueAt\ncalm,平静,9,', 'Line 2: "9" is not a valid stage'],
  ['word,gloss,stage,dueAt\ncalm,平静,2,1/2/27', 'Line 2: "1/2/27" is not a valid dueAt'],
])('%j is refused: %s', (text, message) => {
  expect(() => readWordList(text)).toThrow(message);
});

test.each(['calm\n', 'calm,平静\n'])('too many rows of %j are refused', (row) => {
  expect(() => readWordList(row.repeat(MAX_WORD_LIST_ROWS + 1))).toThrow('more than 50000 rows');
});

test('a mangled file gives rows or a one-line refusal, never a crash', () => {
  const scrap = fc.oneof(
    fc.constantFrom(...'",;\t\n#<>|[/', '<item>', '#columns:', 'stage,dueAt,'),
    fc.string(),
  );
  const splices = fc.array(fc.tuple(fc.nat(300), fc.nat(6), scrap), { maxLength: 6 });
  const property = fc.property(fc.constantFrom(...Object.values(SAMPLES)), splices, (sample, edits) => {
    const text = edits.reduce((mangled, [place, cut, inserted]) => {
      const at = place % (mangled.length + 1);
      return mangled.slice(0, at) + inserted + mangled.slice(at + cut);
    }, sample);
    let lines: number[] = [];
    try {
      lines = readWordList(text).rows.map(({ line }) => line);
    } catch (error) {
      expect(error).toBeInstanceOf(WordListError);
      expect((error as Error).message).not.toContain('\n');
    }
    expect(lines.every((line) => line >= 1 && line <= text.split(/\r\n?|\n/).length)).toBe(true);
  });
  fc.assert(property, { seed: 6, numRuns: Number(process.env.FUZZ_RUNS ?? 2000) });
});
