import { EncodedPacketSink, WEBM, type EncodedPacket, type InputTrack, type PacketRetrievalOptions } from 'mediabunny';
import { readPlayedSpan, WHOLE, type Span } from './edit-list';

/** An edit list rounds its times, often to milliseconds. */
const ROUNDING_SECONDS = 0.001;
/** A sound decoder needs a moment of what came before. */
const SOUND_LEAD_SECONDS = 0.1;

/** The part of a track that is played, with no more of what was trimmed away than its opening needs. */
export interface KeptTrack<Track extends InputTrack = InputTrack> {
  track: Track;
  span: Span;
  /** When its last frame ends. Counted from the frames, because a header can say anything. */
  seconds: number;
  /** In decoding order. At the end it returns how many seconds of the track the file turned out to hold. */
  packets(options: PacketRetrievalOptions): AsyncGenerator<EncodedPacket, number>;
}

export async function keepTrack<Track extends InputTrack>(track: Track, path: string): Promise<KeptTrack<Track>> {
  const span = (await track.input.getFormat()) === WEBM ? WHOLE : await readPlayedSpan(path, track.id);
  const sink = new EncodedPacketSink(track);
  const opening = span.start + (track.isAudioTrack() ? -SOUND_LEAD_SECONDS : ROUNDING_SECONDS);
  const verified = { verifyKeyPackets: true };
  const first = (await sink.getKeyPacket(opening, verified)) ?? (await sink.getFirstKeyPacket(verified));
  // Frames that follow the key frame in the file can still come before it on screen.
  const earliest = Math.min(first?.timestamp ?? 0, span.start);

  async function* packets(options: PacketRetrievalOptions): AsyncGenerator<EncodedPacket, number> {
    let reached = 0;
    for (let packet = first; packet; packet = await sink.getNextPacket(packet, options)) {
      // The few frames that are built on this one go with it.
      if (packet.timestamp >= span.end - ROUNDING_SECONDS) return span.end;
      if (packet.timestamp >= earliest) yield packet;
      reached = Math.max(reached, packet.timestamp + packet.duration);
    }
    return reached;
  }

  return { track, span, packets, seconds: Math.min(span.end, await track.computeDuration()) };
}
