// For browsers only: reads a picked video without showing it.

/** A browser can stay silent for good about a file that it cannot decode. */
const TIME_LIMIT_MS = 5000;

export function nextEvent(video: HTMLVideoElement, name: 'loadedmetadata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(name, resolve);
    video.addEventListener('error', reject);
    setTimeout(reject, TIME_LIMIT_MS);
  });
}

export async function withVideoElement<Result>(
  uri: string,
  read: (video: HTMLVideoElement) => Promise<Result>,
): Promise<Result> {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, src: uri });
  try {
    await nextEvent(video, 'loadedmetadata');
    return await read(video);
  } finally {
    // A browser has only a few decoders.
    video.removeAttribute('src');
    video.load();
  }
}
