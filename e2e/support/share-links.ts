import { create as createAxios } from 'axios';

import type { Backend } from '../../dev/backend';
import type { Login } from '../../dev/stand-in/players';

/** Shares a test login's store through the API. Resolves to the link's path. */
export async function createShareLink(
  { apiUrl, control }: Backend,
  login: Login,
  kind: 'daily' | 'discount',
) {
  const { accessToken, entitlementToken, region } = await control.mintTokens(login);
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    'X-Entitlement-Token': entitlementToken,
    'X-Region': region,
  };
  const api = createAxios({ baseURL: apiUrl, headers });
  const { date } = (await api.get('/store/daily')).data;
  const { offers } = (await api.get(`/store/${kind}`)).data;
  const link = await api.post('/share', {
    kind,
    date,
    offerSkinIds: offers.map(({ skinId }) => skinId),
  });
  return `/s/${link.data.id}`;
}
