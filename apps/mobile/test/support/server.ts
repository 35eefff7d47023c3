import { CODE, entitlementOf, FIRST, podcastFor, SECOND } from './fixtures';
import { phone } from './phone';

const LEARNERS = [FIRST, SECOND];
const NO_ITEMS = { items: [], nextCursor: null };

class Reply {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {}
}

export function refusal(status: number, code: string) {
  return new Reply(status, { error: { code, message: code } });
}

/** Keeps a route's answers back until the returned function gives one. */
export function holdAnswer(route: string) {
  let give;
  const answer = new Promise((resolve) => (give = resolve));
  server.routes[route] = () => answer;
  return give;
}

function sessionOf(learner) {
  return { token: learner.token, user: learner.user, entitlement: entitlementOf(learner, server.isPro) };
}

function newServer() {
  return {
    isPro: false,
    /** The first learner's words. */
    words: [],
    /** Every request that arrived: `{ route, learner, body, params }`. */
    requests: [],
    /** By "METHOD /path": fixed JSON, a `refusal`, or a function from the request to either. */
    routes: {
      'POST /auth/email': ({ body: { email, code } }) => {
        if (!code) return { sentTo: 'email' };
        if (code !== CODE) return refusal(400, 'wrong_code');
        return sessionOf(LEARNERS.find((learner) => learner.email === email));
      },
      'POST /auth/apple': () => sessionOf(FIRST),
      'POST /auth/deletions': { deleted: [] },
      'DELETE /auth/session': {},
      'DELETE /account': {},
      'GET /billing/entitlement': ({ learner }) => entitlementOf(learner, server.isPro),
      'POST /activity/sync': {},
      'PUT /progress': ({ body }) => body,
      'POST /vocab/sync': ({ learner, body }) => ({
        changes: learner === FIRST && !body.cursor ? server.words : [],
        cursor: 'synced',
        hasMore: false,
        historyLost: false,
      }),
      'GET /podcasts/today': () => podcastFor(server.isPro),
      'GET /categories': NO_ITEMS,
      'GET /videos': NO_ITEMS,
      'GET /lessons': NO_ITEMS,
      'GET /patterns': NO_ITEMS,
    },
  };
}

export const server = newServer();

export function resetServer() {
  Object.assign(server, newServer());
}

export function requestsTo(route: string) {
  return server.requests.filter((request) => request.route === route);
}

async function replyTo(config): Promise<Reply> {
  const request = {
    route: `${config.method.toUpperCase()} ${config.url}`,
    learner: LEARNERS.find(({ token }) => config.headers.get('Authorization') === `Bearer ${token}`),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    params: config.params,
  };
  server.requests.push(request);
  if (!request.learner && !request.route.startsWith('POST /auth/')) return refusal(401, 'unauthorized');
  const route = server.routes[request.route] ?? refusal(404, 'not_found');
  const answer = typeof route === 'function' ? await route(request) : route;
  return answer instanceof Reply ? answer : new Reply(200, answer);
}

export async function fakeAdapter(config) {
  const { AxiosError } = require('axios');
  if (!phone.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const { status, data } = await replyTo(config);
  const response = { status, data: JSON.stringify(data), headers: {}, config };
  if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
  return response;
}
