import { startServer } from '../server';
import { readSettings } from '../settings';
import { subjects } from '../subjects';
import { saveEditorAccess } from './editorApi';

export async function serve({ port, dataDir }: { port?: string; dataDir: string }): Promise<void> {
  const settings = readSettings({ ...process.env, PORT: port ?? process.env.PORT, DATA_DIR: dataDir });
  const server = await startServer(settings, { now: () => new Date(), print: console.log });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop().finally(() => process.exit()));
  }
  await saveEditorAccess(dataDir, { server: server.url, token: server.editorToken });
  console.log(`English Podcast Learning is ready at ${server.url}`);
  for (const subject of Object.values(subjects)) {
    for (const line of (await subject.describe?.(server.context)) ?? []) console.log(line);
  }
}
