import { type ComponentType, useEffect } from 'react';
import { create } from 'zustand';
import { StillFlame } from '../components/home/StillFlame';
import { FailureState, LoadingState } from '../components/ui/StateView';
import type { laterScreens } from './laterScreens';

type LaterScreens = typeof laterScreens;

/** Leaves the book time to be read first. */
const WARM_UP_AFTER_MS = 500;

const useLaterScreens = create<{ screens?: LaterScreens; error?: unknown }>(() => ({}));

/** On the web, all screens but the first ones are a second download, so that Home does not wait for them. */
export function loadLaterScreens(): void {
  if (useLaterScreens.getState().screens) return;
  useLaterScreens.setState({ error: undefined });
  import('./laterScreens').then(
    (module) => {
      useLaterScreens.setState({ screens: module.laterScreens });
      setTimeout(module.warmUp, WARM_UP_AFTER_MS);
    },
    (error: unknown) => useLaterScreens.setState({ error }),
  );
}

export function later(name: keyof LaterScreens): ComponentType {
  return function LaterScreen(props) {
    const { screens, error } = useLaterScreens();
    useEffect(loadLaterScreens, []);
    if (!screens) return error ? <FailureState error={error} onRetry={loadLaterScreens} /> : <LoadingState />;
    const Screen = screens[name]() as ComponentType;
    return <Screen {...props} />;
  };
}

/** Stands still until the second download has come. */
export function LaterFlame() {
  const Flame = useLaterScreens(({ screens }) => screens?.StreakFlame()) ?? StillFlame;
  return <Flame />;
}
