import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ImageViewProps } from './media-types';

/** A picture that fills its parent, and says nothing to a screen reader. */
export function ImageView({ uri, cacheKey, blur, fit = 'cover', zoomable, onError }: ImageViewProps): ReactElement {
  return (
    <Image
      source={{ uri, cacheKey }}
      recyclingKey={cacheKey ?? uri}
      placeholder={blur ? { thumbhash: blur } : null}
      placeholderContentFit={fit}
      contentFit={fit}
      allowDownscaling={!zoomable}
      autoplay={!zoomable}
      accessibilityLabel=""
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
