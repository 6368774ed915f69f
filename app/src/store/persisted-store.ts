import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { DocumentStorage } from '@/store/document-storage';
import type { DocumentType } from '@/store/document-type';

/** A Zustand store that mirrors one stored document. */
export function createPersistedStore<Value>(
  documents: DocumentStorage,
  key: string,
  type: DocumentType<Value>,
) {
  const { setState, ...store } = createStore<Value>(() => type.initialValue);
  let storedValue = type.initialValue;
  let pendingUpdateCount = 0;

  function publishValue(value: Value): void {
    setState(replaceEqualDeep(store.getState(), value), true);
  }

  async function loadValue(): Promise<Value> {
    storedValue = await documents.readDocument(key, type);
    if (pendingUpdateCount === 0) publishValue(storedValue);
    return storedValue;
  }

  /** Publishes the change at once and reverts it if the write fails. `change` must be pure. */
  async function updateValue(change: (value: Value) => Value): Promise<Value> {
    pendingUpdateCount += 1;
    const write = documents.updateDocument(key, type, change);
    publishValue(change(store.getState()));
    try {
      storedValue = await write;
      return storedValue;
    } finally {
      pendingUpdateCount -= 1;
      if (pendingUpdateCount === 0) publishValue(storedValue);
    }
  }

  /** For screens: resolves to false on a failure, which `documents.lastFault` has reported. */
  function tryUpdateValue(change: (value: Value) => Value): Promise<boolean> {
    return updateValue(change).then(
      () => true,
      () => false,
    );
  }

  return { ...store, loadValue, updateValue, tryUpdateValue };
}
export type PersistedStore<Value> = ReturnType<typeof createPersistedStore<Value>>;
