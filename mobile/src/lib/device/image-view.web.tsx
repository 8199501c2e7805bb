// A browser caches and decodes pictures by itself. expo-image would render each of them three times, and measure it.
import { useState, type ReactElement } from 'react';
import { thumbHashToDataURL } from 'thumbhash';
import type { ImageViewProps } from './media-types';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

/** These come from the browser's cache, sooner than a blur could be worked out. */
const loadedBefore = new Set<string>();

function blurImage(blur: string): string {
  return `url(${thumbHashToDataURL(Uint8Array.from(atob(blur), (byte) => byte.charCodeAt(0)))})`;
}

export function ImageView({ uri, blur, fit = 'cover', onError }: ImageViewProps): ReactElement {
  const [loadedUri, setLoadedUri] = useState<string>();
  const background = blur && !loadedBefore.has(uri) ? `${blurImage(blur)} center / ${fit} no-repeat` : undefined;
  return (
    <img
      // A list reuses its rows, and an element shows its old picture until the new one has loaded.
      key={uri}
      src={uri}
      alt=""
      decoding="async"
      draggable={false}
      onLoad={() => {
        loadedBefore.add(uri);
        // A blur has only roughly its picture's shape, so it would show beside one that doesn't fill the box.
        if (fit === 'contain') setLoadedUri(uri);
      }}
      onError={onError}
      style={{ ...FILL, objectFit: fit, background: loadedUri === uri ? undefined : background }}
    />
  );
}
