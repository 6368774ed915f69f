import { expect, test } from 'vitest';

import { storefrontSchema } from './storefront-schema';

test('an empty object is a storefront without sections', () => {
  expect(storefrontSchema.parse({}).SkinsPanelLayout).toBeNull();
});

test.each([[{ message: 'Try again' }], [{ SkinsPanelLayout: 'none' }], [[]], [null]])(
  '%j is malformed, not an empty storefront',
  (body) => {
    expect(storefrontSchema.safeParse(body).success).toBe(false);
  },
);
