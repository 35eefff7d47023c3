import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ModelSource } from '../models/serveModel';

const REPOSITORY = 'onnx-community/Kokoro-82M-v1.0-ONNX';

export async function readModelFile(source: ModelSource, name: string): Promise<Buffer> {
  const path = join(source.modelsDir, REPOSITORY, name);
  if (!existsSync(path)) await download(`${source.hubUrl}/${REPOSITORY}/resolve/main/${name}`, path);
  return readFile(path);
}

async function download(url: string, path: string): Promise<void> {
  const response = await fetch(url).catch((cause: unknown) => {
    throw new Error(`${path} is missing, and ${url} cannot be reached`, { cause });
  });
  if (!response.ok || !response.body) {
    throw new Error(`${path} is missing, and ${url} answered ${response.status}`);
  }
  const partial = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(partial, response.body);
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}
