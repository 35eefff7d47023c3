import { randomUUID } from 'node:crypto';

/** Calls a server over HTTP. Each call resolves to `{ status, body, headers }`. */
export function createClient(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  return {
    call,
    get: (path: string, headers?: object) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => call('POST', path, body),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    delete: (path: string) => call('DELETE', path),
  };
}

export function newEmail() {
  return `learner-${randomUUID().slice(0, 8)}@example.com`;
}

/** The last code that a server in local mode printed for an address. */
export function codeIn(printed: string[], email: string) {
  return printed.findLast((line) => line.startsWith(`Sign-in code for ${email}:`))?.split(': ')[1];
}

export async function signIn(
  url: string,
  readCode: (email: string) => string | undefined | Promise<string>,
  { email = newEmail(), pro = false } = {},
) {
  const anonymous = createClient(url);
  await anonymous.post('/auth/email', { email });
  const { body: session } = await anonymous.post('/auth/email', { email, code: await readCode(email) });
  const client = createClient(url, session.token);
  if (pro) await client.post('/billing/purchase', { planId: 'yearly' });
  return { ...client, email, token: session.token, user: session.user };
}

export type Learner = Awaited<ReturnType<typeof signIn>>;
