import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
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
const FORM_LIMITS = { fileSize: MAX_BYTES.video + 1, files: 5, fields: 20, fieldSize: 4096 };

/** Reads a request that is JSON, or a form with files. The files last until `use` is done. */
export function withSubmission<Schema extends z.ZodType, Result>(
  context: Context,
  request: FastifyRequest,
  schema: Schema,
  use: (fields: z.infer<Schema>, uploads: Uploads) => Promise<Result>,
): Promise<Result> {
  return inWorkFolder(context, `upload-${randomUUID()}`, async (folder) => {
    const { fields, uploads } = request.isMultipart()
      ? await readForm(request, folder)
      : { fields: request.body ?? {}, uploads: {} };
    const { data, error } = schema.safeParse(fields);
    const [issue] = error?.issues ?? [];
    if (error) throw invalid(`${issue?.path.join('.') || 'body'}: ${issue?.message}`);
    return use(data, uploads).catch((fault: unknown) => {
      const isEditors = fault instanceof SubtitleError || fault instanceof SupplyError;
      throw isEditors ? new ApiError(422, 'cannot_import', fault.message) : fault;
    });
  });
}

export function invalid(message: string): ApiError {
  return new ApiError(400, 'invalid_request', message);
}

export async function uploadedSubtitles(upload: Uploads[UploadField]) {
  return upload && { ...(await readSubtitleFile(upload.path)), name: upload.name };
}

async function readForm(request: FastifyRequest, folder: string) {
  const fields = new Map<string, unknown>();
  const uploads: Uploads = {};
  for await (const part of request.parts({ limits: FORM_LIMITS })) {
    if (part.type === 'field') {
      fields.set(part.fieldname, part.value);
      continue;
    }
    if (!Object.hasOwn(MAX_BYTES, part.fieldname))
      throw invalid(`${part.fieldname}: is not a file that this call takes`);
    const field = part.fieldname as UploadField;
    const path = join(folder, field);
    uploads[field] = { name: part.filename || field, path, sha256: await save(part.file, path, field) };
  }
  return { fields: Object.fromEntries(fields), uploads };
}

async function save(file: AsyncIterable<Buffer>, path: string, field: UploadField): Promise<string> {
  const hash = createHash('sha256');
  async function* measured() {
    let bytes = 0;
    for await (const chunk of file) {
      bytes += chunk.length;
      if (bytes > MAX_BYTES[field]) {
        throw new ApiError(
          413,
          'too_large',
          `${field}: is larger than the limit of ${MAX_BYTES[field] / 1024 ** 2} MB`,
        );
      }
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(measured, createWriteStream(path));
  return hash.digest('hex');
}
