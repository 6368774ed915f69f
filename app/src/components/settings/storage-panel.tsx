import { noop, useMutation } from '@tanstack/react-query';
import { formatCount } from '@vitrine/core';
import { useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { LinkRow } from '@/components/ui/link-row';
import { Divider, Panel } from '@/components/ui/panel';
import { usePlayerStores } from '@/hooks/use-account';
import { useRuntime } from '@/hooks/use-runtime';
import { showToast } from '@/store/toast';

interface ClearRowProps {
  subject: 'Cache' | 'History' | 'Wishlist';
  hint: string;
  warning: string;
  clearData(): Promise<unknown>;
}

function ClearRow({ subject, hint, warning, clearData }: ClearRowProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate } = useMutation({
    mutationFn: clearData,
    onSuccess: () => showToast({ message: `${subject} cleared` }),
  });
  const label = `Clear ${subject.toLowerCase()}`;
  return (
    <>
      <LinkRow label={label} hint={hint} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          label={label}
          message={warning}
          onConfirm={mutate}
          onClosed={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function StoragePanel() {
  const runtime = useRuntime();
  const { wishlist } = runtime.stores;
  const { history } = usePlayerStores();
  const dayCount = useStore(history, (days) => days?.length ?? 0);
  const entryCount = useStore(wishlist, (entries) => entries.length);

  async function clearCache() {
    await runtime.clearCache();
    void runtime.catalog.reloadCatalog();
    runtime.storeCheck.runInForeground().catch(noop);
  }

  return (
    <Panel>
      <ClearRow
        subject="Cache"
        hint="Keeps your wishlist and history"
        warning="The skins and your stores are downloaded again, which needs a connection."
        clearData={clearCache}
      />
      <Divider />
      <ClearRow
        subject="History"
        hint={formatCount(dayCount, 'saved day')}
        warning="Past stores cannot be fetched again, so this cannot be undone."
        clearData={history.clearDays}
      />
      <Divider />
      <ClearRow
        subject="Wishlist"
        hint={formatCount(entryCount, 'skin')}
        warning="Every skin is removed from your wishlist. This cannot be undone."
        clearData={() => wishlist.updateValue(() => [])}
      />
    </Panel>
  );
}
