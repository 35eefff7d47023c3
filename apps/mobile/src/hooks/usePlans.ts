import { useQuery } from '@tanstack/react-query';
import { billing } from '../services/billing';

export function usePlans() {
  return useQuery({ queryKey: ['plans'], queryFn: billing.getPlans });
}
