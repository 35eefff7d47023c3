import { connect, createServer, type Socket } from 'node:net';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { queryRows } from '../../src/db/database';
import { subjects } from '../../src/subjects';
import { codeIn, createClient, newEmail } from '../support/client';
import { createStorage } from '../support/dataFolder';
import { spawnServer } from '../support/program';
import { startTestServer } from '../support/server';
import { createWriter } from './writer';

async function storage() {
  const { env, remove } = await createStorage();
  onTestFinished(remove);
  return env;
}

/** A loopback relay to the test database, which can be cut and mended. */
async function relayTo(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const relay = createServer((client) => {
    const database = connect(Number(target.port), target.hostname);
    for (const socket of [client, database]) sockets.add(socket.on('error', () => undefined));
    client.pipe(database).pipe(client);
  });
  const listen = (port: number) => new Promise((listening) => relay.listen(port, '127.0.0.1', listening));
  await listen(0);
  const url = Object.assign(new URL(databaseUrl), { port: relay.address().port });
  function cut() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(cut);
  return { url: url.href, cut, mend: () => listen(Number(url.port)) };
}

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  test('two servers that start together share one library, sign-ins, limits, media and daily jobs', async () => {
    const env = { ...(await storage()), STARTER_LIBRARY: 'true' };
    const [one, two] = await Promise.all([startTestServer(env), startTestServer(env)]);
    onTestFinished(() => Promise.all([one.stop(), two.stop()]));

    const email = newEmail();
    await one.anonymous.post('/auth/email', { email });
    const { token } = (await two.anonymous.post('/auth/email', { email, code: codeIn(one.printed, email) }))
      .body;
    const learner = createClient(one.url, token);
    const { items } = (await learner.get('/videos')).body;
    expect(items).toHaveLength(18);
    expect(
      (await two.anonymous.get((await learner.get(`/videos/${items[0].id}/playback`)).body.url)).status,
    ).toBe(200);

    const statuses = [];
    for (const server of [one, two, one, two, one, two]) {
      statuses.push((await server.anonymous.post('/auth/email', { email })).status);
    }
    expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);

    const daily = Object.values(subjects).flatMap(({ jobs = [] }) =>
      jobs.filter((job) => job.daily).map(({ name }) => name),
    );
    const finished = sql`select name from pgboss.job where state = 'completed' and data ? 'date'`;
    await vi.waitFor(async () => {
      const runs = await queryRows<{ name: string }>(one.context.db, finished);
      expect(runs.map(({ name }) => name).sort()).toEqual(daily.sort());
    }, 40_000);
  }, 180_000);

  test('while the database is away calls get a 503, and the server carries on when it is back', async () => {
    const env = await storage();
    const relay = await relayTo(env.DATABASE_URL);
    const server = await spawnServer({ ...env, DATABASE_URL: relay.url, STARTER_LIBRARY: 'false' });
    onTestFinished(() => server.stop());
    const learner = await server.signIn();
    const writer = createWriter(learner);
    await writer.save(server.url, 5);

    const underWay = writer.save(server.url, 500);
    relay.cut();
    expect([200, 503]).toContain((await underWay).status);
    expect((await writer.save(server.url)).body.error.code).toBe('database_unavailable');
    expect((await learner.get('/health')).status).toBe(503);

    await relay.mend();
    expect((await writer.save(server.url)).status).toBe(200);
    expect(await writer.lostOn(server.url)).toEqual([]);
  }, 120_000);
});
