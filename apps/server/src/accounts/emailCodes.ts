import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@english-podcast/core/accounts/credentials';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { sha256 } from '../secrets';
import { deliverCode } from './mail';
import { type Limit, refund, resetLimits, spend } from './rateLimit';
import { signInCodes } from './tables';

const CODE_MINUTES = 10;
const SENDS: Limit = { name: 'sends', most: 5, windowMinutes: 60 };
const TRIES: Limit = { name: 'tries', most: 5, windowMinutes: CODE_MINUTES };
/** High, because a campus or a mobile network puts many learners behind one address. */
const SENDS_FROM_ONE_CLIENT: Limit = { name: 'client-sends', most: 300, windowMinutes: 60 };

export async function sendCode(context: Context, email: string, clientAddress: string): Promise<void> {
  const clientMaySend =
    !context.settings.SMTP_URL || (await spend(context, SENDS_FROM_ONE_CLIENT, clientAddress));
  if (!clientMaySend || !(await spend(context, SENDS, email))) {
    throw new ApiError(429, 'too_many_codes', 'Too many codes were asked for. Try again in an hour.');
  }
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const pending = {
    codeHash: sha256(`${email}:${code}`),
    expiresAt: new Date(context.now().getTime() + CODE_MINUTES * 60_000),
  };
  await context.db
    .insert(signInCodes)
    .values({ emailHash: sha256(email), ...pending })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: pending });
  await resetLimits(context, [TRIES], email);
  try {
    await deliverCode(context, email, code, CODE_MINUTES);
  } catch (err) {
    context.log.error({ err }, 'A sign-in code could not be mailed');
    // A code that stayed alive would give free guesses for every refunded send.
    await context.db.delete(signInCodes).where(eq(signInCodes.emailHash, sha256(email)));
    await refund(context, SENDS, email);
    throw new ApiError(503, 'mail_unavailable', 'The code could not be mailed. Try again shortly.');
  }
}

export async function redeemCode(context: Context, email: string, code: string): Promise<void> {
  if (!(await spend(context, TRIES, email))) {
    throw new ApiError(429, 'too_many_tries', 'Too many wrong codes. Ask for a new one.');
  }
  const redeemed = await context.db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.emailHash, sha256(email)),
        eq(signInCodes.codeHash, sha256(`${email}:${code}`)),
        gt(signInCodes.expiresAt, context.now()),
      ),
    )
    .returning();
  if (redeemed.length === 0) throw new ApiError(401, 'wrong_code', 'The code is wrong or has expired.');
  await resetLimits(context, [SENDS, TRIES], email);
}
