import { replaceEqualDeep } from '@tanstack/react-query';
import { mergeSavedDay, savedDaySchema, type SavedDay } from '@vitrine/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { DocumentStorage } from '@/store/document-storage';
import { defineList } from '@/store/document-type';

const monthDocument = defineList(savedDaySchema);

/** One player's saved days, oldest first, in one row a month. The state is null until loaded. */
export function createHistoryStore(documents: DocumentStorage, keyPrefix: string) {
  const { setState, ...store } = createStore<SavedDay[] | null>(() => null);
  const mutex = new Mutex();

  async function loadDays(): Promise<void> {
    const keys = await documents.listKeys(keyPrefix);
    // An unreadable month is reported by `documents` and hides no other month.
    const months = await Promise.all(
      keys.map((key) => documents.readDocument(key, monthDocument).catch(() => [])),
    );
    setState(months.flat(), true);
  }

  async function saveDay(day: SavedDay): Promise<void> {
    const key = `${keyPrefix}${day.date.slice(0, 7)}`;
    await documents.updateDocument(key, monthDocument, (month) => mergeSavedDay(month, day));
    const days = store.getState();
    if (days) setState(replaceEqualDeep(days, mergeSavedDay(days, day)), true);
  }

  async function clearDays(): Promise<void> {
    await documents.removeDocuments(keyPrefix);
    setState([], true);
  }

  return {
    ...store,
    loadDays: () => mutex.runExclusive(loadDays),
    saveDay: (day: SavedDay) => mutex.runExclusive(() => saveDay(day)),
    clearDays: () => mutex.runExclusive(clearDays),
  };
}
