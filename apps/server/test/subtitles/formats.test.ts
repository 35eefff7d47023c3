import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { importSubtitles } from '../../src/subtitles/import';
import { MAX_SUBTITLE_BYTES } from '../../src/subtitles/limits';
import { englishOf, file, json3, linesOf, srt } from './files';

const ass = (...events: string[]) =>
  ['[Script Info]', '[Events]', 'Format: Layer, Start, End, Style, Name, Effect, Text', ...events].join('\n');

test.each([
  ['a no-break space in a tag', 'WEBVTT\n\n00:01.000 --> 00:02.000\n<v\u00A0Ann>We kept walking.'],
  ["a terminal's colour codes", srt([0, 900, '\x1B[32mWe kept walking.\x1B[0m'])],
  ["Python's NaN", '{"segments": [{"start": 0, "end": 1, "text": "We kept walking.", "avg_logprob": NaN}]}'],
])('a file with %s gives clean text', async (_fault, text) => {
  expect(await englishOf(text)).toEqual(['We kept walking.']);
});

describe('SRT and WebVTT', () => {
  test('S1: a number straight after the text belongs to the next cue', async () => {
    const text =
      '1\n00:00:01,000 --> 00:00:02,000\nwe kept\nwalking home\n2\n00:00:09,000 --> 00:00:10,000\nIt rained.';
    expect(await englishOf(text)).toEqual(['we kept walking home', 'It rained.']);
  });

  test('S2: cues come in time order, whatever their numbers', async () => {
    const text =
      '7\n00:00:05,000 --> 00:00:06,000\nSecond.\n\n9\n00:00:01,000 --> 00:00:02,000\nFirst.\n\n' +
      '40\n00:00:08,000 --> 00:00:09,000\nThird.\n';
    expect(await englishOf(text)).toEqual(['First.', 'Second.', 'Third.']);
  });

  test.each([
    ['<i>So</i> 3 < 5', 'So 3 < 5'],
    ['If a<b and c>d, use <div>.', 'If a<b and c>d, use <div>.'],
    ['{\\an8}<font color="#fff">Tom &amp; Jerry&#39;s</font><br>&lt;i&gt;', "Tom & Jerry's <i>"],
    ['AT&T said {so}.', 'AT&T said {so}.'],
  ])('S3: only known tags are markup in %s', async (markup, text) => {
    expect(await englishOf(srt([0, 1000, markup]))).toEqual([text]);
  });

  test('a cue that is only a number is kept', async () => {
    expect(await englishOf(srt([0, 900, 'The answer?'], [5000, 5900, '42'], [9000, 9900, 'Yes.']))).toContain(
      '42',
    );
  });

  test('notes, styles and identifiers are not speech', async () => {
    const text =
      'WEBVTT\n\nSTYLE\n::cue { color: red }\n\nintro\n00:01.000 --> 00:02.000 line:80%\nHello.\n\n' +
      'NOTE check this\nlater\n\nsecond cue\n00:03.000 --> 00:04.000\nGoodbye.\n';
    expect(await englishOf(text)).toEqual(['Hello.', 'Goodbye.']);
  });

  test.each(['0:0:1,5 --> 0:0:3', '00:00:01.500-->00:00:03.000', '00:00:01:500 -> 00:00:03:000 X1:40'])(
    'the times %s are read',
    async (times) => {
      expect(await linesOf(`1\r${times}\rHello.\r`)).toEqual([
        { startMs: 1500, endMs: 3000, textEn: 'Hello.' },
      ]);
    },
  );

  test('S5: rolling captions give each word once', async () => {
    const text = srt(
      [0, 1000, 'good morning'],
      [1000, 1010, 'good morning'],
      [1010, 2000, 'good morning\nto you all'],
    );
    expect(await englishOf(text)).toEqual(['good morning to you all']);
  });

  test('S5: words that are said twice are kept twice', async () => {
    const rolling = srt(
      [0, 500, 'no,'],
      [500, 510, 'no,'],
      [510, 990, 'no,\nno,'],
      [990, 1000, 'no,'],
      [1000, 1500, 'no,\nno'],
    );
    expect(await englishOf(rolling)).toEqual(['no, no, no']);
    expect(await englishOf(srt([0, 500, 'No!'], [500, 1000, 'No!']))).toEqual(['No!', 'No!']);
  });
});

describe('ASS', () => {
  test('overrides, drawings, comments and repeated layers are left out', async () => {
    const text = ass(
      'Comment: 0,0:00:01.00,0:00:02.00,Main,,,Not said.',
      'Dialogue: 0,0:00:01.00,0:00:02.50,Main,,,{\\i1}Well,{\\i0} hello\\Nthere.',
      'Dialogue: 1,0:00:01.00,0:00:02.50,Main,,,Well, hello\\hthere.',
      'Dialogue: 0,0:00:03.00,0:00:04.00,Main,,,{\\p1}m 0 0 l 9 9{\\p0}',
    );
    expect(await linesOf(text)).toEqual([{ startMs: 1000, endMs: 2500, textEn: 'Well, hello there.' }]);
  });

  test('signs shown over speech are reported, not mixed into the translation', async () => {
    const text = ass(
      'Dialogue: 0,0:00:01.00,0:00:02.00,EN,,,Come in.',
      'Dialogue: 0,0:00:01.00,0:00:02.00,ZH,,,请进。',
      'Dialogue: 0,0:00:01.00,0:00:02.00,Door,,,{\\pos(9,9)}办公室',
      'Dialogue: 0,0:00:03.00,0:00:04.00,EN,,,Sit down.',
      'Dialogue: 0,0:00:03.00,0:00:04.00,ZH,,,请坐。',
    );
    const { lines, dropped } = await importSubtitles({ english: file(text) });
    expect(lines.map((line) => line.textZh)).toEqual(['请进。', '请坐。']);
    expect(dropped).toEqual([{ startMs: 1000, text: '办公室', reason: 'on-screen text' }]);
  });

  test('karaoke tags are word times', async () => {
    const [line] = await linesOf(
      ass('Dialogue: 0,0:00:01.00,0:00:02.00,Main,,,{\\k20}Hel{\\k30}lo {\\k50}you'),
    );
    expect(line.times).toEqual([
      [1000, 1500],
      [1500, 2000],
    ]);
  });
});

describe('JSON', () => {
  test('a json3 word lasts until the next begins, though events overlap', async () => {
    const [line] = await linesOf(
      json3(
        3000,
        [
          ['good', 100],
          ['morning', 400],
        ],
        [['all', 900]],
      ),
    );
    expect(line.times).toEqual([
      [100, 400],
      [400, 900],
      [900, 3000],
    ]);
  });

  test('an uploaded json3 track gets no word times', async () => {
    const text = JSON.stringify({ events: [{ tStartMs: 5, dDurationMs: 900, segs: [{ utf8: 'Hello.' }] }] });
    expect(await linesOf(text)).toEqual([{ startMs: 5, endMs: 905, textEn: 'Hello.' }]);
  });

  test.each(['word', 'text'])(
    'S6: an untimed Whisper word gets the gap around it (words[].%s)',
    async (key) => {
      const words = [
        { [key]: 'costs', start: 1, end: 1.3 },
        { [key]: '$25' },
        { [key]: 'today', start: 1.9, end: 2.2 },
      ];
      const [line] = await linesOf(JSON.stringify({ segments: [{ start: 1, end: 2.2, text: '', words }] }));
      expect(line.textEn).toBe('costs $25 today');
      expect(line.times).toEqual([
        [1000, 1300],
        [1300, 1900],
        [1900, 2200],
      ]);
    },
  );

  test("the words of OpenAI's API take their punctuation from the segments", async () => {
    const words = [
      { word: 'Hi', start: 0, end: 0.4 },
      { word: 'there', start: 0.5, end: 1 },
    ];
    const lines = await linesOf(
      JSON.stringify({ words, segments: [{ start: 0, end: 1, text: ' Hi, there.' }] }),
    );
    expect(lines).toEqual([
      {
        startMs: 0,
        endMs: 1000,
        textEn: 'Hi, there.',
        times: [
          [0, 400],
          [500, 1000],
        ],
      },
    ]);
  });
});

describe('encodings', () => {
  const english = srt(
    [0, 2000, 'We walked home together in the evening.'],
    [3000, 5000, 'It was a good day.'],
  );
  const chinese = srt(
    [0, 2000, '我们在傍晚的时候一起走回了家。'],
    [3000, 5000, '这是很美好的一天，大家都很高兴。'],
  );

  test.each(['gbk', 'utf16le', 'utf16be'])(
    'S4: Chinese saved as %s reads as from UTF-8',
    async (encoding) => {
      const lines = await linesOf(english, iconv.encode(chinese, encoding, { addBOM: true }));
      expect(lines).toEqual(await linesOf(english, chinese));
    },
  );

  test.each(['不错。', '快! 行动起来! 快快快!', '对，你也是, 快点！'])(
    'S4: GBK as short as %s is read or refused, never garbled',
    async (text) => {
      const result = await linesOf(english, iconv.encode(srt([0, 2000, text]), 'gbk')).catch(
        (error) => error,
      );
      if (result instanceof Error) expect(result.message).toContain('UTF-8');
      else expect(result[0].textZh).toBe(text);
    },
  );

  test.each(['We met at the café.', 'I don’t think that it is.'])(
    'UTF-8 with one special character is read: %s',
    async (text) => {
      expect(await englishOf(srt([0, 2000, text]))).toEqual([text]);
    },
  );

  test('UTF-8 with only two Chinese characters is read', async () => {
    expect((await linesOf(english, srt([0, 2000, '很好'])))[0].textZh).toBe('很好');
  });

  test('S4: text that was garbled before it reached us is refused', async () => {
    const garbled = iconv.decode(iconv.encode(srt([0, 900, 'Hello\n你好世界']), 'gbk'), 'latin1');
    await expect(linesOf(garbled)).rejects.toThrow('garbled: save the file as UTF-8');
  });
});

test.each([
  ['', 'it is empty'],
  ['<html><body>Not found</body></html>', 'it holds no subtitles'],
  ['{"title": "a video"}', 'neither'],
  ['{"events": [{"tStartMs": 1', 'damaged or cut short'],
  ['{"segments": [{"start": "soon", "end": 2}]}', 'segments.0.start'],
  ['1\n00:00:0x,000 --> 00:00:02,000\nHello', 'line 2 has times that cannot be read'],
  ['1\n13:00:00,000 --> 13:00:02,000\nHello', 'limit of 12 hours'],
  [srt([0, 900, 'word '.repeat(300)]), 'limit of 1000 characters'],
  [srt([0, 900, '你好，世界。']), 'no English'],
  [srt([0, 900, 'Привет, мир.']), 'no English'],
  [srt([0, 900, 'a\n'.repeat(2_000_000)]), 'limit of 200000 words'],
  [Buffer.alloc(MAX_SUBTITLE_BYTES + 1), 'limit of 20 MB'],
])('a file that cannot be imported gets one line with the cause (%#)', async (content, cause) => {
  await expect(linesOf(content)).rejects.toThrow(new RegExp(`^Cannot import sample: .*${cause}.*$`));
});
