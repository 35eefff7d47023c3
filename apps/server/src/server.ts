import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import type { Context } from './context';
import { connect } from './db/connect';
import { remember } from './db/serverState';
import { createApp } from './http/app';
import { createJobs } from './jobs/jobs';
import { createLog } from './log';
import { MediaStore } from './media/store';
import { newSecret } from './secrets';
import { isLoopback, mediaFolderOf, type Settings } from './settings';
import { subjects } from './subjects';

async function loadStarterLibrary(context: Context): Promise<void> {
  for (const [name, subject] of Object.entries(subjects)) {
    if (!subject.loadStarter) continue;
    await remember(context.db, `starter:${name}`, async () => {
      await subject.loadStarter?.(context);
      return context.now().toISOString();
    });
  }
}

function addressOf(host: string, port: number): string {
  const isEveryInterface = host === '0.0.0.0' || host === '::';
  if (isEveryInterface || (isLoopback(host) && host.includes(':'))) return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export async function startServer(settings: Settings, { now, print }: Pick<Context, 'now' | 'print'>) {
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const log = createLog(settings);
  const connection = await connect(settings, log);
  const { db, exclusively } = connection;
  try {
    const signingSecret = await exclusively(() => remember(db, 'signingSecret', newSecret));
    const editorToken =
      settings.EDITOR_TOKEN ?? (await exclusively(() => remember(db, 'editorToken', newSecret)));
    const media = new MediaStore(mediaFolderOf(settings), signingSecret, now);
    const allJobs = Object.values(subjects).flatMap((subject) => subject.jobs ?? []);
    const jobs = createJobs(connection, allJobs, () => context);
    const context: Context = { settings, db, media, jobs, log, now, print };
    if (settings.STARTER_LIBRARY) await exclusively(() => loadStarterLibrary(context));

    const app = await createApp(context, Object.values(subjects), editorToken);
    await app.listen({ host: settings.HOST, port: settings.PORT });
    jobs.start();
    return {
      url: addressOf(settings.HOST, (app.server.address() as AddressInfo).port),
      editorToken,
      context,
      async stop() {
        await app.close();
        await jobs.stop();
        await connection.close();
      },
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
