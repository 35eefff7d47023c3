import { once } from 'node:events';
import { createReadStream, existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/settings';
import { engineFor } from '../../src/translation/engines';

/** A folder with any translation model in ONNX form, laid out as on the hub. */
const modelFolder = process.env.TEST_TRANSLATION_MODEL_DIR;

async function engineWithHub(folder?: string) {
  const requests: string[] = [];
  const hub = createServer(({ url = '' }, response) => {
    requests.push(url);
    const file = folder && join(folder, url.split('/resolve/main/')[1]);
    if (file && existsSync(file)) createReadStream(file).pipe(response);
    else response.writeHead(folder ? 404 : 403).end();
  });
  await once(hub.listen(0, '127.0.0.1'), 'listening');
  const MODELS_DIR = await mkdtemp(join(tmpdir(), 'models-'));
  onTestFinished(async () => {
    hub.close();
    await rm(MODELS_DIR, { recursive: true });
  });
  const settings = readSettings({ MODELS_DIR, HF_ENDPOINT: `http://127.0.0.1:${hub.address().port}` });
  const warnings: string[] = [];
  const log = { warn: (line: string) => warnings.push(line) };
  function newEngine() {
    const engine = engineFor({ settings, log, now: () => new Date() })!;
    onTestFinished(engine.stop);
    return engine.translate;
  }
  return { requests, warnings, newEngine };
}

test('when the hub refuses the model, later lines fail without asking it again', async () => {
  const { requests, warnings, newEngine } = await engineWithHub();
  const translate = newEngine();
  await expect(translate('Hello.')).rejects.toThrow('no translation model');
  expect(warnings).toEqual([expect.stringContaining('Xenova/opus-mt-en-zh')]);
  const askedOnce = requests.length;
  await expect(translate('Goodbye.')).rejects.toThrow();
  expect(requests).toHaveLength(askedOnce);
});

test.runIf(modelFolder)(
  'a model is downloaded on first use, and read from its folder after that',
  async () => {
    const { requests, newEngine } = await engineWithHub(modelFolder);
    const translated = await newEngine()('The house is wonderful.');
    expect(translated).toMatch(/\p{L}/u);
    expect(translated).not.toBe('The house is wonderful.');
    requests.length = 0;
    expect(await newEngine()('The house is wonderful.')).toBe(translated);
    expect(requests).toEqual([]);
  },
);
