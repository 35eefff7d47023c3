import { fileURLToPath } from 'node:url';

/** A file shipped with the package. The bundle in `apps/server/dist` lies as deep as this source file. */
export function packagePath(relativePath: string): string {
  return fileURLToPath(new URL(`../../../${relativePath}`, import.meta.url));
}
