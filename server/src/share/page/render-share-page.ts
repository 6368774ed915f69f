import { fileURLToPath } from 'node:url';

import {
  COLORS,
  formatAmount,
  formatDuration,
  formatPrice,
  getItemName,
  type Offer,
  type SharedStore,
} from '@vitrine/core';
import { Eta } from 'eta';

// Eta escapes every `<%= %>` value, so catalog text stays text.
const eta = new Eta({ views: fileURLToPath(new URL('templates', import.meta.url)), cache: true });

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

function formatOffer(offer: Offer) {
  return {
    ...offer,
    name: getItemName(offer),
    price: formatPrice(offer.price, offer.currency),
    originalPrice: offer.originalPrice && formatAmount(offer.originalPrice),
  };
}

export function renderSharePage(store: SharedStore, appLinkPrefix: string, now: number): string {
  const isNightMarket = store.kind === 'discount';
  const offers = store.offers.map(formatOffer);
  return eta.render('store', {
    title: isNightMarket ? "A friend's Night Market" : "A friend's store",
    description: offers.map(({ name, price }) => `${name} (${price})`).join(', '),
    theme: isNightMarket ? 'night' : 'day',
    themeColor: isNightMarket ? COLORS.carbon : COLORS.card,
    url: store.url,
    previewImageUrl: offers.find((offer) => offer.imageUrl)?.imageUrl,
    date: dateFormat.format(new Date(store.date)),
    timeLeft: formatDuration(Date.parse(store.expiresAt) - now),
    offers,
    appUrl: `${appLinkPrefix}s/${store.id}`,
  });
}

const LINK_GONE_NOTICE = {
  title: 'This share link is no longer available',
  description:
    'A link lasts until its store resets or its Night Market ends. Ask your friend for a new one.',
  canRetry: false,
};

const LOAD_FAILED_NOTICE = {
  title: "This store couldn't be loaded",
  description: 'Something went wrong on our side. Give it a moment, then try again.',
  canRetry: true,
};

export function renderErrorPage(statusCode: number): string {
  const notice = statusCode === 404 || statusCode === 410 ? LINK_GONE_NOTICE : LOAD_FAILED_NOTICE;
  return eta.render('notice', { ...notice, theme: 'day', themeColor: COLORS.card });
}
