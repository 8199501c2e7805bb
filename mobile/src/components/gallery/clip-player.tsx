import type { Media } from '@pet-social/domain';
import { ErrorState } from '@pet-social/kit';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { serverUrl } from '@/lib/server-address';

export default function ClipPlayer({ clip }: { clip: Media }): ReactElement {
  // A refetch can sign the address afresh, and that must not restart the clip.
  const [address] = useState(serverUrl(clip.url));
  const player = useVideoPlayer(address);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  return (
    <View className="flex-1 justify-center">
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        style={{ flex: 1, width: '100%', minHeight: 0 }}
      />
      {status === 'error' && (
        <View className="absolute inset-0 justify-center bg-page">
          <ErrorState
            title="This video didn’t play"
            message="Check your connection. It may also be in a format that this device can’t play."
            onRetry={() => player.replaceAsync(serverUrl(clip.url))}
          />
        </View>
      )}
    </View>
  );
}
