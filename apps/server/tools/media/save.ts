import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, relative } from 'node:path';

export async function save(path: string, data: Uint8Array | string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, data);
  console.log(relative('.', path));
}
