import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { expo } from './expo';

const output = 'apps/mobile/dist';

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

// The web app calls the server that serves it, whatever address a phone build is given.
await expo(['export', '--platform', 'web'], { EXPO_PUBLIC_API_URL: '', EXPO_NO_DOTENV: '1' });
const files = await readdir(output, { recursive: true });
await Promise.all(
  files.filter((file) => /\.(js|ttf)$/.test(file)).map((file) => compress(join(output, file))),
);
