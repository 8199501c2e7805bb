import type { Media } from '@pet-social/domain';
import * as bunny from 'mediabunny';
import sharp, { type FormatEnum } from 'sharp';
import type { Client } from '../client/client';
import { uploadFile } from '../client/uploads';

const CLIP_FORMATS = { webm: bunny.WebMOutputFormat, mp4: bunny.Mp4OutputFormat, mov: bunny.MovOutputFormat };
const FRAME = { width: 320, height: 240 };
const FRAMES_PER_SECOND = 10;
const WEBP_HEADER_BYTES = 20;

interface PhotoOptions {
  width?: number;
  height?: number;
  colour?: string;
  format?: keyof FormatEnum;
}

export function makePhoto({
  width = 640,
  height = 480,
  colour = 'peru',
  format = 'jpeg',
}: PhotoOptions = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .toFormat(format)
    .toBuffer();
}

interface ClipOptions {
  seconds?: number;
  container?: keyof typeof CLIP_FORMATS;
  /** The frames are padded so that together they take about this much. */
  bytes?: number;
  tags?: bunny.MetadataTags;
  withSound?: boolean;
  /** The time of the first frame. In an MP4 or MOV, a later one takes an edit list. */
  startsAt?: number;
  rotation?: bunny.Rotation;
}

/** A clip that browsers play, made with no video encoder: a lossy WebP is one VP8 key frame behind a header. */
export async function makeClip(options: ClipOptions = {}): Promise<Buffer> {
  const { seconds = 2, container = 'webm', bytes = 0, tags = {}, withSound = false, startsAt = 0, rotation } = options;
  const picture = (await makePhoto({ ...FRAME, colour: 'teal', format: 'webp' })).subarray(WEBP_HEADER_BYTES);
  const frameCount = Math.round(seconds * FRAMES_PER_SECOND);
  const frame = Buffer.concat([picture], Math.max(picture.length, Math.floor(bytes / frameCount)));

  const target = new bunny.BufferTarget();
  const output = new bunny.Output({ format: new CLIP_FORMATS[container](), target });
  const video = new bunny.EncodedVideoPacketSource('vp8');
  const audio = withSound ? new bunny.EncodedAudioPacketSource('opus') : undefined;
  output.addVideoTrack(video, { frameRate: FRAMES_PER_SECOND, rotation });
  if (audio) output.addAudioTrack(audio);
  output.setMetadataTags(tags);
  await output.start();
  for (let index = 0; index < frameCount; index++) {
    const timing = [startsAt + index / FRAMES_PER_SECOND, 1 / FRAMES_PER_SECOND] as const;
    const decoderConfig = { codec: 'vp8', codedWidth: FRAME.width, codedHeight: FRAME.height };
    await video.add(new bunny.EncodedPacket(frame, 'key', ...timing), { decoderConfig });
    await audio?.add(new bunny.EncodedPacket(SILENCE.packet, 'key', ...timing), SILENCE);
  }
  await output.finalize();
  return Buffer.from(target.buffer as ArrayBuffer);
}

/** A tenth of a second of Opus: five empty frames of 20 ms. */
const SILENCE = {
  packet: Uint8Array.of(0xfb, 5),
  decoderConfig: {
    codec: 'opus',
    numberOfChannels: 1,
    sampleRate: 48_000,
    description: Buffer.from('4f707573486561640101000080bb0000000000', 'hex'),
  },
};

export async function uploadPhoto(member: Client, petId: string, fields?: Record<string, string>): Promise<Media> {
  return uploadFile(member, petId, await makePhoto({ width: 64, height: 48 }), fields);
}
