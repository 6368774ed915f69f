import { hasPassed } from '@vitrine/core';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';

/** Renders the caller again only when the selected value changes. */
export function useCurrentTime<Value>(select: (now: number) => Value): Value {
  return useStore(useRuntime().currentTime, select);
}

export function useHasPassed(isoTime: string | null | undefined): boolean {
  return useCurrentTime((now) => Boolean(isoTime && hasPassed(isoTime, now)));
}
