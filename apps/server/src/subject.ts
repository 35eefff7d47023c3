import type { Context } from './context';
import type { App } from './http/app';
import type { Job } from './jobs/jobs';

/** What one folder of the server adds to it. */
export interface Subject {
  routes?(app: App, context: Context): void;
  /** Runs once on a new database, and again if it was interrupted. */
  loadStarter?(context: Context): Promise<void>;
  jobs?: Job[];
  /** Lines for the operator at start-up. */
  describe?(context: Context): Promise<string[]>;
}
