import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileFault } from '../fileFault';
import { SubtitleError } from './error';
import { MAX_SUBTITLE_BYTES } from './limits';

export interface SubtitleFile {
  name: string;
  bytes: Uint8Array;
}

/** Reads one byte past the limit at most, which is enough for the import to refuse the file. */
export async function readSubtitleFile(path: string): Promise<SubtitleFile> {
  const bytes = await buffer(createReadStream(path, { end: MAX_SUBTITLE_BYTES })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new SubtitleError(fileFault('read', path, error));
    },
  );
  return { name: basename(path), bytes };
}
