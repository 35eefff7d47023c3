import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchNetwork } from './network';

/** Makes TanStack Query's two managers the one place that knows of the network and the foreground. */
export function trackConnection(): void {
  onlineManager.setEventListener(watchNetwork);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

/** Calls back when the network returns, and when the app comes to the foreground. */
export function onWake(callback: () => void): () => void {
  const when = (isAwake: boolean) => isAwake && callback();
  const stops = [onlineManager.subscribe(when), focusManager.subscribe(when)];
  return () => stops.forEach((stop) => stop());
}
