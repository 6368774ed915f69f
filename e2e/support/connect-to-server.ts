import { buildPlayerHeaders, createHttpClient } from '../../dev/load-test/http-client';

export function connectToServer(apiUrl, control) {
  const guest = createHttpClient(apiUrl);
  return {
    guest,

    async signIn(login, headerOverrides = {}) {
      const tokens = await control.mintTokens(login);
      const client = createHttpClient(apiUrl, {
        ...buildPlayerHeaders(tokens),
        ...headerOverrides,
      });

      async function shareStore(kind, overrides = {}) {
        const { date } = (await client.get('/store/daily')).body;
        const { offers } = (await client.get(`/store/${kind}`)).body;
        return client.post('/share', {
          kind,
          date,
          offerSkinIds: offers.map((offer) => offer.skinId),
          ...overrides,
        });
      }

      return {
        ...client,
        tokens,
        shareStore,
        createSession: () => client.post('/session', { idToken: tokens.idToken }),
      };
    },

    async findSkin(name) {
      const { body } = await guest.get('/catalog');
      return body.skins.find((skin) => skin.name === name);
    },
  };
}
