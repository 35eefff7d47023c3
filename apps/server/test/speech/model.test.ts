import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { rms } from '../../src/speech/sound';
import { decode } from '../support/audio';
import { startTestServer } from '../support/server';

const MODELS_DIR = process.env.TEST_MODELS_DIR;

describe.runIf(MODELS_DIR)('with the real speech model', { timeout: 600_000 }, () => {
  let server;
  beforeAll(async () => void (server = await startTestServer({ SPEECH: 'true', MODELS_DIR })));
  afterAll(() => server.stop());

  test('a word is spoken in each accent', async () => {
    const sounds = [];
    for (const path of ['/speech/water', '/speech/water?accent=uk']) {
      await expect
        .poll(async () => (await server.anonymous.get(path)).status, { timeout: 300_000 })
        .toBe(200);
      sounds.push(await decode((await server.anonymous.get(path)).body));
    }
    expect(Math.min(...sounds.map(rms))).toBeGreaterThan(0.02);
    expect(sounds[0]).not.toEqual(sounds[1]);
  });

  test('a script published with no recordings is spoken in both languages', async () => {
    const lines = [
      { speaker: 'A', en: 'Is this your cat?', zh: '这是你的猫吗？' },
      { speaker: 'B', en: 'No, I have 2 dogs.', zh: '不是，我有2只狗。' },
    ];
    const draft = { date: '2020-01-01', title: 'Pets', titleZh: '宠物', lines };
    const { body } = await server.editor.post('/editor/podcasts', draft);
    expect(body.syntheticVoices).toBe(true);
    for (const [language, url] of [
      ['en', body.audioEnUrl],
      ['zh', body.audioZhUrl],
    ]) {
      const samples = await decode((await server.anonymous.get(url)).body);
      const [first, second] = body.lines[language];
      expect(rms(samples.subarray(second.startMs * 24, second.endMs * 24))).toBeGreaterThan(0.02);
      expect(rms(samples.subarray((first.endMs + 100) * 24, second.startMs * 24))).toBeLessThan(0.001);
    }
  });
});
