import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useRouter } from '@/hooks/use-router';
import { useRuntime } from '@/hooks/use-runtime';

export function SignOutButton() {
  const { session } = useRuntime();
  const { openTab } = useRouter();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: session.signOut, onSuccess: () => openTab('Home') });
  return (
    <>
      <Button
        variant="secondary"
        label="Sign out"
        isBusy={signOut.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          label="Sign out"
          message="Alerts stop and no new days are saved. Your wishlist and history stay on this phone."
          onConfirm={signOut.mutate}
          onClosed={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
