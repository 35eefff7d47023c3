import { create } from 'zustand';

interface Toast {
  message: string;
  actions?: { label: string; onPress(): void }[];
}

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTIONS_MS = 7000;

export const useToast = create<{ toast?: Toast }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

/** The height of the footer in view, whose controls a toast must not cover. */
export const useToastFloor = create<{ height?: number }>(() => ({}));

/** Returns the way to take it back. */
export function keepToastsAbove(height: number): () => void {
  const floor = { height };
  useToastFloor.setState(floor, true);
  return () => void (useToastFloor.getState() === floor && useToastFloor.setState({}, true));
}

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: undefined });
}

export function showToast(toast: Toast): void {
  clearTimeout(timer);
  useToast.setState({ toast });
  timer = setTimeout(dismissToast, toast.actions ? SHOWN_WITH_ACTIONS_MS : SHOWN_MS);
}
