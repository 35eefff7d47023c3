import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Jobs } from './jobs/jobs';
import type { MediaStore } from './media/store';
import type { Settings } from './settings';

/** What every subject is given to do its work. */
export interface Context {
  settings: Settings;
  db: Database;
  media: MediaStore;
  jobs: Jobs;
  log: Logger;
  now(): Date;
  /** Writes a line for the operator on the server's terminal. */
  print(line: string): void;
}
