import { startStandInPlatform } from '../../apps/server/test/curation/standInPlatform';
import { runProgram } from '../../apps/server/test/support/program';
import { test as base, expect } from './test';

type Platform = Awaited<ReturnType<typeof startStandInPlatform>>;

/** A server with an empty catalogue that can reach the stand-in platform, and the editor's command line. */
export const test = base.extend<{ cli(...args: string[]): Promise<string> }, { platform: Platform }>({
  platform: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const platform = await startStandInPlatform();
      await use(platform);
      await platform.stop();
    },
    { scope: 'worker' },
  ],

  serverEnv: [({ platform }, use) => use({ ...platform.env, STARTER_LIBRARY: 'false' }), { scope: 'worker' }],

  cli: ({ server }, use) =>
    use(async (...args) => {
      const { stdout, stderr } = await runProgram(args, { DATA_DIR: server.dataDir });
      expect(stderr).toBe('');
      return stdout;
    }),
});

/** The videos of a category, once the ingest has published this many. */
export async function publishedIn(learner, categoryId: string, count: number) {
  const list = async () => (await learner.get(`/videos?categoryId=${categoryId}`)).body.items;
  await expect.poll(list, { timeout: 120_000 }).toHaveLength(count);
  return list();
}
