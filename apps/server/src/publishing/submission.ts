import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { ApiError } from '../http/errors';

const LIMITS = { fileSize: 20 * 1024 * 1024, files: 24, fields: 1 };

export interface Submission<Content> {
  content: Content;
  /** By the name of their form field. */
  files: Map<string, Buffer>;
}

export function invalidField(field: string, problem: string): ApiError {
  return new ApiError(400, 'invalid_request', `${field}: ${problem}`);
}

/** Reads a JSON body, or a form whose field `content` holds that JSON beside the files that go with it. */
export async function readSubmission<Schema extends z.ZodType>(
  request: FastifyRequest,
  schema: Schema,
  fileFields: (content: z.output<Schema>) => string[],
): Promise<Submission<z.output<Schema>>> {
  const { content, files } = request.isMultipart()
    ? await readForm(request)
    : { content: request.body, files: new Map<string, Buffer>() };
  const result = schema.safeParse(content);
  if (!result.success) {
    const { path, message } = result.error.issues[0]!;
    throw invalidField(path.join('.') || 'content', message);
  }
  const expected = fileFields(result.data);
  const stray = [...files.keys()].find((field) => !expected.includes(field));
  if (stray !== undefined)
    throw invalidField(stray, `is not one of this call's files (${expected.join(', ')})`);
  return { content: result.data, files };
}

async function readForm(request: FastifyRequest): Promise<Submission<unknown>> {
  const files = new Map<string, Buffer>();
  let content: unknown;
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'file') files.set(part.fieldname, await part.toBuffer());
    else if (part.fieldname === 'content') content = part.value;
  }
  try {
    return { content: typeof content === 'string' ? JSON.parse(content) : content, files };
  } catch {
    throw invalidField('content', 'must be JSON');
  }
}
