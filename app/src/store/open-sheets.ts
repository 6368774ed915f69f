import { createStore } from 'zustand/vanilla';

export const openSheetCount = createStore(() => 0);

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  openSheetCount.setState((count) => count + 1);
  return () => openSheetCount.setState((count) => count - 1);
}
