import { create } from 'zustand';

interface Toast {
  message: string;
  actions?: { label: string; onPress(): void }[];
}

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTIONS_MS = 7000;

export const useToast = create<{ toast?: Toast }>(() => ({}));

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: undefined });
}

export function showToast(toast: Toast): void {
  clearTimeout(timer);
  useToast.setState({ toast });
  timer = setTimeout(dismissToast, toast.actions ? SHOWN_WITH_ACTIONS_MS : SHOWN_MS);
}
