import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { codeIn, createClient, signIn } from './client';
import { createStorage } from './dataFolder';

/** The real server in this process, on a free loopback port. Pass DATA_DIR to reopen stored data. */
export async function startTestServer(env: Record<string, string> = {}) {
  const storage = env.DATA_DIR ? undefined : await createStorage();
  const printed: string[] = [];
  let clockOffsetMs = 0;
  const settings = readSettings({
    PORT: '0',
    STARTER_LIBRARY: 'false',
    SPEECH: 'false',
    TRANSLATION_MODEL: 'off',
    ...storage?.env,
    ...env,
  });
  const server = await startServer(settings, {
    now: () => new Date(Date.now() + clockOffsetMs),
    print: (line) => printed.push(line),
  });
  return {
    ...server,
    printed,
    anonymous: createClient(server.url),
    editor: createClient(server.url, server.editorToken),
    signIn: (options?: { email?: string; pro?: boolean }) =>
      signIn(server.url, (email) => codeIn(printed, email), options),
    advanceClock: (ms: number) => void (clockOffsetMs += ms),
    async stop() {
      await server.stop();
      await storage?.remove();
    },
  };
}
