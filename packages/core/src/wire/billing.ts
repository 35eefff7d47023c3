import { z } from 'zod';
import { listSchema, timeSchema } from './common';

export const entitlementSchema = z.object({
  userId: z.string(),
  isPro: z.boolean(),
  expiresAt: timeSchema.nullable(),
  source: z.literal('store'),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const planSchema = z.object({
  id: z.enum(['monthly', 'yearly']),
  months: z.int(),
  /** In the currency's smallest unit. */
  price: z.int(),
  currency: z.literal('CNY'),
});
export type Plan = z.infer<typeof planSchema>;

export const planListSchema = listSchema(planSchema).extend({ purchasesOpen: z.boolean() });
export type PlanList = z.infer<typeof planListSchema>;
