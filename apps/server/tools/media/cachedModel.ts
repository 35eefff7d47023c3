import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { Rendering, SpeechModel } from '../../src/speech/kokoro';

/** Keeps each line's speech on disk, so that editing a script re-records only the lines that changed. */
export function cachedModel(cacheDir: string, load: () => Promise<SpeechModel>): SpeechModel {
  let model: SpeechModel | undefined;
  return async (phonemes, voice, speed) => {
    const path = join(cacheDir, createHash('sha256').update(`${voice} ${speed} ${phonemes}`).digest('hex'));
    if (existsSync(path)) return deserialize(await readFile(path)) as Rendering;

    model ??= await load();
    const rendering = await model(phonemes, voice, speed);
    await mkdir(cacheDir, { recursive: true });
    await writeFile(`${path}.${process.pid}`, serialize(rendering));
    await rename(`${path}.${process.pid}`, path);
    return rendering;
  };
}
