import { buildImageUrl } from './wire-catalog';

export const TIERS = {
  Select: { id: '12683d76-48d7-84a3-4e09-6985794f0445', rank: 1, color: '#5a9fe2' },
  Deluxe: { id: '0cebb8be-46d7-c12a-d306-e9907bfc5a25', rank: 2, color: '#009587' },
  Premium: { id: '60bca009-4182-7998-dee7-b8a2558dc369', rank: 3, color: '#d1548d' },
  Exclusive: { id: 'e046854e-406c-37f4-6607-19a9ba8426fc', rank: 4, color: '#f5955b' },
  Ultra: { id: '411e4a55-4e59-7757-41f0-86a53f101bb5', rank: 5, color: '#fad663' },
};

export function buildContentTiers() {
  return Object.entries(TIERS).map(([name, tier]) => ({
    uuid: tier.id,
    displayName: `${name} Edition`,
    devName: name,
    rank: tier.rank - 1,
    highlightColor: `${tier.color.slice(1)}33`,
    displayIcon: buildImageUrl('contenttiers', tier.id),
  }));
}
