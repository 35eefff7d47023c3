import { speakWords } from '../../src/lessons/publish';
import { readStarterLessons, wordAudioFile } from '../../src/lessons/starterFiles';
import { patternAudioFile, readStarterPatterns } from '../../src/patterns/starterFiles';
import { recordPasses } from '../../src/podcasts/recording';
import {
  lineTimesFile,
  passAudioFile,
  readStarterScripts,
  RECORDED_SCRIPTS,
} from '../../src/podcasts/starterFiles';
import { recordClip } from '../../src/speech/clip';
import type { Studio } from '../../src/speech/studio';
import { WORD_VOICES } from '../../src/speech/voices';
import { save } from './save';

export async function buildPodcasts(studio: Studio): Promise<void> {
  const scripts = await readStarterScripts();
  for (const script of scripts.slice(0, RECORDED_SCRIPTS)) {
    const { en, zh } = await recordPasses(studio, script);
    await save(passAudioFile(script.name, 'en'), en.audio);
    await save(passAudioFile(script.name, 'zh'), zh.audio);
    await save(lineTimesFile(script.name), `${JSON.stringify({ en: en.times, zh: zh.times })}\n`);
  }
}

export async function buildLessons(studio: Studio): Promise<void> {
  for (const lesson of await readStarterLessons()) {
    const audio = await speakWords(studio, lesson);
    for (const [index, clip] of audio.entries()) await save(wordAudioFile(lesson, index), clip);
  }
}

export async function buildPatterns(studio: Studio): Promise<void> {
  for (const { number, spoken } of await readStarterPatterns()) {
    await save(patternAudioFile(number), await recordClip(studio, spoken, WORD_VOICES.us));
  }
}
