import type { ActiveFault, RouteName } from './faults';
import type { Login, Player, Profile } from './players';
import type { NightMarketOffer, SkinOffer } from './store/store-source';

export interface PlayerState extends Profile {
  /** Offers by period index. */
  dailyOverrides: Record<number, SkinOffer[]>;
  nightMarketOverrides: Record<number, NightMarketOffer[]>;
  /** How many more storefront responses hold yesterday's daily store. */
  staleStoreCount: number;
  /** How many more reauth requests are refused although the session is live. */
  reauthRefusalCount: number;
  /** Tokens and sessions issued under a lower epoch are rejected. */
  tokenEpoch: number;
  sessionEpoch: number;
}

/** Everything that the controls change and that `reset` discards. */
export class StandInState {
  isNightMarketOpen = true;
  gameVersionIncrement = 0;
  faults: ActiveFault[] = [];
  readonly delaysMs = new Map<RouteName, number>();
  readonly callCounts = new Map<RouteName, number>();
  readonly damagedSkinIds = new Set<string>();
  readonly hiddenSkinIds: Set<string>;
  /** The oldest `ssid` generation that each session still accepts, by session id. */
  readonly oldestValidGenerations = new Map<string, number>();
  private readonly players = new Map<Login, PlayerState>();

  constructor(hiddenSkinIds: string[]) {
    this.hiddenSkinIds = new Set(hiddenSkinIds);
  }

  getPlayerState(player: Player): PlayerState {
    return (
      this.players.get(player.login) ?? {
        ...player.initialProfile,
        dailyOverrides: {},
        nightMarketOverrides: {},
        staleStoreCount: 0,
        reauthRefusalCount: 0,
        tokenEpoch: 0,
        sessionEpoch: 0,
      }
    );
  }

  updatePlayerState(player: Player, changes: Partial<PlayerState>): void {
    this.players.set(player.login, { ...this.getPlayerState(player), ...changes });
  }

  /** Decrements `counter` and returns true, or returns false when it is already 0. */
  consumeCount(player: Player, counter: 'staleStoreCount' | 'reauthRefusalCount'): boolean {
    const count = this.getPlayerState(player)[counter];
    if (count > 0) this.updatePlayerState(player, { [counter]: count - 1 });
    return count > 0;
  }
}
