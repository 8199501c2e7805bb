import {
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type EncodedPacket,
  type Input,
  type InputAudioTrack,
  type InputVideoTrack,
  type OutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';
import type { FileHandle } from 'node:fs/promises';
import { damagedFile, unknownCodec } from './errors';
import type { KeptTrack } from './kept-track';

/** With its index at the front, a clip starts to play before the rest has arrived. */
const INDEX_FIRST = { fastStart: 'reserve' } as const;
/** Far above a minute at 240 frames a second. Each packet costs memory until the index is written. */
const MAX_PACKETS = 100_000;

/** One track on its way from the old container to the new. */
interface TrackCopy {
  packets: AsyncGenerator<EncodedPacket, number>;
  next: IteratorResult<EncodedPacket, number>;
  write(packet: EncodedPacket): Promise<void>;
}

/** Unlike the library's own file target, this notices when a full disk takes only part of a write. */
function writingTo(file: FileHandle): StreamTarget {
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      for (let done = 0; done < data.length;)
        done += (await file.write(data, done, data.length - done, position + done)).bytesWritten;
    },
  });
  return new StreamTarget(stream);
}

async function formatLike(input: Input): Promise<OutputFormat> {
  const container = await input.getFormat();
  if (container === WEBM) return new WebMOutputFormat();
  return container === QTFF ? new MovOutputFormat(INDEX_FIRST) : new Mp4OutputFormat(INDEX_FIRST);
}

/** The room for the index is set aside before the first packet is written. */
async function countPackets(kept: KeptTrack): Promise<number> {
  const packets = kept.packets({ metadataOnly: true });
  let count = 0;
  while (!(await packets.next()).done) if (++count > MAX_PACKETS) throw damagedFile();
  return count;
}

async function startCopy(kept: KeptTrack, write: TrackCopy['write']): Promise<TrackCopy> {
  const packets = kept.packets({ verifyKeyPackets: true });
  return { packets, write, next: await packets.next() };
}

async function addVideo(kept: KeptTrack<InputVideoTrack>, output: Output): Promise<TrackCopy> {
  const [codec, decoderConfig] = [await kept.track.getCodec(), await kept.track.getDecoderConfig()];
  if (!codec || !decoderConfig) throw unknownCodec();
  const source = new EncodedVideoPacketSource(codec);
  const transformationMatrix = await kept.track.getTransformationMatrix();
  output.addVideoTrack(source, { transformationMatrix, maximumPacketCount: await countPackets(kept) });
  return startCopy(kept, (packet) => source.add(packet, { decoderConfig }));
}

async function addAudio(kept: KeptTrack<InputAudioTrack>, output: Output): Promise<TrackCopy | undefined> {
  const [codec, decoderConfig] = [await kept.track.getCodec(), await kept.track.getDecoderConfig()];
  if (!codec || !decoderConfig) throw unknownCodec();
  const maximumPacketCount = await countPackets(kept);
  if (maximumPacketCount === 0) return undefined;
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source, { maximumPacketCount });
  return startCopy(kept, (packet) => source.add(packet, { decoderConfig }));
}

const dueAt = ({ next }: TrackCopy): number => (next.done ? Infinity : next.value.timestamp);

/**
 * Copies the picture and the sound, undecoded, into a new container. Tags and data tracks stay behind. It goes a
 * packet at a time, because the library's `Conversion` reads tens of megabytes ahead.
 */
export async function remux(
  video: KeptTrack<InputVideoTrack>,
  audio: KeptTrack<InputAudioTrack> | undefined,
  file: FileHandle,
): Promise<{ contentType: string; copiedSeconds: number }> {
  const output = new Output({ format: await formatLike(video.track.input), target: writingTo(file) });
  const picture = await addVideo(video, output);
  const sound = audio && (await addAudio(audio, output));
  if (picture.next.done) throw damagedFile();
  await output.start();
  for (;;) {
    const track = sound && dueAt(sound) < dueAt(picture) ? sound : picture;
    if (track.next.done) break;
    await track.write(track.next.value);
    track.next = await track.packets.next();
  }
  await output.finalize();
  const copiedSeconds = Math.max(...[picture, sound].map((track) => (track?.next.done ? track.next.value : 0)));
  return { contentType: output.format.mimeType, copiedSeconds };
}
