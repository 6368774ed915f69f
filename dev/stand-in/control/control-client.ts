import type { FaultName, RouteName } from '../faults';
import type { Login, OwnedSkin, Profile } from '../players';
import type { Commands } from './commands';
import type { OfferInput, StoreDay } from './store-commands';

export type ControlClient = ReturnType<typeof createControlClient>;

/** Skins are given by name; case, spaces and punctuation are ignored. */
export function createControlClient(standInUrl: string) {
  async function sendCommand<Name extends keyof Commands>(
    name: Name,
    input: Parameters<Commands[Name]>[1],
  ): Promise<Awaited<ReturnType<Commands[Name]>>> {
    const response = await fetch(`${standInUrl}/control/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(input),
    });
    const body = await response.json();
    if (!response.ok) throw new Error(`Control command ${name} failed: ${body.message}`);
    return body.result;
  }

  return {
    /** Restores the stand-in and the clock. The server's database is unchanged. */
    reset: () => sendCommand('reset', {}),

    /** Resolves to an ISO 8601 time. */
    getTime: () => sendCommand('getTime', {}),
    /** Moves the clock to 00:02 UTC of the next day. */
    nextDay: () => sendCommand('nextDay', {}),
    advanceClock: (durationMs: number) => sendCommand('advanceClock', { durationMs }),
    setClock: (isoTime: string) => sendCommand('setClock', { time: isoTime }),

    /** Makes `skin` the first offer. Use `day: 'tomorrow'` before `nextDay` when an app is open. */
    putInDailyStore: (
      player: Login,
      skin: string,
      options: { price?: number; day?: StoreDay } = {},
    ) => sendCommand('putInDailyStore', { player, skin, ...options }),
    /** Takes any number of offers. A UUID in place of a name gives an unknown item. */
    setDailyStore: (player: Login, offers: OfferInput[], options: { day?: StoreDay } = {}) =>
      sendCommand('setDailyStore', { player, offers, ...options }),
    /** The next `times` storefronts hold yesterday's offers and an elapsed countdown. */
    serveYesterdaysStore: (player: Login, times = 1) =>
      sendCommand('serveYesterdaysStore', { player, times }),
    /** Opens the market and makes `skin` its first card, by default at 37% off. */
    putInNightMarket: (
      player: Login,
      skin: string,
      options: { price?: number; discountPercent?: number } = {},
    ) => sendCommand('putInNightMarket', { player, skin, ...options }),
    setNightMarketOpen: (isOpen: boolean) => sendCommand('setNightMarketOpen', { isOpen }),
    /** Resolves to `{ daily, nightMarket }`, each offer with `skinId`, `name` and `price`. */
    getOffers: (player: Login) => sendCommand('getOffers', { player }),

    setWallet: (player: Login, balances: Partial<Profile['wallet']>) =>
      sendCommand('setWallet', { player, ...balances }),
    setOwned: (player: Login, owned: OwnedSkin[]) => sendCommand('setOwned', { player, owned }),
    addOwned: (player: Login, ownedSkin: OwnedSkin) =>
      sendCommand('addOwned', { player, ...ownedSkin }),
    setRank: (player: Login, rank: Profile['rank']) => sendCommand('setRank', { player, ...rank }),

    mintTokens: (player: Login) => sendCommand('mintTokens', { player }),
    /** Resolves to the tokens and current daily offers of `count` generated players. */
    mintPlayers: (count: number, firstIndex = 0) =>
      sendCommand('mintPlayers', { count, firstIndex }),
    /** Rejects the tokens issued so far. Reauth still succeeds. */
    expireTokens: (player: Login) => sendCommand('expireTokens', { player }),
    /** Rejects the tokens and the cookies issued so far. */
    endSession: (player: Login) => sendCommand('endSession', { player }),
    /** Asks for a login on the next `times` reauths although the session is live. */
    refuseReauth: (player: Login, times: number) => sendCommand('refuseReauth', { player, times }),

    /** Without `route`, affects every Riot route. Without `times`, lasts until `clearFaults`. */
    injectFault: (fault: FaultName, options: { route?: RouteName; times?: number } = {}) =>
      sendCommand('injectFault', { fault, ...options }),
    delayResponses: (delayMs: number, options: { route?: RouteName } = {}) =>
      sendCommand('delayResponses', { delayMs, ...options }),
    setCatalogHostUp: (isUp: boolean) => sendCommand('setCatalogHostUp', { isUp }),
    /** Also clears delays and restores the catalog host. */
    clearFaults: () => sendCommand('clearFaults', {}),
    countCalls: (route?: RouteName) => sendCommand('countCalls', { route }),

    /** Changes the manifest id and the client version. The skin commands below do not. */
    changeGameVersion: () => sendCommand('changeGameVersion', {}),
    /** Undoes `hideSkin` and `damageSkin`. Mystbloom Phantom starts hidden. */
    publishSkin: (skin: string) => sendCommand('publishSkin', { skin }),
    hideSkin: (skin: string) => sendCommand('hideSkin', { skin }),
    damageSkin: (skin: string) => sendCommand('damageSkin', { skin }),

    expireShareLinks: () => sendCommand('expireShareLinks', {}),
  };
}
