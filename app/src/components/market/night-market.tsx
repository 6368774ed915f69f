import { NightMarketCard } from '@/components/market/night-market-card';
import { ShareButton } from '@/components/share/share-button';
import { EstimateNote } from '@/components/skin/estimate-note';
import { Countdown } from '@/components/ui/countdown';
import { EmptyState } from '@/components/ui/empty-state';
import { Grid } from '@/components/ui/grid';
import { MoonIcon } from '@/components/ui/icons';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import { usePlayerStores } from '@/hooks/use-account';
import { useNightMarketCards } from '@/hooks/use-night-market-cards';
import { useSkinData } from '@/hooks/use-skin-data';

export function NightMarket() {
  const endsAt = useSkinData().markets.nightMarket?.endsAt;
  const { revealedOfferIds } = usePlayerStores();
  const cards = useNightMarketCards();

  if (cards.length === 0) {
    return (
      <EmptyState
        isDark
        icon={MoonIcon}
        title="Not available now"
        message="Your sealed cards will be waiting here when the Night Market next opens."
      />
    );
  }

  /** Also drops the reveals of earlier periods. */
  function revealCard(offerId: string) {
    void revealedOfferIds.tryUpdateValue((ids) =>
      cards.map(({ id }) => id).filter((id) => id === offerId || ids.includes(id)),
    );
  }

  return (
    <>
      <SplitRow className="-my-3">
        {endsAt ? <Countdown verb="Ends" endsAt={endsAt} color="silver" /> : null}
        <ShareButton kind="discount" offers={cards} />
      </SplitRow>
      <Grid>
        {cards.map((card) => (
          <NightMarketCard key={card.id} offer={card} onReveal={() => revealCard(card.id)} />
        ))}
      </Grid>
      {cards.some((card) => card.revealed) ? (
        <EstimateNote isDark />
      ) : (
        <Text variant="caption" color="silver" className="text-center">
          Tap a card to open it
        </Text>
      )}
    </>
  );
}
