import { pgTable, text } from 'drizzle-orm/pg-core';

/** Facts that all servers on one database share: secrets, and which starter content is loaded. */
export const serverState = pgTable('server_state', {
  key: text().primaryKey(),
  value: text().notNull(),
});
