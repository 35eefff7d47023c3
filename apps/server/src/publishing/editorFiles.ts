import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

function readNamed(path: string): Promise<Buffer> {
  return readFile(path).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`${path} cannot be read (${error.code}).`);
  });
}

/** Reads YAML, and so JSON too. */
export async function readDocument(path: string): Promise<unknown> {
  const [{ parse }, { decodeText }] = await Promise.all([import('yaml'), import('../decodeText')]);
  const bytes = await readNamed(path);
  try {
    return parse(decodeText(bytes).text);
  } catch (error) {
    throw new Error(`${path} is not valid YAML: ${(error as Error).message}`);
  }
}

/** The form that `readSubmission` reads. `paths` maps its file fields to files, skipping those not given. */
export async function buildForm(
  content: unknown,
  paths: Record<string, string | undefined>,
): Promise<FormData> {
  const form = new FormData();
  form.set('content', JSON.stringify(content));
  for (const [field, path] of Object.entries(paths)) {
    if (path) form.set(field, new Blob([new Uint8Array(await readNamed(path))]), basename(path));
  }
  return form;
}
