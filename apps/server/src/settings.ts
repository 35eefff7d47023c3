import { resolve } from 'node:path';
import { z } from 'zod';
import { curationSettings } from './curation/settings';
import { speechSettings } from './speech/settings';
import { parseOrExplain } from './validation';

const flag = z.stringbool({ error: 'must be true or false' });

export const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4600),
  DATA_DIR: z.string().default('data'),
  MEDIA_DIR: z.string().optional(),
  WEB_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must start with postgres://' }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z.string().default('English Podcast <no-reply@localhost>'),
  OPEN_LOCAL_MODE: flag.default(false),
  TEST_PURCHASES: flag.optional(),
  PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  EDITOR_TOKEN: z.string().min(24, 'must have at least 24 characters').optional(),
  STARTER_LIBRARY: flag.default(true),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  APPLE_BUNDLE_ID: z.string().default('app.englishpodcast.learning'),
  APPLE_URL: z.url().default('https://appleid.apple.com'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  ...curationSettings,
  ...speechSettings,
});
export type Settings = z.infer<typeof settingsSchema>;

export function mediaFolderOf({ MEDIA_DIR, DATA_DIR }: Settings): string {
  return resolve(MEDIA_DIR ?? `${DATA_DIR}/media`);
}

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|::1|\[::1\])$/.test(host);
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const settings = parseOrExplain(settingsSchema, given, 'Setting');
  if (!settings.SMTP_URL && !settings.OPEN_LOCAL_MODE && !isLoopback(settings.HOST)) {
    throw new Error(
      'Setting HOST: local mode listens on loopback only. Set SMTP_URL, or OPEN_LOCAL_MODE=true.',
    );
  }
  return settings;
}
