import { z } from 'zod';
import { CODE_LENGTH, CODE_PATTERN, EMAIL_PATTERN } from '../accounts/credentials';
import { entitlementSchema } from './billing';
import { timeSchema } from './common';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(EMAIL_PATTERN, 'must be an email address');

export const userSchema = z.object({
  id: z.string(),
  authSubject: z.string(),
  displayName: z.string(),
  nativeLang: z.literal('zh'),
  reminderTime: z.string(),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  entitlement: entitlementSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const emailSignInSchema = z.object({
  email: emailSchema,
  code: z.string().trim().regex(CODE_PATTERN, `must be ${CODE_LENGTH} digits`).optional(),
});

export const codeSentSchema = z.object({ sentTo: z.enum(['email', 'terminal']) });
export type CodeSent = z.infer<typeof codeSentSchema>;

export const accountIdsSchema = z.object({ userIds: z.array(z.string().max(100)).max(1000) });

export const deletionsSchema = z.object({ deleted: z.array(z.string()) });
export type Deletions = z.infer<typeof deletionsSchema>;

export const appleSignInSchema = z.object({
  identityToken: z.string().min(1).max(8000),
  /** The random value whose SHA-256 the app gave to Apple. */
  nonce: z.string().min(16).max(200),
  authorizationCode: z.string().max(1000).optional(),
  displayName: z.string().trim().max(100).optional(),
});
export type AppleSignIn = z.infer<typeof appleSignInSchema>;
