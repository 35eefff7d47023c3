import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SubtitleError } from '../../src/subtitles/error';
import { json3, linesOf, srt } from './files';
import { faultsIn } from './invariants';

const settings = { seed: 20270106, numRuns: Number(process.env.FUZZ_RUNS ?? 300) };

const SAMPLES = [
  srt([0, 900, '<i>Hello</i> there,\n你好，'], [900, 2000, '- my friend.\n朋友。']),
  'WEBVTT\n\n00:01.000 --> 00:02.000\n<v Al>good<00:01.500><c> day</c>\n\n00:02.000 --> 00:02.010\ngood day\n',
  '[Events]\nFormat: Start, End, Style, Text\nDialogue: 0:00:01.00,0:00:02.00,A,{\\k20\\pos(1,2)}Hi {\\k30}you\\N嗨\n',
  json3(
    900,
    [
      ['one', 0],
      ['two', 300],
    ],
    [['[music]', 600]],
  ),
  '{"segments":[{"start":1,"end":2,"words":[{"word":" a.b","start":1,"end":1.5},{"word":" $2"}]}]}',
];
const SPLINTERS = [
  '',
  '\n',
  '\n\n',
  '-->',
  '<',
  '>>',
  '{',
  '}',
  '[',
  ']',
  ',',
  '-',
  '9',
  '99999',
  '\\N',
  '中',
  '\0',
  ' ',
];

const damaged = fc
  .tuple(
    fc.constantFrom(...SAMPLES),
    fc.array(fc.tuple(fc.nat(), fc.nat(6), fc.constantFrom(...SPLINTERS)), { minLength: 1, maxLength: 4 }),
  )
  .map(([sample, edits]) =>
    edits.reduce((text, [at, cut, splinter]) => {
      const index = at % (text.length + 1);
      return text.slice(0, index) + splinter + text.slice(index + cut);
    }, sample),
  );

test('a damaged file gives playable lines or a one-line refusal', async () => {
  const content = fc.oneof({ arbitrary: damaged, weight: 9 }, { arbitrary: fc.uint8Array(), weight: 1 });
  const property = fc.asyncProperty(content, async (bytes) => {
    const result = await linesOf(bytes).catch((error) => error);
    if (Array.isArray(result)) return void expect(faultsIn(result)).toEqual([]);
    expect(result).toBeInstanceOf(SubtitleError);
    expect(result.message).not.toContain('\n');
  });
  await fc.assert(property, settings);
}, 120_000);

test('however cues overlap, no English is lost and no Chinese is doubled', async () => {
  const spans = fc.array(
    fc.tuple(fc.nat(20_000), fc.integer({ min: 60, max: 4000 }), fc.constantFrom('', ',', '.')),
    {
      minLength: 1,
      maxLength: 12,
    },
  );
  const track = (list: [number, number, string][], text: (index: number, mark: string) => string) =>
    srt(
      ...list.map(([start, length, mark], index): [number, number, string] => [
        start,
        start + length,
        text(index, mark),
      ]),
    );

  const property = fc.asyncProperty(spans, async (list) => {
    const shifted = list.map(([start, length, mark]): [number, number, string] => [start + 40, length, mark]);
    const lines = await linesOf(
      track(list, (index, mark) => `word${index}${mark}`),
      track(shifted, (index) => `第${index}句`),
    );
    const numbersIn = (text: string) => (text.match(/\d+/g) ?? []).map(Number).sort((a, b) => a - b);
    expect(faultsIn(lines)).toEqual([]);
    expect(numbersIn(lines.map((line) => line.textEn).join(' '))).toEqual([...list.keys()]);
    expect(numbersIn(lines.map((line) => line.textZh).join(' '))).toEqual([...list.keys()]);
  });
  await fc.assert(property, settings);
}, 120_000);
