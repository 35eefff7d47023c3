import type { ActivityRecord } from '@english-podcast/core/wire/activity';
import { bigint, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';

export const activityRecords = pgTable(
  'activity_records',
  {
    userId: ownerColumn(),
    key: text().notNull(),
    value: jsonb().$type<ActivityRecord['value']>().notNull(),
    stamp: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
