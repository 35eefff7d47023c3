import {
  accountIdsSchema,
  appleSignInSchema,
  codeSentSchema,
  deletionsSchema,
  emailSignInSchema,
  sessionSchema,
} from '@english-podcast/core/wire/accounts';
import { lt } from 'drizzle-orm';
import { bearerToken } from '../http/access';
import type { Job } from '../jobs/jobs';
import type { Subject } from '../subject';
import { fetchRefreshToken, verifyAppleToken } from './apple';
import { deleteAccount, findDeleted } from './deletion';
import { redeemCode, sendCode } from './emailCodes';
import { closeSession, openSession } from './sessions';
import { rateLimits, signInCodes } from './tables';

const forgetExpired: Job = {
  name: 'forget-expired-codes',
  daily: true,
  async run({ db, now }) {
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now()));
    await db.delete(rateLimits).where(lt(rateLimits.resetsAt, now()));
  },
};

function nameFromEmail(email = ''): string {
  return email.split('@')[0] ?? '';
}

export const accounts: Subject = {
  jobs: [forgetExpired],

  async describe({ settings }) {
    return settings.SMTP_URL
      ? []
      : ['Local mode: sign-in codes are printed here. Set SMTP_URL to mail them.'];
  },

  routes(app, context) {
    app.post(
      '/auth/email',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Without a code, sends one. With it, signs in, creating the account the first time.',
          body: emailSignInSchema,
          response: { 200: sessionSchema, 202: codeSentSchema },
        },
      },
      async (request, reply) => {
        const { email, code } = request.body;
        if (code === undefined) {
          await sendCode(context, email, request.ip);
          return reply.code(202).send({ sentTo: context.settings.SMTP_URL ? 'email' : 'terminal' });
        }
        await redeemCode(context, email, code);
        return openSession(context, { authSubject: `email:${email}`, displayName: nameFromEmail(email) });
      },
    );

    app.post(
      '/auth/apple',
      {
        config: { access: 'public' },
        schema: { summary: 'Signs in with Apple', body: appleSignInSchema, response: { 200: sessionSchema } },
      },
      async ({ body }) => {
        const { subject, email } = await verifyAppleToken(context, body.identityToken, body.nonce);
        return openSession(context, {
          authSubject: `apple:${subject}`,
          displayName: body.displayName || nameFromEmail(email),
          appleRefreshToken:
            body.authorizationCode && (await fetchRefreshToken(context, body.authorizationCode)),
        });
      },
    );

    app.delete(
      '/auth/session',
      { config: { access: 'learner' }, schema: { summary: 'Ends the session of this token' } },
      async (request, reply) => {
        await closeSession(context, bearerToken(request));
        return reply.code(204).send();
      },
    );

    app.delete(
      '/account',
      { config: { access: 'learner' }, schema: { summary: 'Erases the account and all of its records' } },
      async ({ learner }, reply) => {
        await deleteAccount(context, learner.id);
        return reply.code(204).send();
      },
    );

    app.post(
      '/auth/deletions',
      {
        config: { access: 'public' },
        schema: {
          summary: 'Which of these accounts were deleted, so that a device can erase its copy',
          body: accountIdsSchema,
          response: { 200: deletionsSchema },
        },
      },
      async ({ body }) => ({ deleted: await findDeleted(context, body.userIds) }),
    );
  },
};
