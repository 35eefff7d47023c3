import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { sha256 } from '../secrets';
import { type Limit, spend } from './rateLimit';

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 10_000;
/** Apple's identity tokens last a day at most. */
const NONCE_USES: Limit = { name: 'apple-nonce', most: 1, windowMinutes: 48 * 60 };
const BAD_TOKEN_CODES = /^ERR_(JWT_|JWS_|JWKS_NO_MATCHING_KEY|JOSE_(ALG_NOT_ALLOWED|NOT_SUPPORTED))/;

const keySets = new Map<string, import('jose').JWTVerifyGetKey>();

function refused(): ApiError {
  return new ApiError(401, 'bad_apple_token', "Apple's identity token was not accepted.");
}

export async function verifyAppleToken(context: Context, identityToken: string, nonce: string) {
  const { createRemoteJWKSet, jwtVerify } = await import('jose');
  const { APPLE_URL, APPLE_BUNDLE_ID } = context.settings;
  const keys = keySets.get(APPLE_URL) ?? createRemoteJWKSet(new URL('/auth/keys', APPLE_URL));
  keySets.set(APPLE_URL, keys);
  const { payload } = await jwtVerify<{ nonce?: string; email?: string }>(identityToken, keys, {
    issuer: ISSUER,
    audience: APPLE_BUNDLE_ID,
    algorithms: ['RS256'],
    requiredClaims: ['exp'],
    currentDate: context.now(),
  }).catch((error: { code?: string }) => {
    if (BAD_TOKEN_CODES.test(error.code ?? '')) throw refused();
    throw new ApiError(503, 'apple_unavailable', "Apple's key server cannot be reached. Try again shortly.");
  });
  if (!payload.sub || payload.nonce !== sha256(nonce) || !(await spend(context, NONCE_USES, nonce)))
    throw refused();
  return { subject: payload.sub, email: payload.email };
}

/** Calls Apple as this app. Without the team's key, or when Apple fails, the learner's request goes on. */
async function callApple({ settings, log }: Context, path: string, fields: Record<string, string>) {
  const { APPLE_URL, APPLE_BUNDLE_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = settings;
  if (!APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) return undefined;
  try {
    const { importPKCS8, SignJWT } = await import('jose');
    const secret = await new SignJWT({ iss: APPLE_TEAM_ID, aud: ISSUER, sub: APPLE_BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256'));
    const response = await fetch(new URL(path, APPLE_URL), {
      method: 'POST',
      body: new URLSearchParams({ client_id: APPLE_BUNDLE_ID, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple answered ${response.status}`);
    return response;
  } catch (err) {
    log.warn({ err }, `The call to Apple's ${path} failed`);
    return undefined;
  }
}

/** The token that account deletion must later revoke. */
export async function fetchRefreshToken(context: Context, code: string): Promise<string | undefined> {
  const response = await callApple(context, '/auth/token', { grant_type: 'authorization_code', code });
  const tokens = (await response?.json()) as { refresh_token?: string } | undefined;
  return tokens?.refresh_token;
}

export async function revokeRefreshToken(context: Context, token: string): Promise<void> {
  await callApple(context, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
}
