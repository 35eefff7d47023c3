import { openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { cannotRead, fileFault } from '../fileFault';

type Values = Record<string, string | undefined>;

/** `files` maps fields to paths. Whatever is undefined is left out. */
export async function formOf(fields: Values, files: Values): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.set(name, value);
  for (const [name, path] of Object.entries(files)) {
    if (path === undefined) continue;
    const found = await stat(path).catch(cannotRead(path));
    if (found.isDirectory()) throw new Error(fileFault('read', path, { code: 'EISDIR' }));
    form.set(name, await openAsBlob(path), basename(path));
  }
  return form;
}
