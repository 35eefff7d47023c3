import type { Lesson } from '@english-podcast/core/wire/lessons';
import { useQuery } from '@tanstack/react-query';
import { api } from '../lib/api';

/** Every country's lessons in one answer, so that one visit online serves the lessons and the games offline. */
export function useLessons() {
  return useQuery({
    queryKey: ['lessons'],
    queryFn: async () => (await api.get<{ items: Lesson[] }>('/lessons')).data.items,
  });
}
