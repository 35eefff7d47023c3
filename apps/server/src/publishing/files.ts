import { createHash } from 'node:crypto';
import type { Context } from '../context';

export function fingerprint(...contents: Uint8Array[]): string {
  return contents
    .reduce((hash, bytes) => hash.update(bytes), createHash('sha256'))
    .digest('hex')
    .slice(0, 16);
}

/** Public files are cached for good, so each is named after its content. */
export async function storePublicFile(
  { media }: Context,
  folder: string,
  bytes: Uint8Array,
  extension: string,
) {
  const key = `public/${folder}/${fingerprint(bytes)}.${extension}`;
  await media.write(key, bytes);
  return key;
}
