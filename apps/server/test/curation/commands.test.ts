import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { srt } from '../subtitles/files';
import { runProgram } from '../support/program';
import { startTestServer } from '../support/server';
import { editorSteps, uploadForm } from './editor';
import { CAPTIONS, codecsOf, makeRecording } from './recordings';

const folder = mkdtempSync(join(tmpdir(), 'editor-'));
const at = (name: string) => join(folder, name);
let server, steps, learner;

const cli = (...args: string[]) =>
  runProgram(args, { EDITOR_SERVER: server.url, EDITOR_TOKEN: server.editorToken });
const listed = async () => (await learner.get('/videos?categoryId=science')).body.items;
const codecsServed = async (videoId: string) =>
  codecsOf(server.url + (await learner.get(`/videos/${videoId}/playback`)).body.url);

/** Publishes a recording that no other test has added. Its content gives a video its id. */
async function addVideo() {
  const name = randomUUID();
  const path = await makeRecording(folder, `${name}.mp4`, '-metadata', `comment=${name}`);
  const form = await uploadForm(path, CAPTIONS.english);
  form.set('zh', new Blob([CAPTIONS.chinese]), 'chinese.srt');
  form.set('timing', new Blob([CAPTIONS.automatic]), 'automatic.json3');
  const { id, status } = await steps.add(form);
  expect(status).toBe('published');
  return { id, path };
}

beforeAll(async () => {
  server = await startTestServer({ TRANSLATION_MODEL: 'off' });
  steps = editorSteps(server.editor);
  learner = await server.signIn({ pro: true });
  for (const [name, text] of Object.entries(CAPTIONS)) writeFileSync(at(name), text);
  await makeRecording(folder, 'Bee dances.avi');
});
afterEach(async () => {
  for (const { id } of (await server.editor.get('/editor/videos')).body.items)
    await server.editor.post(`/editor/videos/${id}/withdraw`, { deleteMedia: true });
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

test('one command adds a local video, converted for phones', async () => {
  const files = ['--subtitles', at('english'), '--zh', at('chinese'), '--timing', at('automatic')];
  const { stdout, stderr } = await cli(
    'add',
    at('Bee dances.avi'),
    '--category',
    'science',
    '--licence',
    'CC0',
    ...files,
  );
  expect(stderr).toBe('');
  const [video] = await listed();
  expect(stdout.split('\n').at(-1)).toBe(`Published "Bee dances" as ${video.id}.`);
  expect(video).toMatchObject({ title: 'Bee dances', licence: 'CC0', durationSec: 4 });
  expect(await codecsServed(video.id)).toEqual(['h264', 'aac']);
});

test('adding it again, or with a bad file, fails with one line', async () => {
  const { id, path } = await addVideo();
  const add = (subtitles: string) => cli('add', path, '--category', 'tech', '--subtitles', at(subtitles));
  const results = await Promise.all([add('english'), add('chinese'), add('missing')]);
  expect(results.map(({ exitCode, stderr }) => [exitCode, stderr])).toEqual([
    [1, `This video has already been added, as ${id}.`],
    [1, expect.stringMatching(/^Cannot import chinese: it holds no English subtitles.*$/)],
    [1, `Cannot read ${at('missing')}: there is no such file`],
  ]);
});

test('a subtitle file past the limit is refused by name of the limit', async () => {
  writeFileSync(at('huge'), Buffer.alloc(30 * 1024 ** 2));
  const { stderr } = await cli('add', at('Bee dances.avi'), '--category', 'tech', '--subtitles', at('huge'));
  expect(stderr).toBe('subtitles: is larger than the limit of 20 MB');
});

test('a thumbnail that is no picture is refused at once', async () => {
  const form = await uploadForm(at('Bee dances.avi'), CAPTIONS.english);
  form.set('thumbnail', new Blob(['not a picture']), 'cover.jpg');
  expect((await steps.add(form)).message).toBe('thumbnail: must be a JPEG, PNG or WebP picture');
});

test('a corrected track is a new revision that keeps the word times', async () => {
  const { id } = await addVideo();
  await cli('export-track', id, at('track.vtt'));
  writeFileSync(
    at('track.vtt'),
    readFileSync(at('track.vtt'), 'utf8').replace('share', 'spread').replace('分享', '传播'),
  );
  expect((await cli('export-track', id, at('track.vtt'))).stderr).toContain('may hold corrections');
  expect((await cli('import-track', id, at('track.vtt'))).stdout).toBe('Revision 2 has 2 lines.');
  const { lines } = (await learner.get(`/videos/${id}/subtitles`)).body;
  expect(lines[0].textZh).toBe('蜜蜂用舞蹈传播消息。');
  expect(lines[0].words[4]).toMatchObject({ text: 'spread', startMs: 1300, endMs: 1600 });
});

test('the level can be overridden, and given back', async () => {
  const { id } = await addVideo();
  const [{ level }] = await listed();
  await cli('edit', id, '--level', 'C2');
  expect((await listed())[0].level).toBe('C2');
  await cli('edit', id, '--level', 'auto');
  expect((await listed())[0].level).toBe(level);
});

test('a withdrawn video comes back at the time it is scheduled for', async () => {
  const { id } = await addVideo();
  await cli('withdraw', id);
  expect(await listed()).toEqual([]);
  const inAnHour = new Date(server.context.now().getTime() + 3_600_000).toISOString();
  expect((await cli('schedule', id, inAnHour)).stdout).toContain('scheduled');
  expect(await listed()).toEqual([]);
  server.advanceClock(3 * 24 * 3_600_000);
  expect(await listed()).toHaveLength(1);
  expect((await cli('status')).stdout).toMatch(/^science +2 /m);
});

test('deleting the media frees the budget, and the file can be added again', async () => {
  const { id, path } = await addVideo();
  expect((await server.editor.get('/editor/overview')).body.storedBytes).toBeGreaterThan(0);
  await server.editor.post(`/editor/videos/${id}/withdraw`, { deleteMedia: true });
  expect((await server.editor.get('/editor/overview')).body.storedBytes).toBe(0);
  expect(
    (await server.editor.call('PATCH', `/editor/videos/${id}`, { publishAt: new Date().toISOString() }))
      .status,
  ).toBe(409);
  await steps.add(await uploadForm(path, CAPTIONS.english));
  expect(await codecsServed(id)).toEqual(['h264', 'aac']);
});

test('a recording with only sound gets a picture', async () => {
  const added = await steps.add(await uploadForm(await makeRecording(folder, 'talk.mp3'), CAPTIONS.english));
  expect(await codecsServed(added.id)).toEqual(['h264', 'aac']);
});

test('a silent video, one cut short, and subtitles of a longer one are refused', async () => {
  const reasonFor = async (video: string, subtitles = CAPTIONS.english) =>
    (await steps.add(await uploadForm(video, subtitles))).reason;
  const video = await makeRecording(folder, 'cut.mp4', '-movflags', '+faststart');
  const late = srt([60_000, 61_000, 'One.'], [62_000, 63_000, 'Two.']);
  expect(await reasonFor(video, late)).toContain('are they for another video?');
  truncateSync(video, Math.floor(statSync(video).size / 2));
  expect(await reasonFor(video)).toBe('The video file is cut short');
  expect(await reasonFor(await makeRecording(folder, 'silent.mp4', '-an'))).toBe('The video has no sound');
});
