import type { FastifyRequest } from 'fastify';
import { findLearner, type Learner } from '../accounts/sessions';
import type { Context } from '../context';
import { isSameSecret } from '../secrets';
import { isLoopback } from '../settings';
import { ApiError } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'public' | 'learner' | 'pro' | 'editor';
  }
  interface FastifyRequest {
    /** Set on routes whose access is `learner` or `pro`. */
    learner: Learner;
  }
}

const PROXY_HEADERS = ['forwarded', 'x-forwarded-for', 'x-forwarded-host', 'x-real-ip', 'via'];

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Local mode gives Pro away, so it must not end up on the internet by accident. */
export async function refuseOutsiders(request: FastifyRequest): Promise<void> {
  if (!isLoopback(request.hostname) || PROXY_HEADERS.some((name) => name in request.headers)) {
    throw new ApiError(
      403,
      'local_mode',
      'Local mode serves this computer only. Set SMTP_URL or OPEN_LOCAL_MODE.',
    );
  }
}

export function checkAccess(context: Context, editorToken: string) {
  return async (request: FastifyRequest): Promise<void> => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = bearerToken(request);
    if (access === 'editor') {
      if (isSameSecret(token, editorToken)) return;
      throw new ApiError(401, 'unauthorized', 'This call needs the editor token.');
    }
    const learner = token && (await findLearner(context, token));
    if (!learner) throw new ApiError(401, 'unauthorized', 'Sign in to use this call.');
    if (access === 'pro' && !learner.isPro) throw new ApiError(403, 'pro_required', 'This call is for Pro.');
    request.learner = learner;
  };
}
