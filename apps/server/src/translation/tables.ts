import { pgTable, text } from 'drizzle-orm/pg-core';

/** Keyed by a hash of the English, so a line is translated once whichever video or learner it comes from. */
export const translations = pgTable('translations', {
  englishHash: text('english_hash').primaryKey(),
  textZh: text('text_zh').notNull(),
});
