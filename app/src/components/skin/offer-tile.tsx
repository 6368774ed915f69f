import { formatPrice, getItemName, type Offer } from '@vitrine/core';

import { Tile } from '@/components/skin/tile';
import { useOfferLink } from '@/components/skin/use-offer-link';

interface OfferTileProps {
  offer: Offer;
  /** Replaces the offer's own price. */
  price?: string;
  note?: string | null;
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
      price={price ?? formatPrice(offer.price, offer.currency)}
      note={note}
      badge={link.badge}
      onPress={link.openDetail}
    />
  );
}
