import { packagePath } from '../../src/paths';
import { loadKokoro } from '../../src/speech/kokoro';
import { speechSettings } from '../../src/speech/settings';
import { speak, type Speak } from '../../src/speech/utterance';
import { buildLessons, buildPatterns, buildPodcasts } from './audio';
import { cachedModel } from './cachedModel';
import { buildTalks } from './talks';

const source = {
  modelsDir: process.env.MODELS_DIR ?? packagePath('.cache/models'),
  hubUrl: speechSettings.HF_ENDPOINT.parse(process.env.HF_ENDPOINT),
};
const model = cachedModel(packagePath('.cache/speech'), () => loadKokoro(source));
const speakLine: Speak = (request) => speak(model, request);

const [chosen, ...talkIds] = process.argv.slice(2);
const parts = Object.entries({
  talks: () => buildTalks(speakLine, talkIds),
  podcasts: () => buildPodcasts(speakLine),
  lessons: () => buildLessons(speakLine),
  patterns: () => buildPatterns(speakLine),
}).filter(([name]) => chosen === undefined || name === chosen);

if (parts.length === 0) {
  console.error(`Unknown part "${chosen}": name talks, podcasts, lessons or patterns, or none for all`);
  process.exitCode = 1;
}
for (const [, build] of parts) await build();
