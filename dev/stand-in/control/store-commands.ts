import { z } from 'zod';

import { getSkinByName, listSkins } from '../catalog/skin-lookup';
import { PRICED_SKINS } from '../catalog/skin-table';
import type { StandInContext } from '../context';
import { InputError } from '../input-error';
import type { Player } from '../players';
import { getPeriod } from '../rotations';
import { createNightMarketOffer } from '../store/generated-store';
import { DAILY_OFFER_COUNT, NIGHT_MARKET_OFFER_COUNT, type SkinOffer } from '../store/store-source';
import { listDailyOffers, listNightMarketOffers } from '../store/storefront';
import { defineCommand, playerSchema } from './command';

const offerInputSchema = z.object({
  /** A skin's name, or any UUID to send as the level-1 id. */
  skin: z.string().min(1),
  /** The full price in VP. Defaults to the skin's real price. */
  price: z.int().positive().optional(),
});
export type OfferInput = z.infer<typeof offerInputSchema>;

const storeDaySchema = z.enum(['today', 'tomorrow']).default('today');
export type StoreDay = z.infer<typeof storeDaySchema>;

function resolveOffer({ dataset }: StandInContext, input: OfferInput) {
  const isId = z.guid().safeParse(input.skin).success;
  const levelId = isId ? input.skin : getSkinByName(dataset.catalog, input.skin).levels[0].uuid;
  const price = input.price ?? PRICED_SKINS.find((skin) => skin.levelId === levelId)?.price;
  if (!price) throw new InputError(`price is required: the stand-in has none for "${input.skin}".`);
  return { levelId, price };
}

function prependOffer<Offer extends SkinOffer>(offer: Offer, offers: Offer[], maxCount: number) {
  return [offer, ...offers.filter(({ levelId }) => levelId !== offer.levelId)].slice(0, maxCount);
}

function getDayIndex({ clock }: StandInContext, day: StoreDay): number {
  return getPeriod('daily', clock.now()).index + (day === 'tomorrow' ? 1 : 0);
}

function overrideDailyStore(
  { state }: StandInContext,
  player: Player,
  dayIndex: number,
  offers: SkinOffer[],
): void {
  const dailyOverrides = { ...state.getPlayerState(player).dailyOverrides, [dayIndex]: offers };
  state.updatePlayerState(player, { dailyOverrides });
}

/** The commands that change what a storefront request returns. */
export const storeCommands = {
  setDailyStore: defineCommand(
    { player: playerSchema, offers: z.array(offerInputSchema), day: storeDaySchema },
    (context, { player, offers, day }) => {
      const resolvedOffers = offers.map((offer) => resolveOffer(context, offer));
      overrideDailyStore(context, player, getDayIndex(context, day), resolvedOffers);
    },
  ),

  putInDailyStore: defineCommand(
    { player: playerSchema, ...offerInputSchema.shape, day: storeDaySchema },
    (context, { player, day, ...input }) => {
      const dayIndex = getDayIndex(context, day);
      const currentOffers = listDailyOffers(context, player, dayIndex);
      const offers = prependOffer(resolveOffer(context, input), currentOffers, DAILY_OFFER_COUNT);
      overrideDailyStore(context, player, dayIndex, offers);
    },
  ),

  serveYesterdaysStore: defineCommand(
    { player: playerSchema, times: z.int().nonnegative() },
    ({ state }, { player, times }) => state.updatePlayerState(player, { staleStoreCount: times }),
  ),

  putInNightMarket: defineCommand(
    {
      player: playerSchema,
      ...offerInputSchema.shape,
      discountPercent: z.int().min(1).max(99).default(37),
    },
    (context, { player, discountPercent, ...input }) => {
      const { state, clock } = context;
      const { index } = getPeriod('nightMarket', clock.now());
      const offer = createNightMarketOffer(player, index, {
        ...resolveOffer(context, input),
        discountPercent,
      });
      state.isNightMarketOpen = true;
      const offers = prependOffer(
        offer,
        listNightMarketOffers(context, player),
        NIGHT_MARKET_OFFER_COUNT,
      );
      state.updatePlayerState(player, { nightMarketOverrides: { [index]: offers } });
    },
  ),

  setNightMarketOpen: defineCommand({ isOpen: z.boolean() }, ({ state }, { isOpen }) => {
    state.isNightMarketOpen = isOpen;
  }),
};

export const getOffers = defineCommand({ player: playerSchema }, (context, { player }) => {
  const skins = listSkins(context.dataset.catalog);
  const identifySkin = (levelId: string) => {
    const skin = skins.find(({ levels }) => levels[0].uuid === levelId);
    return { skinId: skin?.uuid ?? levelId, name: skin?.displayName ?? levelId };
  };
  return {
    daily: listDailyOffers(context, player, getDayIndex(context, 'today')).map((offer) => ({
      ...identifySkin(offer.levelId),
      price: offer.price,
    })),
    nightMarket: listNightMarketOffers(context, player).map((offer) => ({
      ...identifySkin(offer.levelId),
      price: offer.discountedPrice,
      originalPrice: offer.price,
      discountPercent: offer.discountPercent,
    })),
  };
});
