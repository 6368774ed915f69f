import type { Offer, ShareRequest } from '@vitrine/core';
import { useState } from 'react';

import { ShareSheet } from '@/components/share/share-sheet';
import { Button } from '@/components/ui/button';
import { ShareIcon } from '@/components/ui/icons';
import { TextButton } from '@/components/ui/text-button';
import { useIsOffline } from '@/hooks/use-connection';
import { useHasPassed } from '@/hooks/use-current-time';
import { useSkinData } from '@/hooks/use-skin-data';

export function ShareButton({ kind, offers }: { kind: ShareRequest['kind']; offers: Offer[] }) {
  const { daily } = useSkinData().markets;
  const isOffline = useIsOffline(kind === 'daily' ? 'daily' : 'nightMarket');
  const hasDayEnded = useHasPassed(daily?.resetAt);
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = {
    label: 'Share',
    icon: ShareIcon,
    disabled: isOffline || !daily || hasDayEnded,
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {kind === 'daily' ? (
        <Button {...buttonProps} variant="secondary" className="grow" />
      ) : (
        <TextButton {...buttonProps} color="card" />
      )}
      {isOpen && daily && (
        <ShareSheet
          kind={kind}
          date={daily.date}
          offers={offers}
          onClosed={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
