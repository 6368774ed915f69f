import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  /** Lifts the toast above a screen's own floating controls. */
  extraOffset?: number;
}

export const toastStore = createStore<Toast | null>(() => null);

export function showToast(toast: Toast): void {
  toastStore.setState(toast, true);
}

export function hideToast(): void {
  toastStore.setState(null, true);
}
