/** The header of our lossless CSV. `exampleEn` and `exampleZh` repeat the first example for the eye. */
export const BACKUP_COLUMNS = [
  'word',
  'gloss',
  'phonetic',
  'note',
  'exampleEn',
  'exampleZh',
  'stage',
  'dueAt',
  'createdAt',
  'source',
  'sourceContentId',
  'tags',
  'forms',
  'examples',
  'reviews',
] as const;
export type BackupColumn = (typeof BACKUP_COLUMNS)[number];
