import { useEffect, useRef, type ReactElement } from 'react';
import type { ClipViewProps } from './media-types';

export function ClipView({ uri, posterUri, onError }: ClipViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  // Loading starts once it is mounted, because React drops the events that come before.
  useEffect(() => video.current?.setAttribute('src', uri), [uri]);
  return (
    <video
      ref={video}
      poster={posterUri}
      controls
      playsInline
      onError={onError}
      // A browser that can decode only the sound reports no error, and plays it over an empty frame.
      onLoadedMetadata={({ currentTarget }) => currentTarget.videoWidth === 0 && onError()}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
