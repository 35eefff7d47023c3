import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import { ApiError, invalidField } from '../http/errors';
import { parseInput, readForm } from '../http/forms';
import { SubtitleError } from '../subtitles/error';
import { readSubtitleFile } from '../subtitles/file';
import { MAX_SUBTITLE_BYTES } from '../subtitles/limits';
import { SupplyError } from './errors';
import type { UploadField } from './tables';
import { inWorkFolder } from './workFolder';

export type Uploads = Partial<Record<UploadField, { name: string; path: string; sha256: string }>>;

const MAX_BYTES: Record<UploadField, number> = {
  video: 4 * 1024 ** 3,
  subtitles: MAX_SUBTITLE_BYTES,
  zh: MAX_SUBTITLE_BYTES,
  timing: MAX_SUBTITLE_BYTES,
  thumbnail: 20 * 1024 ** 2,
};

/** Reads a request that is JSON, or a form with files. The files last until `use` is done. */
export function withSubmission<Schema extends z.ZodType, Result>(
  context: Context,
  request: FastifyRequest,
  schema: Schema,
  use: (fields: z.infer<Schema>, uploads: Uploads) => Promise<Result>,
): Promise<Result> {
  return inWorkFolder(context, `upload-${randomUUID()}`, async (folder) => {
    const { fields, uploads } = request.isMultipart()
      ? await readUploads(request, folder)
      : { fields: request.body ?? {}, uploads: {} };
    return use(parseInput(schema, fields, 'body'), uploads).catch((fault: unknown) => {
      const isEditors = fault instanceof SubtitleError || fault instanceof SupplyError;
      throw isEditors ? new ApiError(422, 'cannot_import', fault.message) : fault;
    });
  });
}

export async function uploadedSubtitles(upload: Uploads[UploadField]) {
  return upload && { ...(await readSubtitleFile(upload.path)), name: upload.name };
}

function maxBytes(field: string): number {
  if (!Object.hasOwn(MAX_BYTES, field)) throw invalidField(field, 'is not a file that this call takes');
  return MAX_BYTES[field as UploadField];
}

async function readUploads(request: FastifyRequest, folder: string) {
  const { fields, files } = await readForm(request, {
    most: Object.keys(MAX_BYTES).length,
    maxBytes,
    async store(chunks, field, fileName) {
      const path = join(folder, field);
      return { name: fileName || field, path, sha256: await save(chunks, path) };
    },
  });
  const uploads: Uploads = Object.fromEntries(files);
  return { fields, uploads };
}

async function save(chunks: AsyncIterable<Buffer>, path: string): Promise<string> {
  const hash = createHash('sha256');
  async function* hashed() {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(hashed, createWriteStream(path));
  return hash.digest('hex');
}
