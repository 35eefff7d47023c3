import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { CATALOG_KEY } from '../services/videoCache';
import { usePreference } from '../stores/activity';
import { useVocabulary } from '../stores/vocabulary';
import { useToday } from './useToday';

/** Personal labels go out of date with the day, the level, and each change of the book that reaches the server. */
export function useFreshLabels(): void {
  const client = useQueryClient();
  const basis = `${useToday()} ${usePreference('level')}`;
  const lastBasis = useRef(basis);

  useEffect(() => {
    const expire = () => void client.invalidateQueries({ queryKey: CATALOG_KEY });
    if (lastBasis.current !== basis) expire();
    lastBasis.current = basis;
    return useVocabulary.subscribe((now, before) => {
      const hasChanged = now.words !== before.words || before.unsyncedCount > 0;
      if (before.status === 'ready' && now.unsyncedCount === 0 && hasChanged) expire();
    });
  }, [client, basis]);
}
