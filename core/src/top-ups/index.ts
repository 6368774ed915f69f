export { findCheapestRadianitePacks, type RadianiteCombination } from './radianite-packs';
export {
  cheapestTopUps,
  findSimplerTopUp,
  type SimplerTopUp,
  type TopUpCombination,
} from './top-ups';
