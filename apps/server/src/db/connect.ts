import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { type Connection, MIGRATIONS_FOLDER } from './database';

/** Opens the database that the settings name, and brings its schema up to date. */
export async function connect(
  settings: Settings,
  log: Logger,
  migrationsFolder = MIGRATIONS_FOLDER,
): Promise<Connection> {
  if (settings.DATABASE_URL) {
    const { connectPostgres } = await import('./postgres');
    return connectPostgres(settings.DATABASE_URL, migrationsFolder, log);
  }
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.DATA_DIR, migrationsFolder);
}
