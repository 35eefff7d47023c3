import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { explainIssue, plainMessages } from '../validation';
import { ApiError } from './errors';

interface FileRules<Stored> {
  most: number;
  /** Throws for a field that the call does not take. */
  maxBytes(field: string): number;
  store(chunks: AsyncIterable<Buffer>, field: string, fileName: string): Promise<Stored>;
}

const MAX_FIELDS = 20;

async function* withinLimit({ file, fieldname }: MultipartFile, maxBytes: number): AsyncIterable<Buffer> {
  let bytes = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    bytes += chunk.length;
    if (bytes > maxBytes) {
      const message = `${fieldname}: is larger than the limit of ${maxBytes / 1024 ** 2} MB`;
      throw new ApiError(413, 'too_large', message);
    }
    yield chunk;
  }
}

/** A multipart form's text fields, and its files as they were stored. */
export async function readForm<Stored>(request: FastifyRequest, rules: FileRules<Stored>) {
  const fields = new Map<string, unknown>();
  const files = new Map<string, Stored>();
  // The parser's own limit on a file would cut it short without an error.
  const limits = { fileSize: Infinity, files: rules.most, fields: MAX_FIELDS };
  for await (const part of request.parts({ limits })) {
    const { fieldname: field } = part;
    if (part.type === 'field') fields.set(field, part.value);
    else files.set(field, await rules.store(withinLimit(part, rules.maxBytes(field)), field, part.filename));
  }
  return { fields: Object.fromEntries(fields), files };
}

/** For input that a route's own schema cannot check, because it may come in a form. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown, name: string) {
  const result = schema.safeParse(value, plainMessages);
  if (result.success) return result.data;
  throw new ApiError(400, 'invalid_request', explainIssue(result.error, name));
}
