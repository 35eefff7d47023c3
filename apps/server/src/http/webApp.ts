import { join } from 'node:path';
import { z } from 'zod';
import { packagePath } from '../paths';
import type { App } from './app';

/** Files in these folders carry a hash of their content in their names. */
const HASHED_FOLDERS = ['_expo', 'assets'];

export const defaultWebFolder = packagePath('apps/mobile/dist');

export function serveWebApp(app: App, folder: string): void {
  const options = { config: { access: 'public' }, compress: false, schema: { hide: true } } as const;
  app.get('/', options, (_request, reply) => reply.sendFile('index.html', folder));
  app.get('/favicon.ico', options, (_request, reply) => reply.sendFile('favicon.ico', folder));
  for (const name of HASHED_FOLDERS) {
    const schema = { ...options.schema, params: z.object({ '*': z.string() }) };
    app.get(`/${name}/*`, { ...options, schema }, (request, reply) =>
      reply.sendFile(request.params['*'], join(folder, name), { maxAge: '1y', immutable: true }),
    );
  }
}
