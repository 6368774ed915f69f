import { fileURLToPath } from 'node:url';

import { COLORS, DAY_MS, HOUR_MS, MINUTE_MS, type Offer, type SharedStore } from '@vitrine/core';
import { Eta } from 'eta';

// Eta escapes every `<%= %>` value, so catalog text stays text.
const eta = new Eta({ views: fileURLToPath(new URL('templates', import.meta.url)), cache: true });

const numberFormat = new Intl.NumberFormat('en-US');
const relativeTimeFormat = new Intl.RelativeTimeFormat('en');
const dateFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

function formatTimeLeft(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS)
    return relativeTimeFormat.format(Math.floor(durationMs / DAY_MS), 'day');
  if (durationMs >= HOUR_MS)
    return relativeTimeFormat.format(Math.floor(durationMs / HOUR_MS), 'hour');
  return relativeTimeFormat.format(Math.ceil(durationMs / MINUTE_MS), 'minute');
}

function formatOffer({ name, imageUrl, tier, price, originalPrice, discountPercent }: Offer) {
  return {
    name: name ?? 'New skin',
    imageUrl,
    tier,
    price: price === null ? 'Price unknown' : `${numberFormat.format(price)} VP`,
    originalPrice: originalPrice && numberFormat.format(originalPrice),
    discountPercent,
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
    timeLeft: formatTimeLeft(Date.parse(store.expiresAt) - now),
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
