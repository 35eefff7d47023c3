import type { AppleSignIn } from '@english-podcast/core/wire/accounts';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** Shows Apple's own sheet. Undefined when the learner closes it. */
export async function askApple(): Promise<AppleSignIn | undefined> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    return {
      identityToken: identityToken ?? '',
      nonce,
      authorizationCode: authorizationCode ?? undefined,
      displayName: fullName?.givenName ?? undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
}
