import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { parse, stringify } from 'yaml';
import { packagePath } from '../../src/paths';
import { readStarterPatterns } from '../../src/patterns/starterFiles';
import { toneWav } from '../support/audio';
import { runProgram } from '../support/program';
import { startTestServer } from '../support/server';

const [pattern, otherPattern] = await readStarterPatterns();
let server, learner, folder, recording;
beforeAll(async () => {
  server = await startTestServer({ SPEECH: 'false' });
  learner = await server.signIn();
  folder = await mkdtemp(join(tmpdir(), 'editor-'));
  recording = await file('tone.wav', toneWav(1));
});
afterAll(async () => {
  await server.stop();
  await rm(folder, { recursive: true });
});

const run = (...args: string[]) =>
  runProgram([...args, '--server', server.url], { EDITOR_TOKEN: server.editorToken });

async function file(name: string, content: string | Buffer) {
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

test('add-patterns publishes a file saved as GBK with Windows line ends', async () => {
  const path = await file('gbk.yaml', iconv.encode(stringify(pattern).replaceAll('\n', '\r\n'), 'gb18030'));
  expect((await run('add-patterns', path, '--audio', recording)).stdout).toContain('Published pattern 1');
  expect((await learner.get('/patterns')).body.items).toMatchObject([pattern]);
});

test('add-patterns checks the whole list before it publishes any, and names the item and field', async () => {
  const path = await file('list.yaml', stringify([otherPattern, { ...pattern, literal: '' }]));
  const { exitCode, stderr } = await run('add-patterns', path);
  expect([exitCode, stderr]).toEqual([1, `${path}, item 2, literal: must be written in Chinese`]);
});

test('add-lesson matches recordings to words by their file names', async () => {
  const starter = parse(await readFile(packagePath('content/lessons/ca-bank/lesson.yaml'), 'utf8'));
  const words = ['chequing account', 'PIN'].map((word) => ({ ...starter.words[0], word }));
  const lesson = await file('lesson.json', JSON.stringify({ ...starter, words }));
  await mkdir(join(folder, 'voice'));
  const args = [
    'add-lesson',
    lesson,
    '--illustration',
    await file('a.svg', '<svg></svg>'),
    '--recordings',
    join(folder, 'voice'),
  ];

  await file('voice/Chequing_Account.WAV', toneWav(1));
  expect((await run(...args)).stderr).toContain('one file named "PIN"');
  await file('voice/pin.wav', toneWav(1));
  expect((await run(...args)).stdout).toBe('Published lesson ca-bank, in a recorded CA voice.');
});

test('add-podcast publishes a script with its recordings', async () => {
  const times = [
    [0, 400],
    [500, 900],
  ];
  const lines = ['A', 'B'].map((speaker) => ({ speaker, en: 'Hello.', zh: '你好。' }));
  const path = await file(
    'hello.yaml',
    stringify({ title: 'Hello', titleZh: '你好', lines, times: { en: times, zh: times } }),
  );
  const { stdout } = await run(
    'add-podcast',
    path,
    '--date',
    '2020-01-01',
    '--audio-en',
    recording,
    '--audio-zh',
    recording,
  );
  expect(stdout).toBe('Published "Hello" for 2020-01-01.');
  expect((await learner.get('/podcasts/today')).body.title).toBe('Hello');
});
