import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True while the device asks for reduced motion. */
export const useReducedMotion = create(() => false);

export function trackReducedMotion(): void {
  const note = (isReduced: boolean) => useReducedMotion.setState(isReduced);
  void AccessibilityInfo.isReduceMotionEnabled().then(note);
  AccessibilityInfo.addEventListener('reduceMotionChanged', note);
}

export function mayAnimate(): boolean {
  return !useReducedMotion.getState();
}
