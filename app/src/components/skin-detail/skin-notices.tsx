import {
  AVAILABILITY_NAMES,
  describeOfferSource,
  formatDuration,
  formatPrice,
  isSkinOwned,
  type LiveOffer,
  type Skin,
} from '@vitrine/core';

import { Banner } from '@/components/ui/banner';
import { CheckIcon, InfoIcon, TagIcon } from '@/components/ui/icons';
import { AVAILABILITY_NOTES } from '@/constants/copy';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSkinData } from '@/hooks/use-skin-data';

function LiveOfferBanner({ offer }: { offer: LiveOffer }) {
  const timeLeft = useCurrentTime((now) => formatDuration(Date.parse(offer.endsAt) - now));
  const details = [
    offer.bundle?.name,
    offer.discountPercent && `${offer.discountPercent}% off ${formatPrice(offer.originalPrice)}`,
    `Ends in ${timeLeft}`,
  ];
  return (
    <Banner
      icon={TagIcon}
      title={`In ${describeOfferSource(offer)}`}
      message={details.filter(Boolean).join(' · ')}
    />
  );
}

export function SkinNotices({ skin }: { skin: Skin }) {
  const { pricing } = useSkinData();
  const offer = pricing.bestOffers.get(skin.id);
  if (isSkinOwned(skin, pricing)) {
    return (
      <Banner
        icon={CheckIcon}
        title="You own this skin"
        message="Only the upgrades that you lack are counted."
      />
    );
  }
  return (
    <>
      {offer && <LiveOfferBanner offer={offer} />}
      {skin.availability !== 'store' && (
        <Banner
          icon={InfoIcon}
          title={AVAILABILITY_NAMES[skin.availability]}
          message={`${AVAILABILITY_NOTES[skin.availability]} It never comes to the daily store.`}
        />
      )}
    </>
  );
}
