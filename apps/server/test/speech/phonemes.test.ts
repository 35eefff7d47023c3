import { tokenize } from '@english-podcast/core/text/tokens';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { speakClip } from '../../src/speech/clip';
import { transcribeEnglish } from '../../src/speech/englishPhonemes';
import { transcribeMandarin } from '../../src/speech/mandarinPhonemes';
import { readHanzi } from '../../src/speech/mandarinReadings';
import { findWordSpans } from '../../src/speech/phonemeSpans';
import { spokenForm } from '../../src/speech/spokenForm';
import { recordTrack } from '../../src/speech/track';
import { speak } from '../../src/speech/utterance';
import { tone } from '../support/audio';

test.each([
  ['1990s', '19 90s'],
  ['1905', '19 oh 5'],
  ['1900', '19 hundred'],
  ['2005', '2005'],
  ['1,500', '1500'],
  ['7:05', '7 oh 5'],
  ['$4.50', '4 dollars 50'],
  ['£1', '1 pound'],
  ['3.14%', '3 point 1 4%'],
  ['a.m.', 'A-M'],
  ['Dr', 'Doctor'],
  ['constructor', 'constructor'],
])('%s is spoken as "%s"', (token, spoken) => {
  expect(spokenForm(token)).toBe(spoken);
});

test('words that eSpeak joins each get their own phonemes, and a figure gets all of its words', async () => {
  const { phonemes, spans } = await transcribeEnglish('In the 1990s, Dr. Lee paid for a cup.', 'us');
  expect(spans.map(([start, end]) => phonemes.slice(start, end)).join('|')).toBe(
    'ɪn|ðə|nˈaɪntiːn nˈaɪntiz|dˈɑːktɚ|lˈiː|pˈeɪd|fɚɹ|ə|kˈʌp',
  );
});

test('a linking r stays with the word before it', () => {
  expect(findWordSpans('fˈɑːɹ ɐwˈeɪ', ['fˈɑː', 'ɐwˈeɪ'])).toEqual([
    [0, 5],
    [6, 11],
  ]);
});

test('every token of any sentence gets phonemes, in order and without overlap', async () => {
  const words =
    "a I the of to be have been out there is was for an it's do not $20 1984 well-known U.S. AI, so. why?";
  const sentences = fc.array(fc.constantFrom(...words.split(' ')), { minLength: 1, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(sentences, fc.constantFrom('us', 'uk'), async (sentence, accent) => {
      const text = sentence.join(' ');
      const { spans } = await transcribeEnglish(text, accent);
      expect(spans).toHaveLength(tokenize(text).length);
      spans.forEach(([start, end], index) => {
        expect(start).toBeGreaterThanOrEqual(spans[index - 1]?.[1] ?? 0);
        expect(end).toBeGreaterThan(start);
      });
    }),
    { seed: 7, numRuns: 50 },
  );
});

test.each([
  ['你好。', 'ni↓xau↓.'],
  ['银行', 'i↗nxa↗ŋ'],
  ['去', 'ʨʰy↘'],
  ['是', 'ʂɨ↘'],
  ['月', 'ɥe↘'],
  ['我', 'wo↓'],
  ['有', 'jou↓'],
  ['绿', 'ly↘'],
  ['二', 'ɚ↘'],
  ['吗？', 'ma?'],
  ['12', 'ʂɨ↗ɚ↘'],
])('Mandarin %s becomes %s', async (text, phonemes) => {
  expect(await transcribeMandarin(text)).toBe(phonemes);
});

test.each([
  ['我得走', 'dei3'],
  ['写得好', 'de0'],
  ['我得到', 'de2'],
  ['他只吃', 'zhi3'],
  ['两只猫', 'zhi1'],
  ['在行不通', 'xing2'],
])('the second character of %s is read %s', (hanzi, reading) => {
  expect(readHanzi(hanzi)[1]).toBe(reading);
});

test("word times follow the model's durations and the line's place in the track", async () => {
  const millisecondsEach = (phonemes: string) => [...phonemes].map((phoneme) => (phoneme === 'ɡ' ? 500 : 50));
  async function model(phonemes: string) {
    const boundaries = [4800];
    for (const ms of millisecondsEach(phonemes)) boundaries.push(boundaries.at(-1) + ms * 24);
    return { samples: tone(2), boundaries };
  }
  const line = { text: 'no go', voice: 'af_heart', speed: 1, pauseBeforeMs: 1000 };
  const { lines } = await recordTrack((request) => speak(model, request), [line, line], 0);

  expect(lines.map(({ startMs }) => startMs)).toEqual([1000, 4000]);
  expect(lines[1].words.map(([start, end]) => end - start)).toEqual([250, 700]);
  expect(lines[1].words[0][0] - lines[0].words[0][0]).toBe(3000);
});

test('a lone British word is spoken with no full stop, and without the sound before its first phoneme', async () => {
  const spoken = [];
  async function model(phonemes: string) {
    spoken.push(phonemes);
    return { samples: tone(1), boundaries: Array.from({ length: 10 }, (_, index) => 12_000 + index * 1200) };
  }
  const british = await speakClip((request) => speak(model, request), 'tip', 'bf_emma');
  const american = await speakClip((request) => speak(model, request), 'tip', 'af_heart');

  expect(spoken).toEqual(['tˈɪp', 'tˈɪp.']);
  expect((american.length - british.length) / 24).toBeGreaterThan(350);
});
