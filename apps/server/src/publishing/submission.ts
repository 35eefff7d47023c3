import { buffer } from 'node:stream/consumers';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { invalidField } from '../http/errors';
import { parseInput, readForm } from '../http/forms';

const USUAL_LIMITS = { files: 24, megabytes: 20 };

export interface Submission<Content> {
  content: Content;
  /** By the name of their form field. */
  files: Map<string, Buffer>;
}

/** Reads a JSON body, or a form whose field `content` holds that JSON beside the files that go with it. */
export async function readSubmission<Schema extends z.ZodType>(
  request: FastifyRequest,
  schema: Schema,
  fileFields: (content: z.output<Schema>) => string[],
  limits = USUAL_LIMITS,
): Promise<Submission<z.output<Schema>>> {
  const { content, files } = request.isMultipart()
    ? await readContentForm(request, limits)
    : { content: request.body, files: new Map<string, Buffer>() };
  const parsed = parseInput(schema, content, 'content');
  const expected = fileFields(parsed);
  const stray = [...files.keys()].find((field) => !expected.includes(field));
  if (stray !== undefined)
    throw invalidField(stray, `is not one of this call's files (${expected.join(', ')})`);
  return { content: parsed, files };
}

async function readContentForm(
  request: FastifyRequest,
  limits: typeof USUAL_LIMITS,
): Promise<Submission<unknown>> {
  const {
    fields: { content },
    files,
  } = await readForm(request, {
    most: limits.files,
    maxBytes: () => limits.megabytes * 1024 ** 2,
    store: buffer,
  });
  try {
    return { content: typeof content === 'string' ? JSON.parse(content) : content, files };
  } catch {
    throw invalidField('content', 'must be JSON');
  }
}
