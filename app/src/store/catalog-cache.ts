import { catalogSchema, skinSchema, type Catalog } from '@vitrine/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { DocumentStorage } from '@/store/document-storage';
import { defineList, defineValue } from '@/store/document-type';

const KEY_PREFIX = 'cache/catalog/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const SKINS_KEY_PREFIX = `${KEY_PREFIX}skins/`;
/** Android cannot read a row above about 2 MB; 200 skins take about a tenth of that. */
const SKINS_PER_ROW = 200;

const manifestDocument = defineValue(
  catalogSchema.omit({ skins: true }).extend({ skinCount: z.int() }).nullable(),
  null,
);
const skinsDocument = defineList(skinSchema);

const getVersionPrefix = (version: string) => `${SKINS_KEY_PREFIX}${version}/`;

/** Stores the catalog in several rows. Writing the manifest last swaps them in as a whole. */
export function createCatalogCache(documents: DocumentStorage) {
  const mutex = new Mutex();

  async function readCatalog(): Promise<Catalog | undefined> {
    const manifest = await documents.readDocument(MANIFEST_KEY, manifestDocument);
    if (!manifest) return undefined;
    const { skinCount, version, ...tables } = manifest;
    const keys = await documents.listKeys(getVersionPrefix(version));
    const skins = (
      await Promise.all(keys.map((key) => documents.readDocument(key, skinsDocument)))
    ).flat();
    // An incomplete catalog stays usable offline. Without a version, the next refresh replaces it.
    return { ...tables, skins, version: skins.length === skinCount ? version : '' };
  }

  async function writeCatalog({ skins, ...manifest }: Catalog): Promise<void> {
    const prefix = getVersionPrefix(manifest.version);
    for (let offset = 0; offset < skins.length; offset += SKINS_PER_ROW) {
      const key = `${prefix}${String(offset).padStart(6, '0')}`;
      await documents.writeDocument(key, skins.slice(offset, offset + SKINS_PER_ROW));
    }
    await documents.writeDocument(MANIFEST_KEY, { ...manifest, skinCount: skins.length });
    await documents.removeDocuments(SKINS_KEY_PREFIX, prefix);
  }

  return {
    readCatalog: () => mutex.runExclusive(readCatalog),
    writeCatalog: (catalog: Catalog) => mutex.runExclusive(() => writeCatalog(catalog)),
    clearCatalog: () => mutex.runExclusive(() => documents.removeDocuments(KEY_PREFIX)),
  };
}
