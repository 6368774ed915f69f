import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { createDocumentStorage } from '@/store/document-storage';
import { defineList } from '@/store/document-type';
import { createPersistedStore } from '@/store/persisted-store';

import { createMemoryStorage } from '../../test/fakes/fake-device';

const NUMBERS = defineList(z.number());

let storage;
let documents;
const appendNumber = (number) =>
  documents.updateDocument('numbers', NUMBERS, (numbers) => [...numbers, number]);

beforeEach(() => {
  storage = createMemoryStorage();
  documents = createDocumentStorage(storage, { now: () => 7 });
});

test('parallel updates all take effect', async () => {
  await Promise.all([1, 2, 3].map(appendNumber));
  expect(storage.rows.get('numbers')).toBe('{"version":1,"data":[1,2,3]}');
});

test.each([
  ['truncated JSON', '{"version":1,"da', [9]],
  ['an unknown version', '{"version":2,"data":[1]}', [9]],
  ['one invalid item', '{"version":1,"data":[1,"x",3]}', [1, 3, 9]],
])('a row with %s is set aside before it is rewritten', async (_name, row, expectedNumbers) => {
  storage.rows.set('numbers', row);
  expect(await appendNumber(9)).toEqual(expectedNumbers);
  expect(storage.rows.get('numbers#damaged-7')).toBe(row);
  expect(documents.lastFault.getState()).toBe('damagedRow');
});

test('a damaged row that cannot be copied stays as it is', async () => {
  storage.rows.set('numbers', 'damaged');
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));
  await expect(appendNumber(9)).rejects.toThrow('Disk is full');
  expect(storage.rows.get('numbers')).toBe('damaged');
});

test('a failed read is not taken for an empty row', async () => {
  await appendNumber(1);
  vi.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));
  await expect(appendNumber(2)).rejects.toThrow('Read failed');
  expect(await documents.readDocument('numbers', NUMBERS)).toEqual([1]);
});

test('a store shows a change at once and reverts it when the write fails', async () => {
  const store = createPersistedStore(documents, 'numbers', NUMBERS);
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));
  const isStored = store.tryUpdateValue(() => [1]);
  expect(store.getState()).toEqual([1]);
  expect(await isStored).toBe(false);
  expect(store.getState()).toEqual([]);
});
