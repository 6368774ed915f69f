import { useIsFocused } from '@react-navigation/native';
import { COLORS } from '@vitrine/core';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/ui/text';

export function PreviewVideo({ url }: { url: string }) {
  const isFocused = useIsFocused();
  const player = useVideoPlayer(url, (created) => {
    created.loop = true;
    created.audioMixingMode = 'duckOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (status !== 'readyToPlay') return;
    if (isFocused) player.play();
    else player.pause();
  }, [player, status, isFocused]);

  return (
    <View className="absolute inset-0 bg-carbon">
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
      <View className="absolute inset-0 items-center justify-center px-10">
        {status === 'loading' && (
          <ActivityIndicator aria-label="Loading preview" color={COLORS.card} />
        )}
        {status === 'error' && (
          <Text color="silver" className="text-center">
            The preview could not be loaded. Check your connection.
          </Text>
        )}
      </View>
    </View>
  );
}
