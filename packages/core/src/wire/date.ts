import { z } from 'zod';

/** PostgreSQL has no year 0, and a slip in the year should not publish for the wrong millennium. */
export const dateSchema = z.iso
  .date('must be a date, as YYYY-MM-DD')
  .regex(/^(19|2)/, 'is not in a likely year');
