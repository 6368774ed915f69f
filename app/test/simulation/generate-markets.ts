import { createHash } from 'node:crypto';

import { DAY_MS, toIsoTime } from '@vitrine/core';

import { buildBundle, buildOffer } from '../../../core/test/builders';

export const SKIN_IDS = Array.from({ length: 40 }, (_, index) => `skin-${index}`);

const computeDigest = (text: string) => createHash('sha256').update(text).digest();

/** Returns a function that gives a repeatable sequence of numbers in [0, 1). */
export function createRandom(seed: number) {
  let callCount = 0;
  return () => computeDigest(`${seed}:${(callCount += 1)}`).readUInt32BE() / 2 ** 32;
}

function generateOffers(periodKey: string, kind: string, count: number) {
  const skinIds = new Set(
    [...computeDigest(periodKey)].map((byte) => SKIN_IDS[byte % SKIN_IDS.length]),
  );
  return [...skinIds]
    .slice(0, count)
    .map((skinId, index) =>
      buildOffer({ id: `${periodKey}-${index}`, skinId, name: skinId, kind }),
    );
}

/** A store a day, a bundle a fortnight, and a Night Market in every fourth fortnight. */
export function generateMarkets(seed: number, time: { now: number }) {
  const getFortnight = () => Math.floor(time.now / (14 * DAY_MS));
  const getFortnightEnd = () => toIsoTime((getFortnight() + 1) * 14 * DAY_MS);
  return {
    listDailyOffers: (playerId, date) => generateOffers(`${seed}-${playerId}-${date}`, 'daily', 4),
    getNightMarket: (playerId) =>
      getFortnight() % 4 === 0
        ? {
            offers: generateOffers(`${seed}-${playerId}-${getFortnight()}`, 'discount', 6),
            endsAt: getFortnightEnd(),
          }
        : { offers: [], endsAt: null },
    getBundles: () => [
      buildBundle({
        items: generateOffers(`${seed}-${getFortnight()}`, 'bundleItem', 3),
        endsAt: getFortnightEnd(),
      }),
    ],
  };
}
