import { readFile } from 'node:fs/promises';
import { formOf } from '../cli/form';
import { cannotRead } from '../fileFault';

/** Reads YAML, and so JSON too. */
export async function readDocument(path: string): Promise<unknown> {
  const [{ parse }, { decodeText }] = await Promise.all([import('yaml'), import('../decodeText')]);
  const bytes = await readFile(path).catch(cannotRead(path));
  try {
    return parse(decodeText(bytes).text);
  } catch (error) {
    throw new Error(`${path} is not valid YAML: ${(error as Error).message}`);
  }
}

/** The form that `readSubmission` reads. `paths` maps its file fields to files, skipping those not given. */
export function buildForm(content: unknown, paths: Record<string, string | undefined>): Promise<FormData> {
  return formOf({ content: JSON.stringify(content) }, paths);
}
