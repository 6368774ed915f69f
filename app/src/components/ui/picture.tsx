import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ImageOffIcon } from '@/components/ui/icons';
import { FILL } from '@/constants/theme';

interface PictureProps {
  url: string | null;
  contentFit?: ImageContentFit;
  isTilted?: boolean;
  /** Replaces the mark that shows for a missing or broken picture. */
  fallback?: ReactNode;
}

const TILTED_STYLE = { ...FILL, transform: [{ rotate: '-12deg' }] };

/** A decorative picture that fills its parent. */
export function Picture({ url, contentFit = 'contain', isTilted, fallback }: PictureProps) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (url === null || url === failedUrl) {
    return (
      <View className="flex-1 items-center justify-center">
        {fallback ?? <Icon glyph={ImageOffIcon} size={24} color="pebble" strokeWidth={1} />}
      </View>
    );
  }
  return (
    <Image
      source={url}
      recyclingKey={url}
      contentFit={contentFit}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      onError={() => setFailedUrl(url)}
      style={isTilted ? TILTED_STYLE : FILL}
    />
  );
}
