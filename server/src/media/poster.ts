/** A 96-pixel WebP of a play sign. The server decodes no video, so every clip gets this as its thumbnail. */
export const VIDEO_POSTER = Buffer.from(
  'UklGRpQAAABXRUJQVlA4IIgAAABQBgCdASpgAGAAPrVaqE6nJSQiJGgA4BaJaQAD4tEl6EVgWuD7xKIq1Nxal0nj3oZNYTZ4F0pABVRdAAD+8U2vOx7g/TvZ2nDlOyJzMb4tXantJAL2RC2jQt20ThRZylfKHXJjjG8LZLlNKgpzOlsYLOOHnvuJ5+45HeRijfmh0pUWgHIAAAAA',
  'base64',
);
