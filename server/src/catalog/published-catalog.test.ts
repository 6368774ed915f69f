import { expect, test } from 'vitest';

import { buildCatalog } from './build-catalog';
import { publishCatalog } from './published-catalog';
import { EMPTY_RECORDS } from './records';

test('concurrent requests share one compressed body', async () => {
  const published = publishCatalog(buildCatalog(EMPTY_RECORDS));
  const [first, second] = await Promise.all([published.getGzipBody(), published.getGzipBody()]);
  expect(second).toBe(first);
});
