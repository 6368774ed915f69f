import { SKINS } from './catalog/skin-table';
import { deriveId } from './ids';

export const TEST_LOGINS = ['Ava', 'Ben', 'Vera'] as const;
/** A test login's name, or the index of a generated player. */
export type Login = (typeof TEST_LOGINS)[number] | number;

export interface OwnedSkin {
  skin: string;
  /** The highest level owned. Defaults to 1. */
  level?: number;
  /** Colour names, such as "Red". */
  variants?: string[];
}

export interface Profile {
  wallet: { premium: number; upgrade: number; accessory: number };
  rank: { tier: number; rating: number; placementGamesLeft?: number };
  owned: OwnedSkin[];
  battlePassTier: number;
}

export interface Player {
  id: string;
  login: Login;
  name: string;
  region: string;
  initialProfile: Profile;
}

export const EMPTY_PROFILE: Profile = {
  wallet: { premium: 0, upgrade: 0, accessory: 0 },
  rank: { tier: 0, rating: 0 },
  owned: [],
  battlePassTier: 0,
};

const VERA_COLLECTIONS = ['Champions 2021', 'Kingdom', 'Magepunk', 'Singularity', 'Sovereign'];

export const TEST_ACCOUNTS = {
  Ava: {
    summary: 'Europe · Diamond 2 · 1,000 VP',
    region: 'eu',
    initialProfile: {
      wallet: { premium: 1000, upgrade: 40, accessory: 8250 },
      rank: { tier: 19, rating: 64 },
      owned: [{ skin: 'Prime Vandal', level: 2 }],
      battlePassTier: 35,
    },
  },
  Ben: {
    summary: 'North America · unranked · new to the game',
    region: 'na',
    initialProfile: { ...EMPTY_PROFILE, wallet: { premium: 475, upgrade: 0, accessory: 1200 } },
  },
  Vera: {
    summary: 'Asia Pacific · Immortal 2 · months of history',
    region: 'ap',
    initialProfile: {
      wallet: { premium: 5350, upgrade: 185, accessory: 10_000 },
      rank: { tier: 25, rating: 142 },
      owned: [
        { skin: 'Kuronami Vandal', level: 4, variants: ['Purple'] },
        ...SKINS.filter((skin) => VERA_COLLECTIONS.includes(skin.collection.name)).map((skin) => ({
          skin: skin.name,
          level: skin.upgrades.length + 1,
        })),
      ],
      battlePassTier: 49,
    },
  },
};

const REGIONS = ['na', 'eu', 'ap', 'kr', 'latam', 'br'];

/** A pure function of `login`, so generated players take no memory. */
export function getPlayer(login: Login): Player {
  const id = deriveId('player', login);
  if (typeof login === 'string') return { id, login, name: login, ...TEST_ACCOUNTS[login] };
  const region = REGIONS[login % REGIONS.length]!;
  return { id, login, name: `Player ${login}`, region, initialProfile: EMPTY_PROFILE };
}

export function getShard({ region }: Player): string {
  return region === 'latam' || region === 'br' ? 'na' : region;
}
