export interface ImageViewProps {
  uri: string;
  /** Names the picture for good, where its address changes from day to day. */
  cacheKey?: string;
  /** A ThumbHash in base64, drawn until the picture has loaded. */
  blur?: string | null;
  fit?: 'cover' | 'contain';
  /** Its box keeps changing size, so it is decoded once, whole and still. */
  zoomable?: boolean;
  onError?: () => void;
}

export interface ClipViewProps {
  uri: string;
  posterUri: string;
  /** The clip didn't load, or its picture cannot be decoded. */
  onError: () => void;
}

export interface PosterOptions {
  atSeconds: number;
  /** The longest side, in pixels. */
  side: number;
  /** Of the JPEG, from 0 to 1. */
  quality: number;
}
