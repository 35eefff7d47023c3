import { CATEGORIES } from '@english-podcast/core/catalog/categories';
import type { Category } from '@english-podcast/core/wire/catalog';
import type { List } from '@english-podcast/core/wire/common';
import { useQuery } from '@tanstack/react-query';
import { api } from '../lib/api';

/** The chips show before the server answers, and without it. */
export function useCategories(): Category[] {
  const { data } = useQuery({
    queryKey: ['categories'],
    queryFn: async () => (await api.get<List<Category>>('/categories')).data.items,
    meta: { keep: false },
    staleTime: Infinity,
  });
  return data ?? CATEGORIES;
}
