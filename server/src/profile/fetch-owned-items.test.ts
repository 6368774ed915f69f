import { expect, test } from 'vitest';

import { LEVEL_ID } from '../../test/fixtures';
import { SKIN_LEVEL_TYPE_ID, SKIN_VARIANT_TYPE_ID } from '../riot/ids';
import { fetchOwnedItems } from './fetch-owned-items';

test('the EntitlementsByTypes wrapper is split by item type', async () => {
  const body = {
    EntitlementsByTypes: [
      { ItemTypeID: SKIN_LEVEL_TYPE_ID, Entitlements: [{ ItemID: LEVEL_ID }] },
      { ItemTypeID: SKIN_VARIANT_TYPE_ID, Entitlements: null },
    ],
  };
  const game = { player: { id: 'player' }, fetchJson: async ({ schema }) => schema.parse(body) };

  expect(await fetchOwnedItems(game)).toEqual({ levelIds: [LEVEL_ID], variantIds: [] });
});
