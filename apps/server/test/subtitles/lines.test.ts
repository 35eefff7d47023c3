import { describe, expect, test } from 'vitest';
import { exportTrack } from '../../src/subtitles/correction';
import { importCorrection, importSubtitles } from '../../src/subtitles/import';
import { buildTrack } from '../../src/subtitles/track';
import { englishOf, file, json3, linesOf, srt } from './files';

const spoken = (text: string, stepMs = 300) =>
  json3(
    text.split(' ').length * stepMs,
    text.split(' ').map((word, index): [string, number] => [word, index * stepMs]),
  );

describe('lines', () => {
  test('fragments of a sentence are joined, and sentences are not', async () => {
    const text = srt(
      [0, 900, 'I went to see'],
      [900, 1800, 'Dr.'],
      [1800, 2700, 'Lee today.'],
      [2700, 3600, 'She was out.'],
    );
    expect(await englishOf(text)).toEqual(['I went to see Dr. Lee today.', 'She was out.']);
  });

  test('a silence or a new speaker ends a line', async () => {
    const text = srt([0, 900, 'and then we'], [6000, 6900, 'never mind'], [6900, 7500, '>> go on']);
    expect(await englishOf(text)).toEqual(['and then we', 'never mind', 'go on']);
  });

  test('unpunctuated speech is cut before a conjunction', async () => {
    const first = 'we wanted to build a small house near the river last year';
    const second = 'but the bank would not lend us any more money for the land';
    expect(await englishOf(spoken(`${first} ${second}`))).toEqual([first, second]);
  });

  test('a cue without word times is never cut, and never given any', async () => {
    const textEn = 'One sentence here. Another one there.';
    expect(await linesOf(srt([0, 4000, textEn]))).toEqual([{ startMs: 0, endMs: 4000, textEn }]);
  });
});

describe('Chinese', () => {
  test.each(['Good morning.\n早上好。', '早上好。\nGood morning.'])(
    'either language may come first',
    async (text) => {
      expect(await linesOf(srt([0, 900, text]))).toMatchObject([
        { textEn: 'Good morning.', textZh: '早上好。' },
      ]);
    },
  );

  test('both languages may share a row', async () => {
    const lines = await linesOf(
      srt([0, 900, '早上好。 Good morning to you.'], [1000, 1900, '再见。 See you later.']),
    );
    expect(lines[1]).toMatchObject({ textEn: 'See you later.', textZh: '再见。' });
  });

  test('a Chinese word quoted in English stays in the English', async () => {
    const textEn = 'We call them 饺子 at home.';
    const lines = await linesOf(
      srt([0, 900, `${textEn}\n我们在家叫它饺子。`], [1000, 1900, 'Yes.\n对。'], [2000, 2900, 'No.\n不。']),
    );
    expect(lines[0]).toMatchObject({ textEn, textZh: '我们在家叫它饺子。' });
  });

  test('a Chinese cue over two sentences joins them, and appears once', async () => {
    const lines = await linesOf(
      srt([0, 1000, 'Come in.'], [1000, 2000, 'Sit down.']),
      srt([50, 2050, '请进，请坐。']),
    );
    expect(lines).toEqual([
      { startMs: 0, endMs: 2000, textEn: 'Come in. Sit down.', textZh: '请进，请坐。' },
    ]);
  });

  test('a credit with no speech near it is dropped and reported', async () => {
    const { lines, dropped } = await importSubtitles({
      english: file(srt([9000, 9900, 'Hello.'])),
      chinese: file(srt([0, 3000, '字幕组出品'], [9000, 9900, '你好。'])),
    });
    expect(lines[0].textZh).toBe('你好。');
    expect(dropped).toEqual([{ startMs: 0, text: '字幕组出品', reason: 'no speech near it' }]);
  });

  test('a separate track replaces the Chinese of a bilingual file', async () => {
    const [line] = await linesOf(srt([0, 900, 'Hello.\n喂。']), srt([0, 900, '你好。\nHello.']));
    expect(line.textZh).toBe('你好。');
  });

  test('Traditional becomes Simplified, and Simplified is left alone', async () => {
    const lines = await linesOf(srt([0, 900, 'Listen.\n聽著，為什麼？'], [1000, 1900, 'What?\n什么著名？']));
    expect(lines.map((line) => line.textZh)).toEqual(['听着，为什么？', '什么著名？']);
  });
});

describe('word times from an automatic track', () => {
  test('corrected words take the times of the words that were misheard', async () => {
    const [line] = await linesOf(
      srt([0, 1800, 'I met Kira, at home.']),
      undefined,
      spoken('i met keira um at home'),
    );
    expect(line.times).toEqual([
      [0, 300],
      [300, 600],
      [600, 1200],
      [1200, 1500],
      [1500, 1800],
    ]);
  });

  test('a word that was not heard is given no time of its own', async () => {
    const [line] = await linesOf(
      srt([0, 1200, "We're going to win now."]),
      undefined,
      spoken("we're gonna win now"),
    );
    expect(line.times).toEqual([
      [0, 300],
      [300, 599],
      [599, 600],
      [600, 900],
      [900, 1200],
    ]);
  });

  test('a track of other speech lends nothing', async () => {
    const [line] = await linesOf(
      srt([0, 1200, 'Nothing here is alike.']),
      undefined,
      spoken('some quite different words'),
    );
    expect(line.times).toBeUndefined();
  });
});

test('an exported track comes back with its corrections, its lines and its word times', async () => {
  const drafts = await linesOf(
    spoken('Ask google.com if 3 < 5 & more. I red it twice.'),
    srt([0, 2400, '问一问。']),
  );
  const track = buildTrack('talk', drafts);
  const corrected = exportTrack(track).replace('red', 'read');
  const { lines } = await importCorrection(file(corrected), track);
  expect(lines).toEqual(drafts.map((line) => ({ ...line, textEn: line.textEn.replace('red', 'read') })));
  expect(buildTrack('talk', lines)[1].words[1]).toEqual({
    text: 'read',
    lemma: 'read',
    startMs: 2700,
    endMs: 3000,
  });
});

test('a translation that is only a name stays out of the English of a corrected track', async () => {
  const drafts = [
    { startMs: 0, endMs: 900, textEn: 'Good morning.', textZh: '早上好。' },
    { startMs: 1000, endMs: 1900, textEn: 'Listen, Anna.', textZh: 'Anna.' },
  ];
  const track = buildTrack('talk', drafts);
  expect((await importCorrection(file(exportTrack(track)), track)).lines).toEqual(drafts);
});
