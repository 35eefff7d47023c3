import { existsSync, utimesSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { sha256 } from '../../src/secrets';
import { SAMPLE_RATE } from '../../src/speech/sound';
import { synthesizerOf } from '../../src/speech/synthesizer';
import { startTestServer } from '../support/server';

/** Three words of this size fit in the server's 1 MB, and four do not. */
const WORD_BYTES = 300_000;
const WORDS = ['apple', 'pear', 'plum', 'peach', 'grape'];

const keyOf = (word: string) => `speech/us/${sha256(word)}.wav`;

async function startSpeakingServer() {
  const server = await startTestServer({ WORD_AUDIO_MB: '1' });
  onTestFinished(() => server.stop());
  const { media } = server.context;
  const samples = new Float32Array(WORD_BYTES / 2 - SAMPLE_RATE / 4);
  synthesizerOf(server.context).speak = async () => ({ samples, words: [] });
  return {
    media,
    stored: () => WORDS.filter((word) => existsSync(media.path(keyOf(word)))),
    async hear(...words: string[]) {
      for (const word of words) expect((await server.anonymous.get(`/speech/${word}`)).status).toBe(200);
    },
  };
}

test('past the bound the word heard longest ago goes, and is spoken again when asked for', async () => {
  const { hear, stored } = await startSpeakingServer();
  await hear('apple', 'pear', 'plum', 'apple', 'peach', 'grape');
  expect(stored()).toEqual(['apple', 'peach', 'grape']);
  await hear('pear');
  expect(stored()).toEqual(['pear', 'peach', 'grape']);
});

test('words stored before the start are cut to the bound, oldest first, and no other media is', async () => {
  const { hear, stored, media } = await startSpeakingServer();
  const episode = 'podcasts/monday/audio.mp3';
  for (const [second, key] of [episode, ...WORDS.map(keyOf)].entries()) {
    await media.write(key, Buffer.alloc(WORD_BYTES));
    utimesSync(media.path(key), second, second);
  }
  await hear('apple');
  expect(stored()).toEqual(['apple', 'peach', 'grape']);
  expect(existsSync(media.path(episode))).toBe(true);
});

test('the folder can be deleted while the server runs', async () => {
  const { hear, stored, media } = await startSpeakingServer();
  await hear('apple', 'pear', 'plum');
  await media.remove('speech');
  await hear('apple', 'peach', 'grape');
  expect(stored()).toEqual(['apple', 'peach', 'grape']);
});
