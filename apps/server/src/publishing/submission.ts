import { buffer } from 'node:stream/consumers';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { invalidField } from '../http/errors';
import { parseInput, readForm } from '../http/forms';

export { invalidField };

const FILE_RULES = { most: 24, maxBytes: () => 20 * 1024 ** 2, store: buffer };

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
): Promise<Submission<z.output<Schema>>> {
  const { content, files } = request.isMultipart()
    ? await readContentForm(request)
    : { content: request.body, files: new Map<string, Buffer>() };
  const parsed = parseInput(schema, content, 'content');
  const expected = fileFields(parsed);
  const stray = [...files.keys()].find((field) => !expected.includes(field));
  if (stray !== undefined)
    throw invalidField(stray, `is not one of this call's files (${expected.join(', ')})`);
  return { content: parsed, files };
}

async function readContentForm(request: FastifyRequest): Promise<Submission<unknown>> {
  const {
    fields: { content },
    files,
  } = await readForm(request, FILE_RULES);
  try {
    return { content: typeof content === 'string' ? JSON.parse(content) : content, files };
  } catch {
    throw invalidField('content', 'must be JSON');
  }
}
