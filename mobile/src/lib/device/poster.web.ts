import type { PosterOptions } from './media-types';
import { nextEvent, withVideoElement } from './video-element';

export function makePoster(uri: string, { atSeconds, side, quality }: PosterOptions): Promise<string> {
  return withVideoElement(uri, async (video) => {
    const { videoWidth, videoHeight } = video;
    if (videoWidth === 0) throw new Error('The video has no picture');
    video.currentTime = atSeconds;
    await nextEvent(video, 'seeked');
    const scale = Math.min(1, side / Math.max(videoWidth, videoHeight));
    const canvas = new OffscreenCanvas(Math.ceil(videoWidth * scale), Math.ceil(videoHeight * scale));
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
  });
}
