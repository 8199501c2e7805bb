import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import type { ClipViewProps } from './media-types';

export function ClipView({ uri, onError }: ClipViewProps): ReactElement {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return <VideoView player={player} nativeControls contentFit="contain" style={{ flex: 1 }} />;
}
