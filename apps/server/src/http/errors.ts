import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { rootCause } from '../log';

/** A failure that the caller is told about. `code` is for programs, `message` for people. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function invalidField(field: string, problem: string): ApiError {
  return new ApiError(400, 'invalid_request', `${field}: ${problem}`);
}

/** The form parser's errors have no code. */
const DAMAGED_FORM = /^Multipart: |end of multipart data$/;
const DISK_FULL_CODES = /^(ENOSPC|EDQUOT|53100)$/;
const DATABASE_DOWN =
  /^(ECONN(REFUSED|RESET)|EPIPE|57P0\d|08\d{3}|Connection terminated|timeout exceeded|Client has encountered)/;
const NUL_IN_TEXT_CODES = /^(22021|22P05)$/;
/** A write that was under way when its account was deleted. */
const OWNER_IS_GONE = /_user_id_users_id_fk/;

function describeFailure(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return invalidField(`${field}`, `${issue.message}`);
  }
  if (error.statusCode === 413) {
    return new ApiError(413, 'too_large', 'The request is larger than this call accepts.');
  }
  if (error.statusCode && error.statusCode < 500) {
    const part = /^FST_(ERR_CTP|MP|INVALID|PROTO)_/.test(error.code) ? 'body' : 'address';
    return new ApiError(error.statusCode, 'invalid_request', `${part}: ${error.message}`);
  }
  if (DAMAGED_FORM.test(error.message)) return invalidField('body', 'is not a whole multipart form');
  const { code = '', message } = rootCause(error);
  if (NUL_IN_TEXT_CODES.test(code)) return invalidField('text', 'cannot hold the NUL character');
  if (OWNER_IS_GONE.test(message)) return new ApiError(401, 'unauthorized', 'This account has been deleted.');
  request.log.error({ err: error, req: request }, 'A request failed');
  if (DISK_FULL_CODES.test(code)) return new ApiError(507, 'disk_full', "The server's disk is full.");
  if (DATABASE_DOWN.test(code || message)) {
    return new ApiError(503, 'database_unavailable', 'The database cannot be reached. Try again shortly.');
  }
  return new ApiError(500, 'server_error', 'The server failed. Its log has the cause.');
}

export function sendFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message } = describeFailure(error, request);
  return reply.code(status).type('application/json').send({ error: { code, message } });
}
