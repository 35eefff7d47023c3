import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tokenize } from '@english-podcast/core/text/tokens';
import { expect, test } from 'vitest';
import { importSubtitles } from '../../src/subtitles/import';
import { file, srt } from './files';
import { faultsIn } from './invariants';

const read = (name: string) => file(readFileSync(join(process.env.TEST_DATA_DIR!, 'subs', name)), name);
const load = (english: string, chinese?: string) =>
  importSubtitles({ english: read(english), chinese: chinese ? read(chinese) : undefined });
const han = (text: string) => text.replace(/\P{Script=Han}/gu, '');
const letters = (text: string) => text.replace(/[^A-Za-z]/g, '');

test.each([
  [
    'yt-asr-punctuated.events.json',
    0,
    "Hey everyone, I'm Kira. I've been",
    344_640,
    "[music] I'll see you in the next one.",
  ],
  ['yt-asr-long.json3', 80, 'One of the most impressive new AI', 461_919, 'see you in the next'],
  [
    'yt-rolling-battery.en.vtt',
    240,
    'Does fast charging hurt the battery? We tested',
    67_760,
    "didn't hurt the battery.",
  ],
  [
    'yt-rolling-old-colors.en.vtt',
    286_070,
    'yeah what this',
    305_400,
    "what this will happen is I'm telling",
  ],
  ['itaccess.en.vtt', 599, 'We are committed to the notion that', 357_140, 'as a bad time to start.'],
  ['tears-of-steel.en.srt', 23_000, "You're a jerk, Thom.", 567_000, "Could'a gone worse."],
  ['tears-of-steel.en-above-zht.srt', 23_000, "You're a jerk, Thom.", 567_000, "Could'a gone worse."],
  ['tears-of-steel.zht-above-en.ass', 23_000, "You're a jerk, Thom.", 567_000, "Could'a gone worse."],
  [
    'foreveryone.en-zh.ass',
    20_610,
    'Yeah, the title of this section',
    2_054_180,
    'cannot ourselves imagine.',
  ],
  [
    'hf-welcome.zh-above-en.srt',
    5850,
    'Welcome to the Hugging Face Course.',
    266_733,
    'Data Science at University.',
  ],
  ['hf-welcome.en.srt', 5850, 'Welcome to the Hugging Face Course.', 266_733, 'Data Science at University.'],
  ['hf-transfer.zh-above-en.gbk.srt', 189, '(air whooshing)', 243_707, '(air whooshing)'],
  ['utf16le-bom.en.srt', 6500, 'About 2 months ago I found myself on the', 50_000, 'a global awareness day'],
  ['utf8-bom.en.srt', 6500, 'About 2 months ago I found myself on the', 50_000, 'a global awareness day'],
  ['elephants-dream.en.vtt', 15_000, 'At the left we can see...', 539_867, '...it is.'],
  [
    'whisper-openai-words.json',
    4460,
    'What I received the Nobel Prize',
    88_180,
    "and it wasn't disappointed.",
  ],
])('%s opens and closes as its source does', async (name, startMs, opening, endMs, closing) => {
  const { lines } = await load(name);
  const text = lines.map((line) => line.textEn).join(' ');
  expect([lines[0].startMs, lines.at(-1)!.endMs]).toEqual([startMs, endMs]);
  expect([text.slice(0, opening.length), text.slice(-closing.length)]).toEqual([opening, closing]);
  expect(faultsIn(lines)).toEqual([]);
  expect(han(text)).toBe('');
  expect(lines.some((line) => line.times)).toBe(/^yt-|^whisper/.test(name));
});

test.each([
  ['yt-asr-punctuated.events.json', 'but', 12_200],
  ['yt-asr-long.json3', 'from', 12_160],
])('%s keeps every word, and has "%s" lit at 12.3 s', async (name, word, startMs) => {
  const { lines } = await load(name);
  const line = lines.find((candidate) => candidate.startMs <= 12_300 && 12_300 < candidate.endMs)!;
  const index = line.times!.findIndex(([start, end]) => start <= 12_300 && 12_300 < end);
  expect([tokenize(line.textEn)[index].text, line.times![index][0]]).toEqual([word, startMs]);

  const source = JSON.parse(read(name).bytes.toString());
  const segs = (source.events ?? source).flatMap((event) => event.segs ?? []);
  expect(letters(lines.map(({ textEn }) => textEn).join(''))).toBe(
    letters(segs.map((seg) => seg.utf8).join('')),
  );
});

test('the rolling track has each word once: 101 with a time tag, and those that open a row', async () => {
  const { lines } = await load('yt-rolling-battery.en.vtt');
  const rowCount = Math.ceil(37 / 2);
  expect(lines.flatMap((line) => line.textEn.split(' '))).toHaveLength(101 + rowCount);
});

test.each([
  ['itaccess.en.vtt', 'itaccess.zh.vtt', []],
  ['tears-of-steel.en.srt', 'tears-of-steel.zh.srt', ['主引擎开始启动']],
  ['hf-welcome.en.srt', 'hf-welcome.zh-above-en.srt', []],
  ['hf-welcome.zh-above-en.srt', undefined, []],
])('%s with %s has all the Chinese once, in order', async (english, chinese, credits) => {
  const { lines, dropped } = await load(english, chinese);
  expect(dropped.map((cue) => cue.text)).toEqual(credits);
  expect(credits.join('') + han(lines.map((line) => line.textZh).join(''))).toBe(
    han(read(chinese ?? english).bytes.toString()),
  );
  expect(lines.filter((line) => !line.textZh)).toEqual([]);
});

test('the two Traditional files give the same Simplified lines', async () => {
  const { lines } = await load('tears-of-steel.en-above-zht.srt');
  expect(lines[0].textZh).toBe('你真是烂透了，汤姆');
  expect((await load('tears-of-steel.zht-above-en.ass')).lines).toEqual(lines);
});

test("the documentary's 35 signs and notes are reported, and its dialogue is whole", async () => {
  const { lines, dropped } = await load('foreveryone.en-zh.ass');
  const dialogue = read('foreveryone.en-zh.ass')
    .bytes.toString()
    .match(/^Dialogue.*,Chinese,.*/gm)!;
  expect(dropped.filter((cue) => cue.reason === 'on-screen text')).toHaveLength(35);
  expect(han(lines.map((line) => line.textZh).join(''))).toHaveLength(han(dialogue.join('')).length);
});

test('a native GBK track of three cues is read', async () => {
  const english = file(srt([0, 1200, 'This is Chinese.'], [10_000, 11_100, 'Goodbye.']));
  const { lines } = await importSubtitles({ english, chinese: read('tiny.gbk.srt') });
  expect([lines[0].textZh?.slice(0, 4), lines[1].textZh]).toEqual(['这是中文', '再见']);
});
