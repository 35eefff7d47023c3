import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** `email:` and the address, or `apple:` and Apple's subject. */
  authSubject: text('auth_subject').notNull().unique(),
  displayName: text('display_name').notNull(),
  appleRefreshToken: text('apple_refresh_token'),
  proUntil: timestamp('pro_until', { withTimezone: true }),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
});

/** The column that ties a row to its learner, and erases it with the account. */
export function ownerColumn() {
  return uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  { tokenHash: text('token_hash').primaryKey(), userId: ownerColumn() },
  (table) => [index().on(table.userId)],
);

/** Lets a learner's other devices find out that they should erase. The id was random, so this names nobody. */
export const deletedAccounts = pgTable('deleted_accounts', { idHash: text('id_hash').primaryKey() });

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: timestamp('resets_at', { withTimezone: true }).notNull(),
});
