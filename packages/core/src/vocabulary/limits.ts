export const FREE_WORD_CAP = 20;

/** Live entries in one book. The server leaves as much room again for deleted ones. */
export const MAX_BOOK_WORDS = 50_000;

export const MAX_WORD_LENGTH = 200;
export const MAX_GLOSS_LENGTH = 2000;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_SENTENCE_LENGTH = 2000;
export const MAX_FORMS = 20;

/** An entry keeps its newest examples and answers, so that its size stays bounded. */
export const MAX_EXAMPLES = 20;
export const MAX_REVIEWS = 200;

export const MAX_CHANGES_PER_SYNC = 5000;
export const MAX_SYNC_BYTES = 16 * 1024 * 1024;
