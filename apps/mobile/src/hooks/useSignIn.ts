import type { LearnerLevel } from '@english-podcast/core/levels';
import type { CodeSent, Session } from '@english-podcast/core/wire/accounts';
import { useState } from 'react';
import { api, failureOf } from '../lib/api';
import { askApple } from '../services/appleSignIn';
import { beginSession } from '../stores/account';
import { setPreference } from '../stores/activity';

const EXPLAINED_CODES = ['wrong_code', 'too_many_tries', 'too_many_codes', 'mail_unavailable'] as const;

function problemOf(error: unknown) {
  const failure = failureOf(error);
  if (failure.kind !== 'refused') return failure.kind;
  return EXPLAINED_CODES.find((code) => code === failure.code) ?? 'failed';
}

export function useSignIn(level: LearnerLevel | undefined) {
  const [sent, setSent] = useState<CodeSent & { email: string }>();
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<ReturnType<typeof problemOf>>();

  function attempt(step: () => Promise<void>): void {
    if (isBusy) return;
    setBusy(true);
    setProblem(undefined);
    step()
      .catch((error: unknown) => setProblem(problemOf(error)))
      .finally(() => setBusy(false));
  }

  async function signIn(path: string, proof: object): Promise<void> {
    await beginSession((await api.post<Session>(path, proof)).data);
    if (level) setPreference('level', level);
  }

  return {
    sent,
    isBusy,
    problem,
    sendCode: (email: string) =>
      attempt(async () => setSent({ ...(await api.post<CodeSent>('/auth/email', { email })).data, email })),
    redeemCode: (code: string) => attempt(() => signIn('/auth/email', { email: sent?.email, code })),
    withApple: () =>
      attempt(async () => {
        const credential = await askApple();
        if (credential) await signIn('/auth/apple', credential);
      }),
    changeEmail() {
      setSent(undefined);
      setProblem(undefined);
    },
  };
}

export type SignIn = ReturnType<typeof useSignIn>;
