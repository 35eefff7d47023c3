import { packagePath } from '../../src/paths';
import { readSettings } from '../../src/settings';
import { loadKokoro } from '../../src/speech/kokoro';
import type { Studio } from '../../src/speech/studio';
import { speak } from '../../src/speech/utterance';
import { buildLessons, buildPatterns, buildPodcasts } from './audio';
import { cachedModel } from './cachedModel';
import { buildTalks } from './talks';

const { MODELS_DIR, HF_ENDPOINT, FFMPEG_PATH } = readSettings(process.env);
const source = { modelsDir: MODELS_DIR ?? packagePath('.cache/models'), hubUrl: HF_ENDPOINT };
const model = cachedModel(packagePath('.cache/speech'), () => loadKokoro(source));
const studio: Studio = { speak: (request) => speak(model, request), ffmpegPath: FFMPEG_PATH };

const [chosen, ...talkIds] = process.argv.slice(2);
const parts = Object.entries({
  talks: () => buildTalks(studio, talkIds),
  podcasts: () => buildPodcasts(studio),
  lessons: () => buildLessons(studio),
  patterns: () => buildPatterns(studio),
}).filter(([name]) => chosen === undefined || name === chosen);

if (parts.length === 0) {
  console.error(`Unknown part "${chosen}": name talks, podcasts, lessons or patterns, or none for all`);
  process.exitCode = 1;
}
for (const [, build] of parts) await build();
