import { useDeferredValue, type ReactNode } from 'react';

/** Mounts content that starts off screen after the first paint. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
