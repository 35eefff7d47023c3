import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { loadBook } from '../stores/vocabulary';
import { loadLaterScreens } from './later';

/** Long enough for Home to draw its last answer. */
const SETTLE_MS = 400;
/** A slow network holds the rest up no longer than this. */
const PATIENCE_MS = 3000;

/** Loads what Home can do without, once Home has its data. A screen that needs it sooner asks for it. */
export function useLoadAfterHome(): void {
  const client = useQueryClient();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = client.getQueryCache().subscribe(({ type }) => type === 'updated' && wait());

    function wait(): void {
      clearTimeout(timer);
      timer = setTimeout(load, client.isFetching() ? PATIENCE_MS : SETTLE_MS);
    }

    function load(): void {
      stopWatching();
      loadLaterScreens();
      void loadBook();
    }

    wait();
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [client]);
}
