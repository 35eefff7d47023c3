import { emailSchema } from '@english-podcast/core/wire/accounts';
import { entitlementSchema, type Plan, planListSchema, planSchema } from '@english-podcast/core/wire/billing';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { ApiError } from '../http/errors';
import type { Subject } from '../subject';
import { entitlementOf, extendPro } from './entitlements';

const PLANS: Record<Plan['id'], Plan> = {
  monthly: { id: 'monthly', months: 1, price: 2800, currency: 'CNY' },
  yearly: { id: 'yearly', months: 12, price: 19800, currency: 'CNY' },
};

const grantSchema = z.object({
  learner: z.union([z.uuid(), emailSchema], 'must be an email address or an account id'),
  months: z.int().min(1).max(1200),
});

export const billing: Subject = {
  routes(app, context) {
    const purchasesOpen = context.settings.TEST_PURCHASES ?? !context.settings.SMTP_URL;
    const response = { 200: entitlementSchema };

    app.get(
      '/billing/plans',
      {
        config: { access: 'learner' },
        schema: { summary: 'The plans on offer', response: { 200: planListSchema } },
      },
      async () => ({ items: Object.values(PLANS), nextCursor: null, purchasesOpen }),
    );

    app.get(
      '/billing/entitlement',
      { config: { access: 'learner' }, schema: { summary: 'Whether the account is Pro', response } },
      async ({ learner }) => entitlementOf(learner, context.now()),
    );

    app.post(
      '/billing/purchase',
      {
        config: { access: 'learner' },
        schema: {
          summary: 'Records a test purchase. No money moves.',
          body: z.object({ planId: planSchema.shape.id }),
          response,
        },
      },
      async ({ learner, body }) => {
        if (!purchasesOpen) throw new ApiError(403, 'purchases_closed', 'Buying is not open on this server.');
        return extendPro(context, eq(users.id, learner.id), PLANS[body.planId].months);
      },
    );

    app.post(
      '/editor/pro',
      {
        config: { access: 'editor' },
        schema: { summary: 'Grants a learner Pro', body: grantSchema, response },
      },
      ({ body: { learner, months } }) => {
        const match = learner.includes('@')
          ? eq(users.authSubject, `email:${learner}`)
          : eq(users.id, learner);
        return extendPro(context, match, months);
      },
    );
  },
};
