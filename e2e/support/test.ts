import { test as base, expect } from '@playwright/test';
import { createStorage } from '../../apps/server/test/support/dataFolder';
import { spawnServer } from '../../apps/server/test/support/program';
import { openAs } from './device';

type Server = Awaited<ReturnType<typeof spawnServer>> & { dataDir: string };
type Learner = Awaited<ReturnType<Server['signIn']>>;
type StartAs = (options?: { pro?: boolean; prepare?(learner: Learner): unknown }) => Promise<Learner>;

export const test = base.extend<
  { startAs: StartAs; noPageErrors: void },
  { server: Server; serverEnv: object }
>({
  serverEnv: [{}, { scope: 'worker', option: true }],

  /** The real program, with the starter library. */
  server: [
    async ({ serverEnv }, use) => {
      const storage = await createStorage();
      const server = await spawnServer({ ...storage.env, ...serverEnv });
      await use({ ...server, dataDir: storage.env.DATA_DIR });
      await server.stop();
      await storage.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Signs a new learner in over the API, lets `prepare` fill the account, and opens the app on Home. */
  startAs: async ({ page, server }, use) => {
    await use(async ({ pro, prepare } = {}) => {
      const learner = await server.signIn({ pro });
      await prepare?.(learner);
      await openAs(page, server.url, learner);
      return learner;
    });
  },

  noPageErrors: [
    async ({ page }, use) => {
      const errors: string[] = [];
      // expo-video's web build drops the promise of a play() that a pause or a new source cuts short.
      page.on(
        'pageerror',
        (error) => /play\(\) request was interrupted/.test(error.message) || errors.push(error.message),
      );
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
