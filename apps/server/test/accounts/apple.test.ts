import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, exportPKCS8, generateKeyPair, SignJWT } from 'jose';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sha256 } from '../../src/secrets';
import { createClient } from '../support/client';
import { startTestServer } from '../support/server';

const revoked: string[] = [];
let server, apple, appleKeys;
let keyServerIsDown = true;

beforeAll(async () => {
  appleKeys = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(appleKeys.publicKey)), kid: 'one', alg: 'RS256' }];
  apple = createServer(async (request, response) => {
    const form = new URLSearchParams(await text(request));
    if (request.url === '/auth/revoke') revoked.push(form.get('token'));
    response.statusCode = keyServerIsDown ? 502 : 200;
    response.end(JSON.stringify({ keys, refresh_token: `refresh-${form.get('code')}` }));
  });
  await new Promise((listening) => apple.listen(0, '127.0.0.1', listening));
  server = await startTestServer({
    APPLE_URL: `http://127.0.0.1:${apple.address().port}`,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: await exportPKCS8((await generateKeyPair('ES256', { extractable: true })).privateKey),
  });
});
afterAll(() => Promise.all([server.stop(), apple.close()]));

async function credential(claims = {}, key = appleKeys.privateKey) {
  const nonce = randomUUID();
  const identityToken = await new SignJWT({
    iss: 'https://appleid.apple.com',
    aud: server.context.settings.APPLE_BUNDLE_ID,
    sub: 'subject-1',
    exp: Math.floor(Date.now() / 1000) + 600,
    nonce: sha256(nonce),
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'one' })
    .sign(key);
  return { identityToken, nonce };
}

const signIn = (body) => server.anonymous.post('/auth/apple', body);

test("an outage of Apple's key server is a 503, not a refusal", async () => {
  const { status } = await signIn(await credential());
  keyServerIsDown = false;
  expect(status).toBe(503);
});

test('one Apple subject is one account, and keeps the name that came the first time', async () => {
  const first = await signIn({ ...(await credential()), displayName: 'Learner' });
  const second = await signIn(await credential());
  expect(second.body.user).toEqual({ ...first.body.user, displayName: 'Learner' });
});

test.each([
  ['another audience', { aud: 'another.app' }],
  ['another issuer', { iss: 'https://example.com' }],
  ['a past expiry', { exp: 1 }],
  ['another nonce', { nonce: sha256('another') }],
])('a token with %s is refused', async (_name, claims) => {
  expect((await signIn(await credential(claims))).status).toBe(401);
});

test('a token that Apple did not sign is refused', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  expect((await signIn(await credential({}, privateKey))).status).toBe(401);
});

test('a token works once', async () => {
  const body = await credential();
  expect([(await signIn(body)).status, (await signIn(body)).status]).toEqual([200, 401]);
});

test("deleting the account revokes Apple's grant", async () => {
  const { body } = await signIn({ ...(await credential({ sub: 'subject-2' })), authorizationCode: 'abc' });
  await createClient(server.url, body.token).delete('/account');
  expect(revoked).toEqual(['refresh-abc']);
});
