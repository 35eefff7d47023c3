import { readFile } from 'node:fs/promises';
import { formOf } from '../cli/form';
import { cannotRead } from '../fileFault';

/** Reads YAML, and so JSON too. */
export async function readDocument(path: string): Promise<unknown> {
  const [{ parse }, { plainTextOf }] = await Promise.all([import('yaml'), import('../plainText')]);
  const { text, isMisread } = plainTextOf(await readFile(path).catch(cannotRead(path)));
  if (isMisread) throw new Error(`The text of ${path} would be garbled: save it as UTF-8.`);
  if (text.trim() === '') throw new Error(`${path} is empty.`);
  try {
    return parse(text);
  } catch (error) {
    throw new Error(`${path} is not valid YAML: ${(error as Error).message.split(':\n')[0]}`);
  }
}

/** The form that `readSubmission` reads. `paths` maps its file fields to files, skipping those not given. */
export function buildForm(content: unknown, paths: Record<string, string | undefined>): Promise<FormData> {
  return formOf({ content: JSON.stringify(content) }, paths);
}
