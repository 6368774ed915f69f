import { TEAM_CAPSULES } from './team-capsules';

/** How a collection departs from the price rule. Prices are in VP. */
interface Listing {
  gun?: number;
  melee?: number;
  /** The skins are sold only as a bundle, at this price. */
  bundle?: number;
  /** Sold for a limited time, and never in the daily store. */
  limited?: true;
  /** Given away, and in no contract. */
  promo?: true;
}

/** Keyed by theme uuid, which is `collectionId` in `GET /catalog`. */
export type PriceBook = Record<string, Listing>;

/** The exceptions to the price rule. docs/pricing.md says how to add one. */
export const PRICE_BOOK: PriceBook = {
  // Store collections
  'b997274a-420c-e200-1988-3c99e0072f0b': { melee: 5350 }, // Araxys Bio-Atomizers
  'f878c27c-4f7a-35fe-bdb4-2691b7f03f1d': { melee: 4350 }, // Code name Bolt
  'ac741228-4609-cb05-4320-cf8cd3610f87': { melee: 5350 }, // Code name Commando
  'a3e5c95a-4ae7-214b-e151-7ca70a755919': { melee: 5350 }, // Code name Syndra
  'd85ff36e-4a81-2da2-7257-18bf865d8026': { gun: 2375, melee: 5350 }, // Code name Yokai
  '378e1ef1-4047-a4dc-013e-2196a66ca564': { gun: 2375, melee: 5350 }, // EX.O
  '3f183186-4895-f871-c4ab-75ad942baf8c': { melee: 4350 }, // Eternal Sovereign
  'c1941d8d-4f1f-b0c9-78e8-24b2db32f324': { melee: 4350 }, // Helix Daggers
  'c8b4657e-4832-e294-7681-1eb634f6f96a': { melee: 4350 }, // Ion Karambit
  'a5bea0be-4488-1223-66cb-d68c96089bae': { gun: 2375, melee: 5350 }, // Kuronami
  '1844fa34-40fc-2e52-669c-36aa2e47fddc': { gun: 2375, melee: 5350 }, // Kuronami 2.0
  '052c25e8-4a7f-52c8-70a2-0b8e54a4c3ad': { melee: 3550 }, // Luna's Descent
  '722faa42-47ca-b0f0-65ba-9ba076fe048c': { melee: 4350 }, // Magepunk Sparkswitch
  'b6ab85fa-407e-be1e-4c82-91a853599783': { melee: 3550 }, // Minima 2.0
  'e7d48531-4cc0-59c1-f1ac-64af3f3bc572': { melee: 5350 }, // Nocturnum Scythe
  'a547897d-4bd4-7c77-f5e6-55973f0e89ef': { melee: 5350 }, // Onimaru Kunitsuna
  'ad4988de-487f-5f0b-5b21-a9af80995aea': { gun: 2975, melee: 5950 }, // Radiant Entertainment System
  '42110a3e-4363-50cc-5a1f-e4bc80f97916': { melee: 4350 }, // Reaver Karambit
  '2a43a7c0-45b5-2dbb-5c48-be8b40c35d9a': { melee: 5350 }, // Reaver, third release
  '651c2cf1-4437-b77d-120d-41a1225acd50': { melee: 4350 }, // Ruyi Staff
  '5b5a21ad-46a8-2e3f-f4c5-6c8c7392be69': { gun: 2675, melee: 5350 }, // Spectrum
  '29d852ca-4d24-5975-869b-91b4e8624b2c': { melee: 3550 }, // Wonderstallion Hammer
  'd7ea9c44-45f9-0059-553d-3ea8a71aabc9': { melee: 4350 }, // XERØFANG Knife

  // Limited editions
  '656c6550-4fc0-934b-9d1d-42a68816ce47': { gun: 2175, melee: 4350, limited: true }, // Arcane Collector's Set
  'a88cafc1-4ff9-5692-5764-2c9140203371': { gun: 2377, limited: true }, // Arcane Sheriff
  'ccf31eeb-429f-52dc-8447-dfb620ef6ffb': { gun: 2675, melee: 5350, limited: true }, // Champions 2021
  '362829cc-4fe4-fcda-98e7-0dbdb4b3bea5': { gun: 2675, melee: 5350, limited: true }, // Champions 2022
  '64934312-45d4-705f-dcf6-34b253ab1d67': { gun: 2675, melee: 5350, limited: true }, // Champions 2023
  '577697d4-4b60-bbb1-4e36-3e8464b3a83e': { gun: 2675, melee: 5350, limited: true }, // Champions 2024
  '3eca6fe2-4a8a-4fda-a27c-89b9c8c75d8f': { gun: 2675, melee: 5350, limited: true }, // Champions 2025
  '42fd00bb-43f6-f310-55d2-baa5462d7514': { melee: 3915, limited: true }, // Fifth anniversary melee
  'bc344299-47b8-cade-8e3f-8db0a1c68b21': { melee: 5550, limited: true }, // VCT 2026 melee

  // Giveaways
  '3ee7e544-4203-ab2c-a6f1-07835b437a71': { promo: true }, // Wayfinder Shorty

  // Sold only as a bundle
  'df3cc611-4448-7bda-f66d-2680f950e551': { bundle: 4710 }, // Ignite Fan
  'a827fd7b-48a4-9865-41f2-b489889f4b7e': { bundle: 5850 }, // VCT 2025 melee
  '424c4bea-4cd0-85ac-49d2-0db4da1c4835': { bundle: 5440 }, // VCT LOCK//IN Misericórdia
  ...Object.fromEntries(
    TEAM_CAPSULES.flatMap(({ price, themeIds }) => themeIds.map((id) => [id, { bundle: price }])),
  ),
};
