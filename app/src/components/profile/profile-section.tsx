import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { WifiOffIcon } from '@/components/ui/icons';
import { Section } from '@/components/ui/section';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { describeFailure } from '@/hooks/use-connection';
import { useResource } from '@/hooks/use-resource';
import { formatLocalTime } from '@/services/format-date';
import type { ResourceName, ResourceValues } from '@/services/player-resources';

interface ProfileSectionProps<Name extends ResourceName> {
  title: string;
  resource: Name;
  children(value: ResourceValues[Name]): ReactNode;
}

/** Loads and fails on its own, so that one failing part never blanks the others. */
export function ProfileSection<Name extends ResourceName>({
  title,
  resource,
  children,
}: ProfileSectionProps<Name>) {
  const { data, error, isFetching, refetch } = useResource(resource, { fetchesOnMount: true });
  const subject = title.toLowerCase();
  return (
    <Section title={title}>
      {error && (
        <Banner
          icon={WifiOffIcon}
          title={
            data
              ? `Offline, showing ${formatLocalTime(data.requestedAt)}`
              : `Could not load your ${subject}`
          }
          message={describeFailure(error)}
          action={{ label: 'Retry', disabled: isFetching, onPress: refetch }}
        />
      )}
      {data && children(data.value)}
      {!data && !error && (
        <Skeleton label={`Loading your ${subject}`}>
          <SkeletonBlock className="h-28 rounded-[20px]" />
        </Skeleton>
      )}
    </Section>
  );
}
