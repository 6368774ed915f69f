import {
  getSelectionMedia,
  getTopLevelIndex,
  type Selection,
  type Skin,
  type Tier,
} from '@vitrine/core';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PreviewVideo } from '@/components/skin-detail/preview-video';
import { ItemArt } from '@/components/skin/item-art';
import { Icon } from '@/components/ui/icon';
import { CloseIcon, PlayIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface SkinHeroProps {
  skin: Skin;
  tier: Tier | null;
  selection: Selection;
}

export function SkinHero({ skin, tier, selection }: SkinHeroProps) {
  const insets = useSafeAreaInsets();
  // A video can be over 100 MB, so none loads until it is asked for.
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { imageUrl, videoUrl, isVideoOfOtherColor } = getSelectionMedia(skin, selection);
  const previewLabel = isVideoOfOtherColor ? 'Preview in base colour' : 'Preview';
  const areVariantsUnlocked = selection.levelIndex === getTopLevelIndex(skin);

  useEffect(() => {
    const urls = skin.variants.flatMap((variant) => variant.imageUrl ?? []);
    if (areVariantsUnlocked && urls.length > 0) void Image.prefetch(urls);
  }, [skin, areVariantsUnlocked]);

  return (
    <View className="bg-plinth" style={{ paddingTop: insets.top }}>
      <ItemArt imageUrl={imageUrl} tier={tier} className="aspect-[10/7]">
        {videoUrl !== null && isPreviewOpen && <PreviewVideo key={videoUrl} url={videoUrl} />}
        <View className="absolute bottom-2 right-4 min-h-11 justify-center">
          {videoUrl === null ? (
            <Text variant="caption" color="graphite">
              No preview
            </Text>
          ) : (
            <Touchable
              onPress={() => setIsPreviewOpen(!isPreviewOpen)}
              className="min-h-11 justify-center"
            >
              <View className="flex-row items-center gap-1.5 rounded-full bg-card px-3.5 py-2">
                <Icon
                  glyph={isPreviewOpen ? CloseIcon : PlayIcon}
                  size={13}
                  strokeWidth={2}
                  isFilled
                />
                <Text variant="caption" color="carbon">
                  {isPreviewOpen ? 'Close preview' : previewLabel}
                </Text>
              </View>
            </Touchable>
          )}
        </View>
      </ItemArt>
    </View>
  );
}
