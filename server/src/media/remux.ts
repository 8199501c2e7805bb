import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type EncodedPacket,
  type InputTrack,
  type OutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';
import type { FileHandle } from 'node:fs/promises';
import { damagedFile, unknownCodec } from './errors';

const CACHE_BYTES = 2 ** 20;

// Its warnings are about a member's file, and the member is told by a refusal.
Logging.level = LogLevel.Silent;

/** One track on its way from the old container to the new. */
interface TrackCopy {
  packets: EncodedPacketSink;
  next: EncodedPacket | null;
  write(packet: EncodedPacket): Promise<void>;
}

export async function readVideo<Result>(path: string, use: (input: Input) => Promise<Result>): Promise<Result> {
  // A read ahead that fails with nobody waiting fails again when its bytes are needed.
  const source = new FilePathSource(path, { maxCacheSize: CACHE_BYTES, handleUnhandledError: () => undefined });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  return use(input).finally(() => input.dispose());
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
  return container === QTFF ? new MovOutputFormat() : new Mp4OutputFormat();
}

async function openTrack(track: InputTrack, write: TrackCopy['write']): Promise<TrackCopy> {
  const packets = new EncodedPacketSink(track);
  return { packets, write, next: await packets.getFirstKeyPacket() };
}

async function videoTrack(input: Input, output: Output): Promise<TrackCopy> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw damagedFile();
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  if (!codec || !decoderConfig) throw unknownCodec();
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, { transformationMatrix: await track.getTransformationMatrix() });
  return openTrack(track, (packet) => source.add(packet, { decoderConfig }));
}

async function audioTrack(input: Input, output: Output): Promise<TrackCopy | undefined> {
  const track = await input.getPrimaryAudioTrack();
  if (!track) return undefined;
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  if (!codec || !decoderConfig) throw unknownCodec();
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  return openTrack(track, (packet) => source.add(packet, { decoderConfig }));
}

const dueAt = ({ next }: TrackCopy): number => next?.timestamp ?? Infinity;

/**
 * Copies the picture and the sound, undecoded, into a new container, and answers its content type. Tags and data
 * tracks stay behind. It goes a packet at a time, because the library's `Conversion` reads tens of megabytes ahead.
 */
export async function remux(input: Input, file: FileHandle): Promise<string> {
  const output = new Output({ format: await formatLike(input), target: writingTo(file) });
  const picture = await videoTrack(input, output);
  const sound = await audioTrack(input, output);
  await output.start();
  for (;;) {
    const track = sound && dueAt(sound) < dueAt(picture) ? sound : picture;
    if (!track.next) break;
    await track.write(track.next);
    track.next = await track.packets.getNextPacket(track.next, { verifyKeyPackets: true });
  }
  await output.finalize();
  return output.format.mimeType;
}
