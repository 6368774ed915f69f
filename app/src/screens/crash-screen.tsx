import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TriangleAlertIcon } from '@/components/ui/icons';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyState
      icon={TriangleAlertIcon}
      title="Something went wrong"
      message="Your wishlist and history are safe on this phone."
    >
      <Button label="Back to Home" onPress={resetErrorBoundary} />
    </EmptyState>
  );
}
