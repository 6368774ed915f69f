import { formatPrice, getItemName, type Offer } from '@vitrine/core';

import { Tile } from '@/components/skin/tile';
import { useOfferLink } from '@/components/skin/use-offer-link';
import { Icon } from '@/components/ui/icon';
import { SparkleIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';

interface OfferTileProps {
  offer: Offer;
  /** Replaces the offer's own price. */
  price?: string;
  note?: string | null;
}

/** An item that is newer than the catalog has no picture yet, and a title never has one. */
function renderPlaceholder({ name, type }: Offer) {
  if (name === null) return <Icon glyph={SparkleIcon} size={32} color="bronze" strokeWidth={1} />;
  if (type !== 'title') return undefined;
  return (
    <Text variant="subtitle" color="bronze" maxFontSizeMultiplier={1} className="text-center">
      “{name.replace(/ Title$/, '')}”
    </Text>
  );
}

export function OfferTile({ offer, price, note }: OfferTileProps) {
  const link = useOfferLink(offer);
  const name = getItemName(offer);
  return (
    <Tile
      name={offer.quantity > 1 ? `${name} × ${offer.quantity}` : name}
      imageUrl={offer.imageUrl}
      tier={offer.tier}
      type={offer.type}
      fallback={renderPlaceholder(offer)}
      price={price ?? formatPrice(offer.price, offer.currency)}
      note={note}
      badge={link.badge}
      onPress={link.openDetail}
    />
  );
}
