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
import type { Speak } from '../../src/speech/utterance';
import { WORD_VOICES } from '../../src/speech/voices';
import { save } from './save';

export async function buildPodcasts(speak: Speak): Promise<void> {
  const scripts = await readStarterScripts();
  for (const script of scripts.slice(0, RECORDED_SCRIPTS)) {
    const { en, zh } = await recordPasses(speak, script);
    await save(passAudioFile(script.name, 'en'), en.audio);
    await save(passAudioFile(script.name, 'zh'), zh.audio);
    await save(lineTimesFile(script.name), `${JSON.stringify({ en: en.times, zh: zh.times })}\n`);
  }
}

export async function buildLessons(speak: Speak): Promise<void> {
  for (const lesson of await readStarterLessons()) {
    const audio = await speakWords(speak, lesson);
    for (const [index, clip] of audio.entries()) await save(wordAudioFile(lesson, index), clip);
  }
}

export async function buildPatterns(speak: Speak): Promise<void> {
  for (const { number, spoken } of await readStarterPatterns()) {
    await save(patternAudioFile(number), await recordClip(speak, spoken, WORD_VOICES.us));
  }
}
