import { expect, onTestFinished, test, vi } from 'vitest';
import { connect } from '../../src/db/connect';
import { createJobs } from '../../src/jobs/jobs';
import { createLog } from '../../src/log';
import { readSettings } from '../../src/settings';
import { createStorage } from '../support/dataFolder';

test('a job that ends while the database is away is recorded once it is back, and is not run again', async () => {
  const storage = await createStorage();
  const settings = readSettings({ ...storage.env, LOG_LEVEL: 'silent' });
  const log = createLog(settings);
  const connection = await connect(settings, log);
  let isAway = false;
  let outcomesRefused = 0;
  function executeSql(text: string, values) {
    if (!isAway) return connection.executeSql(text, values);
    if (text.includes('completed_on')) outcomesRefused += 1;
    return Promise.reject(new Error('Connection terminated'));
  }
  const run = vi.fn(async () => void (isAway = true));
  const jobs = createJobs({ ...connection, executeSql }, [{ name: 'once', run }], () => ({ log }));
  onTestFinished(() => jobs.stop().then(connection.close).then(storage.remove));

  await jobs.send('once');
  await vi.waitUntil(() => outcomesRefused > 0, 30_000);
  isAway = false;
  const states = async () => (await connection.executeSql('select state from pgboss.job')).rows;
  await expect.poll(states, { timeout: 30_000 }).toEqual([{ state: 'completed' }]);
  expect(run).toHaveBeenCalledTimes(1);
});
