import { buildImageUrl } from './wire-catalog';

const TIER_TABLE_ID = '03621f52-342b-cf4e-4f86-9350a49c6d04';

const DIVISION_COLORS = {
  IRON: '#4f514f',
  BRONZE: '#a5855d',
  SILVER: '#bbc2c2',
  GOLD: '#eccf56',
  PLATINUM: '#59a9b6',
  DIAMOND: '#b489c4',
  ASCENDANT: '#6ae2af',
  IMMORTAL: '#bb3d65',
};

export interface Rank {
  division: string;
  color: string;
  /** 1 to 3, in the divisions that have steps. */
  step?: number;
}

/** Indexed by competitive tier. */
export const RANKS: Rank[] = [
  ...['UNRANKED', 'Unused1', 'Unused2'].map((division) => ({ division, color: '#ffffff' })),
  ...Object.entries(DIVISION_COLORS).flatMap(([division, color]) =>
    [1, 2, 3].map((step) => ({ division, color, step })),
  ),
  { division: 'RADIANT', color: '#ffffaa' },
];

export function buildCompetitiveTiers() {
  const tiers = RANKS.map(({ division, color, step }, tier) => {
    const buildIconUrl = (imageName: string) =>
      division.startsWith('Unused')
        ? null
        : buildImageUrl('competitivetiers', TIER_TABLE_ID, `${tier}/${imageName}`);
    return {
      tier,
      tierName: step ? `${division} ${step}` : division,
      divisionName: division,
      color: `${color.slice(1)}ff`,
      smallIcon: buildIconUrl('smallicon'),
      largeIcon: buildIconUrl('largeicon'),
    };
  });
  return [{ uuid: TIER_TABLE_ID, tiers }];
}
