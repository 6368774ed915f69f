import { formatAlertBody, type Alert } from '@vitrine/core';
import { View } from 'react-native';

import { ItemArt } from '@/components/skin/item-art';
import { Icon } from '@/components/ui/icon';
import { BellIcon, BellOffIcon, HeartIcon, StoreIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRouter } from '@/hooks/use-router';
import { useSkinData } from '@/hooks/use-skin-data';
import { formatLocalDateTime } from '@/services/format-date';

const KIND_ICONS = { match: HeartIcon, summary: StoreIcon, signedOut: BellOffIcon, test: BellIcon };

export function AlertRow({ alert }: { alert: Alert }) {
  const { catalog } = useSkinData();
  const { openTarget } = useRouter();
  const body = useCurrentTime((now) => formatAlertBody(alert, now));
  const { target, title, kind, isRead, createdAt } = alert;
  const skin = target.screen === 'skin' ? catalog?.findSkin(target.skinId) : undefined;
  const time = formatLocalDateTime(createdAt);
  return (
    <Touchable
      aria-label={`${isRead ? '' : 'Unread: '}${title}. ${body} ${time}`}
      disabled={target.screen === 'alerts'}
      onPress={() => openTarget(target)}
      className="flex-row gap-3.5 border-t border-rule py-4"
    >
      <ItemArt
        imageUrl={skin?.imageUrl ?? null}
        tier={(skin && catalog?.findTier(skin)) ?? null}
        fallback={<Icon glyph={KIND_ICONS[kind]} size={22} color="bronze" />}
        className="h-14 w-[72px] rounded-2xl"
      />
      <View className="flex-1 gap-0.5">
        <Text weight={isRead ? 'medium' : 'semibold'}>{title}</Text>
        <Text variant="caption" color="graphite">
          {body}
        </Text>
        <Text variant="footnote" className="mt-1">
          {time}
        </Text>
      </View>
      {!isRead && <View className="mt-2 h-2 w-2 rounded-full bg-garnet" />}
    </Touchable>
  );
}
