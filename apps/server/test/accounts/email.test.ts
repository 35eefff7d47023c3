import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { sessions } from '../../src/accounts/tables';
import { codeIn, newEmail } from '../support/client';
import { startTestServer } from '../support/server';

describe('in local mode', () => {
  let server;
  beforeAll(async () => (server = await startTestServer()) && server.stop);

  const ask = (email) => server.anonymous.post('/auth/email', { email });
  const redeem = (email, code) => server.anonymous.post('/auth/email', { email, code });
  const otherThan = (code) => (code === '000000' ? '000001' : '000000');

  test('the code is printed and never answered, and signs in once', async () => {
    const email = newEmail();
    expect(await ask(email)).toMatchObject({ status: 202, body: { sentTo: 'terminal' } });
    const code = codeIn(server.printed, email);
    const { status, body } = await redeem(email, code);
    expect(status).toBe(200);
    expect(body.user).toMatchObject({
      authSubject: `email:${email}`,
      nativeLang: 'zh',
      reminderTime: '20:00',
    });
    expect((await redeem(email, code)).status).toBe(401);
  });

  test('an address in other case is the same account', async () => {
    const first = await server.signIn();
    await ask(` ${first.email.toUpperCase()}`);
    const { body } = await redeem(first.email, codeIn(server.printed, first.email));
    expect(body.user.id).toBe(first.user.id);
  });

  test('a code expires after ten minutes', async () => {
    const email = newEmail();
    await ask(email);
    server.advanceClock(601_000);
    expect((await redeem(email, codeIn(server.printed, email))).body.error.code).toBe('wrong_code');
  });

  test('five guesses, even at once, use up a code', async () => {
    const email = newEmail();
    await ask(email);
    const code = codeIn(server.printed, email);
    const guesses = await Promise.all(Array.from({ length: 12 }, () => redeem(email, otherThan(code))));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(5);
    expect((await redeem(email, code)).status).toBe(429);
  });

  test('an address gets five codes an hour, and a sign-in resets the count', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 5; sent += 1) expect((await ask(email)).status).toBe(202);
    expect((await ask(email)).body.error.code).toBe('too_many_codes');
    await redeem(email, codeIn(server.printed, email));
    expect((await ask(email)).status).toBe(202);
  });

  test('tokens are stored hashed, and end at sign-out', async () => {
    const learner = await server.signIn();
    expect(JSON.stringify(await server.context.db.select().from(sessions))).not.toContain(learner.token);
    expect((await learner.delete('/auth/session')).status).toBe(204);
    expect((await learner.get('/billing/plans')).status).toBe(401);
  });

  test('a malformed request gets a 400 that names the field', async () => {
    expect((await ask('nobody')).body.error.message).toBe('email: must be an email address');
    expect((await redeem(newEmail(), '12')).body.error.message).toBe('code: must be 6 digits');
    expect((await server.anonymous.post('/auth/email')).status).toBe(400);
  });

  test('a proxied request is refused', async () => {
    const { body } = await server.anonymous.get('/health', { 'x-forwarded-for': '127.0.0.2' });
    expect(body.error.code).toBe('local_mode');
  });
});

describe('with SMTP', () => {
  const mails: { to: string; text: string }[] = [];
  let server, smtp, port;

  async function startSmtp() {
    smtp = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      closeTimeout: 10,
      async onData(stream, { envelope }, done) {
        const raw = Buffer.concat(await stream.toArray()).toString();
        mails.push({ to: envelope.rcptTo[0].address, text: raw.replaceAll('=\r\n', '') });
        done();
      },
    });
    await new Promise((listening) => smtp.listen(port ?? 0, '127.0.0.1', listening));
    port = (smtp.server.address() as AddressInfo).port;
  }
  const stopSmtp = () => new Promise((closed) => smtp.close(closed));

  async function signInByMail(email) {
    await server.anonymous.post('/auth/email', { email });
    const code = /code is (\d{6})/.exec(mails.findLast(({ to }) => to === email).text)[1];
    return server.anonymous.post('/auth/email', { email, code });
  }

  beforeAll(async () => {
    await startSmtp();
    server = await startTestServer({ SMTP_URL: `smtp://127.0.0.1:${port}`, LOG_LEVEL: 'silent' });
  });
  afterAll(() => Promise.all([server.stop(), stopSmtp()]));

  test('the code goes by mail only, and test purchases are closed', async () => {
    const { body } = await signInByMail(newEmail());
    expect(server.printed.join()).not.toContain('Sign-in code');
    const headers = { authorization: `Bearer ${body.token}` };
    expect((await server.anonymous.get('/billing/plans', headers)).body.purchasesOpen).toBe(false);
    const purchase = await server.anonymous.call('POST', '/billing/purchase', { planId: 'monthly' }, headers);
    expect(purchase.body.error.code).toBe('purchases_closed');
  });

  test('while SMTP is down the learner is told so, and signs in once it is back', async () => {
    const email = newEmail();
    await stopSmtp();
    for (let tries = 0; tries < 6; tries += 1) {
      const { status, body } = await server.anonymous.post('/auth/email', { email });
      expect([status, body.error.code]).toEqual([503, 'mail_unavailable']);
    }
    await startSmtp();
    expect((await signInByMail(email)).status).toBe(200);
  });
});
