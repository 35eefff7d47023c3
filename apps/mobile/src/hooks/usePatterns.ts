import type { Pattern } from '@english-podcast/core/wire/patterns';
import { useQuery } from '@tanstack/react-query';
import { api } from '../lib/api';

export function usePatterns() {
  return useQuery({
    queryKey: ['patterns'],
    queryFn: async () => (await api.get<{ items: Pattern[] }>('/patterns')).data.items,
  });
}
