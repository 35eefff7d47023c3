import { readdir, readFile, stat } from 'node:fs/promises';
import { COUNTRIES } from '@english-podcast/core/countries';
import { tokenize } from '@english-podcast/core/text/tokens';
import { sentencePairSchema } from '@english-podcast/core/wire/bilingual';
import { execa } from 'execa';
import { describe, expect, test } from 'vitest';
import { parse } from 'yaml';
import { illustrationFile, readStarterLessons, wordAudioFile } from '../../src/lessons/starterFiles';
import { lessonId } from '../../src/lessons/library';
import { packagePath } from '../../src/paths';
import { patternAudioFile, readStarterPatterns } from '../../src/patterns/starterFiles';
import { plainWords, usesPattern } from '../../src/patterns/usage';
import { lineTimesFile, passAudioFile, readStarterScripts } from '../../src/podcasts/starterFiles';
import { mp3DurationMs } from '../../src/speech/mp3';
import { rms } from '../../src/speech/sound';
import { decode } from '../support/audio';

// The readers refuse a missing field, and text in the wrong language.
const [patterns, lessons, scripts] = await Promise.all([
  readStarterPatterns(),
  readStarterLessons(),
  readStarterScripts(),
]);
const talks = await Promise.all(
  (await readdir(packagePath('content/talks'))).map(async (id) => {
    const path = (name: string) => packagePath(`content/talks/${id}/${name}`);
    const script = parse(await readFile(path('script.yaml'), 'utf8'));
    return { ...script, path, lines: script.scenes.flatMap((scene) => scene.lines) };
  }),
);

const AUDIBLE = 0.02;
const duplicates = (texts: string[]) => texts.filter((text, index) => texts.indexOf(text) < index);
const loudness = (samples, startMs, endMs) => rms(samples.subarray(startMs * 24, endMs * 24));

/** These files join by concatenation, so one run of ffmpeg decodes them all. */
async function silentClips(paths: string[]) {
  const clips = await Promise.all(paths.map((path) => readFile(path)));
  const samples = await decode(Buffer.concat(clips));
  let endMs = 0;
  return paths.filter((_, index) => {
    const startMs = endMs;
    endMs += mp3DurationMs(clips[index].length);
    return !(loudness(samples, startMs, endMs) > AUDIBLE);
  });
}

describe('talks', () => {
  test('each of the six categories has three, and no line is used twice', () => {
    const categories = ['entertainment', 'psychology', 'ideas', 'science', 'business', 'tech'];
    expect(talks.map(({ category }) => category).sort()).toEqual(
      categories.flatMap((id) => [id, id, id]).sort(),
    );
    expect(duplicates(talks.flatMap(({ title, lines }) => [title, ...lines.map(({ en }) => en)]))).toEqual(
      [],
    );
  });

  test.each(talks)(
    '$id is bilingual, lasts 90 to 180 s, and has sound under every timed word',
    async ({ path, lines }) => {
      const timings = JSON.parse(await readFile(path('timings.json'), 'utf8'));
      const samples = await decode(path('video.mp4'));
      const words = timings.lines.flatMap((line) => line.words);

      for (const line of lines) sentencePairSchema.parse(line);
      expect(timings.durationMs).toBeGreaterThanOrEqual(90_000);
      expect(timings.durationMs).toBeLessThanOrEqual(180_000);
      expect(Math.abs(samples.length / 24 - timings.durationMs)).toBeLessThan(100);
      expect(timings.lines.map((line) => line.words.length)).toEqual(
        lines.map(({ en }) => tokenize(en).length),
      );
      expect(
        words.filter(([start, end], index) => start >= end || start < (words[index - 1]?.[1] ?? 0)),
      ).toEqual([]);
      expect(words.filter(([start, end]) => loudness(samples, start, end) < 0.002)).toEqual([]);
      expect(timings.lines.filter(({ endMs }) => loudness(samples, endMs + 50, endMs + 300) > 0.002)).toEqual(
        [],
      );
    },
  );

  test.each(talks)(
    '$id is H.264 with mono AAC, starts before it has all loaded, and has a thumbnail',
    async ({ path }) => {
      const { stdout } = await execa('ffprobe', [
        ...'-v error -show_entries stream=codec_name,channels -of csv=p=0'.split(' '),
        path('video.mp4'),
      ]);
      const video = await readFile(path('video.mp4'));
      expect(stdout.split('\n')).toEqual(['h264', 'aac,1']);
      expect(video.indexOf('moov')).toBeLessThan(video.indexOf('mdat'));
      expect((await readFile(path('thumbnail.jpg'))).toString('hex', 0, 2)).toBe('ffd8');
    },
  );
});

describe('patterns', () => {
  test('they are numbered 1 to 227, and none shares a phrase, an example or a note with another', () => {
    expect(patterns.map(({ number }) => number)).toEqual(
      Array.from({ length: 227 }, (_, index) => index + 1),
    );
    expect(duplicates(patterns.map(({ phrase }) => plainWords(phrase)))).toEqual([]);
    expect(duplicates(patterns.flatMap(({ examples }) => examples.map(({ en }) => en)))).toEqual([]);
    for (const part of ['spoken', 'pronunciation', 'shadowing', 'literal', 'situation', 'emotion']) {
      expect(duplicates(patterns.map((pattern) => pattern[part]))).toEqual([]);
    }
  });

  test('each has audible audio', async () => {
    expect(await silentClips(patterns.map(({ number }) => patternAudioFile(number)))).toEqual([]);
  });
});

describe('podcasts', () => {
  test('there are 30 different scripts, and each uses the patterns that it links', () => {
    expect(new Set(scripts.map(({ title }) => title)).size).toBe(30);
    for (const { name, lines, patterns: linked } of scripts) {
      const unused = linked.filter(
        (number) => !lines.some(({ en }) => usesPattern(en, patterns[number - 1].phrase)),
      );
      expect({ name, linksAny: linked.length > 0, unused }).toEqual({ name, linksAny: true, unused: [] });
    }
  });

  test.each(scripts.slice(0, 7))(
    '$name lasts a minute a pass, with sound under every line',
    async ({ name, lines }) => {
      const times = JSON.parse(await readFile(lineTimesFile(name), 'utf8'));
      for (const language of ['en', 'zh']) {
        const samples = await decode(passAudioFile(name, language));
        expect(samples.length / 24).toBeGreaterThanOrEqual(60_000);
        expect(
          times[language].filter(([start, end]) => loudness(samples, start, end) > AUDIBLE),
        ).toHaveLength(lines.length);
      }
    },
  );
});

describe('lessons', () => {
  test('each country has a bank, a doctor and an ordering scene, with its own dialogue and drawing', async () => {
    const expected = COUNTRIES.flatMap((country) =>
      ['bank', 'doctor', 'ordering'].map((scene) => lessonId({ country, scene })),
    );
    const drawings = await Promise.all(lessons.map((lesson) => readFile(illustrationFile(lesson), 'utf8')));
    expect(lessons.map(lessonId).sort()).toEqual(expected.sort());
    expect(duplicates(lessons.map(({ dialogueScript }) => JSON.stringify(dialogueScript)))).toEqual([]);
    expect(new Set(drawings.filter((drawing) => drawing.includes('<svg'))).size).toBe(18);
  });

  test('each has eight words or more, all audible', async () => {
    const paths = lessons.flatMap((lesson) => lesson.words.map((_, index) => wordAudioFile(lesson, index)));
    expect(Math.min(...lessons.map(({ words }) => words.length))).toBeGreaterThanOrEqual(8);
    expect(await silentClips(paths)).toEqual([]);
  });
});

test('the talks stay within 20 MB, and all media within 35 MB', async () => {
  async function megabytes(folder: string) {
    const names = (await readdir(packagePath(folder), { recursive: true })).filter((name) =>
      /\.(mp[34]|jpg|svg)$/.test(name),
    );
    const files = await Promise.all(names.map((name) => stat(packagePath(`${folder}/${name}`))));
    return files.reduce((total, { size }) => total + size, 0) / 1e6;
  }
  expect(await megabytes('content/talks')).toBeLessThan(20);
  expect(await megabytes('content')).toBeLessThan(35);
});
