import type { Clock } from '@vitrine/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { DocumentType } from '@/store/document-type';
import type { KeyValueStorage } from '@/store/key-value-storage';

const FORMAT_VERSION = 1;
const DAMAGED_KEY_MARKER = '#damaged-';

const rowSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export type StorageFault = 'readFailed' | 'writeFailed' | 'damagedRow';

function encodeRow(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined, which no document's schema accepts, for bad JSON or an unknown version. */
function decodeRow(row: string): unknown {
  try {
    return rowSchema.parse(JSON.parse(row)).data;
  } catch {
    return undefined;
  }
}

/** Versioned, validated rows. Operations on one key run in order, so none overwrites another. */
export function createDocumentStorage(storage: KeyValueStorage, clock: Clock) {
  const lastFault = createStore<StorageFault | null>(() => null);
  const mutexesByKey = new Map<string, Mutex>();

  function lockKey<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    const mutex = mutexesByKey.get(key) ?? new Mutex();
    mutexesByKey.set(key, mutex);
    return mutex.runExclusive(operation);
  }

  async function reportFailure<Result>(fault: StorageFault, operation: Promise<Result>) {
    try {
      return await operation;
    } catch (error) {
      lastFault.setState(fault);
      throw error;
    }
  }

  const writeRow = (key: string, row: string) =>
    reportFailure('writeFailed', storage.setItem(key, row));

  async function readValue<Value>(key: string, type: DocumentType<Value>): Promise<Value> {
    const row = await reportFailure('readFailed', storage.getItem(key));
    if (row === null) return type.initialValue;
    const data = decodeRow(row);
    const parsed = type.schema.safeParse(data);
    if (parsed.success) return parsed.data;

    const recovered = type.recoverValue(data);
    await writeRow(`${key}${DAMAGED_KEY_MARKER}${clock.now()}`, row);
    await writeRow(key, encodeRow(recovered));
    lastFault.setState('damagedRow');
    return recovered;
  }

  async function findKeys(prefix: string): Promise<string[]> {
    const keys = await reportFailure('readFailed', storage.getAllKeys());
    return keys.filter((key) => key.startsWith(prefix)).sort();
  }

  return {
    lastFault,

    readDocument: <Value>(key: string, type: DocumentType<Value>) =>
      lockKey(key, () => readValue(key, type)),

    writeDocument: (key: string, value: unknown) =>
      lockKey(key, () => writeRow(key, encodeRow(value))),

    /** Applies `change` to the stored value, never to a copy in memory that may be stale. */
    updateDocument: <Value>(
      key: string,
      type: DocumentType<Value>,
      change: (value: Value) => Value,
    ) =>
      lockKey(key, async () => {
        const previous = await readValue(key, type);
        const next = change(previous);
        const row = encodeRow(next);
        if (row !== encodeRow(previous)) await writeRow(key, row);
        return next;
      }),

    async listKeys(prefix: string): Promise<string[]> {
      return (await findKeys(prefix)).filter((key) => !key.includes(DAMAGED_KEY_MARKER));
    },

    /** Removes the rows under `prefix`, damaged copies included, except those under `keptPrefix`. */
    async removeDocuments(prefix: string, keptPrefix?: string): Promise<void> {
      const keys = (await findKeys(prefix)).filter(
        (key) => !keptPrefix || !key.startsWith(keptPrefix),
      );
      await Promise.all(
        keys.map((key) =>
          lockKey(key, () => reportFailure('writeFailed', storage.removeItem(key))),
        ),
      );
    },
  };
}
export type DocumentStorage = ReturnType<typeof createDocumentStorage>;
