import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { z } from 'zod';
import { parseOrExplain } from '../validation';

/** Every YAML file under a folder of the starter library, in the order of their paths. */
export async function readStarterYaml<Schema extends z.ZodType>(folder: string, schema: Schema) {
  const { parse } = await import('yaml');
  const names = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.yaml')).sort();
  return Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      return { name, content: parseOrExplain(schema, parse(await readFile(path, 'utf8')), path) };
    }),
  );
}
