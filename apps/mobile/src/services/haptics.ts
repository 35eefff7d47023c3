import * as Haptics from 'expo-haptics';

/** A phone without a motor, or a browser, refuses; the screen says the same thing anyway. */
const ignore = () => undefined;

export function feelSelection(): void {
  Haptics.selectionAsync().catch(ignore);
}

export function feelVerdict(isRight: boolean): void {
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(isRight ? Success : Failure).catch(ignore);
}
