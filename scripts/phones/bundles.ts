import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expo } from '../expo';

/** Hermes's compiler is not published for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the app for both phones, as bytecode where there is a compiler. */
export async function exportPhoneBundles(folder: string, env: Record<string, string>) {
  const format = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  await expo(['export', '-p', 'ios', '-p', 'android', '--output-dir', folder, ...format], env);
  const { fileMetadata } = JSON.parse(await readFile(join(folder, 'metadata.json'), 'utf8'));
  return ['ios', 'android'].map((platform) => ({
    platform,
    file: join(folder, fileMetadata[platform].bundle),
  }));
}
