import type { Entitlement, Plan, PlanList } from '@english-podcast/core/wire/billing';
import { api } from '../lib/api';

export interface Billing {
  getPlans(): Promise<PlanList>;
  purchase(planId: Plan['id']): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

const getEntitlement = async () => (await api.get<Entitlement>('/billing/entitlement')).data;

/** Test purchases, recorded on the account. No money moves. */
export const billing: Billing = {
  getPlans: async () => (await api.get<PlanList>('/billing/plans')).data,
  purchase: async (planId) => (await api.post<Entitlement>('/billing/purchase', { planId })).data,
  restore: getEntitlement,
  getEntitlement,
};
