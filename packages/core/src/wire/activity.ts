import { z } from 'zod';
import { MAX_ACTIVITY_CHANGES, recordKey } from '../activity/records';
import { LEARNER_LEVELS } from '../levels';
import { timeSchema } from './common';
import { dateSchema } from './date';

const positionSchema = z.object({
  contentType: z.enum(['video', 'podcast']),
  positionMs: z.int().min(0),
  passIndex: z.int().min(1).max(5).default(1),
  durationMs: z.int().min(0).optional(),
  /** True once the episode has been played to its end, and from then on. */
  finished: z.boolean().optional(),
});
export type Position = z.infer<typeof positionSchema>;

export const progressSchema = positionSchema.extend({
  contentId: z.string().regex(/^[\w.-]{1,100}$/),
  updatedAt: timeSchema.optional(),
});
export type Progress = z.infer<typeof progressSchema>;

export const preferencesSchema = z.object({
  level: z.enum(LEARNER_LEVELS),
  language: z.enum(['device', 'zh', 'en']),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  subtitleMode: z.enum(['both', 'en', 'zh']),
  saveOnTap: z.boolean(),
  autoCapture: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const valueSchemas = new Map<string, z.ZodType>([
  ['progress', positionSchema],
  ['later', z.boolean()],
  ['active', z.literal(true)],
  ['episode', z.iso.date()],
  ['game', z.iso.date()],
  ['pattern', z.iso.date()],
  ['lesson', z.string().regex(/^[A-Z]{2}$/)],
  ['badge', timeSchema],
  ...Object.entries(preferencesSchema.shape).map(([name, schema]) => [`setting:${name}`, schema] as const),
]);

export const activityRecordSchema = z.object({
  /** A kind, a colon and an id, such as `progress:why-we-yawn` or `active:2027-01-06`. */
  key: z.string().regex(/^[a-z]+:[\w.-]{1,100}$/),
  value: z.union([z.boolean(), z.string().max(100), positionSchema]),
  /** Milliseconds since 1970. The latest wins. */
  stamp: z.int().min(0),
});
export type ActivityRecord = z.infer<typeof activityRecordSchema>;

function fitsItsKey({ key, value }: ActivityRecord): boolean {
  const schema = valueSchemas.get(key) ?? valueSchemas.get(key.slice(0, key.indexOf(':')));
  return schema?.safeParse(value).success ?? false;
}

/** The streak is worked out from these dates on every device. */
function namesADate({ key }: ActivityRecord): boolean {
  const prefix = recordKey('active', '');
  return !key.startsWith(prefix) || dateSchema.safeParse(key.slice(prefix.length)).success;
}

export const activitySyncSchema = z.object({
  changes: z
    .array(
      activityRecordSchema
        .refine(fitsItsKey, { path: ['value'], error: 'does not fit its key' })
        .refine(namesADate, { path: ['key'], error: 'must end in a date, as YYYY-MM-DD' }),
    )
    .max(MAX_ACTIVITY_CHANGES),
  /** `digestOf` all that the device holds, these changes included. */
  digest: z.string().max(50),
});

export const activitySyncReplySchema = z.object({
  /** All of the account's records; absent when the device already holds exactly these. */
  records: z.array(activityRecordSchema).optional(),
});
export type ActivitySyncReply = z.infer<typeof activitySyncReplySchema>;
