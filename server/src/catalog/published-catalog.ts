import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import type { Catalog } from '@vitrine/core';

import { indexById } from './records';

/** Z_FILTERED skips short matches, which waste bytes on the catalog's many random ids. */
const GZIP_OPTIONS = { level: constants.Z_BEST_COMPRESSION, strategy: constants.Z_FILTERED };

const compressWithGzip = promisify(gzip);

export type PublishedCatalog = ReturnType<typeof publishCatalog>;

/** One catalog version. Its bodies are encoded on first use and then reused. */
export function publishCatalog(catalog: Catalog) {
  const skinsById = indexById(catalog.skins);
  let jsonBody: Buffer | undefined;
  let gzipBody: Promise<Buffer> | undefined;

  function getJsonBody(): Buffer {
    jsonBody ??= Buffer.from(JSON.stringify(catalog));
    return jsonBody;
  }

  return {
    version: catalog.version,
    isEmpty: catalog.skins.length === 0,
    findSkin: (skinId: string) => skinsById.get(skinId),
    getJsonBody,

    getGzipBody(): Promise<Buffer> {
      gzipBody ??= compressWithGzip(getJsonBody(), GZIP_OPTIONS);
      return gzipBody;
    },
  };
}
