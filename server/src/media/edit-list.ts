// Many editors trim an MP4 or MOV without removing anything: each track gets an edit list that says which part to
// play (ISO/IEC 14496-12, 8.6.6). mediabunny applies where that part starts, but not where it ends.
import { open, type FileHandle } from 'node:fs/promises';
import { damagedFile, splicedVideo } from './errors';

/** In seconds, on the clock of mediabunny's packets. */
export interface Span {
  start: number;
  end: number;
}

export const WHOLE: Span = { start: 0, end: Infinity };

interface Box {
  type: string;
  /** Where its contents start and end in the file. */
  start: number;
  end: number;
}

interface Edit {
  seconds: number;
  /** Where in the track it starts. Negative for a pause, in which nothing plays. */
  from: number;
  rate: number;
}

const MAX_BOXES = 10_000;
const MAX_BOX_BYTES = 65_536;
const MAX_GAP_SECONDS = 0.1;

async function read(file: FileHandle, { start, end }: Omit<Box, 'type'>): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(Math.min(end - start, MAX_BOX_BYTES)), {
    position: start,
  });
  return buffer.subarray(0, bytesRead);
}

async function* boxesIn(file: FileHandle, parent: Box): AsyncGenerator<Box> {
  for (let at = parent.start, count = 0; at + 8 <= parent.end; count++) {
    const header = await read(file, { start: at, end: at + 16 });
    const isLarge = header.readUInt32BE() === 1;
    const size = isLarge ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE() || parent.end - at;
    if (size < 8 || count > MAX_BOXES) throw damagedFile();
    yield { type: header.toString('latin1', 4, 8), start: at + (isLarge ? 16 : 8), end: at + size };
    at += size;
  }
}

async function find(file: FileHandle, parent: Box, [type, ...deeper]: string[]): Promise<Box | undefined> {
  for await (const box of boxesIn(file, parent))
    if (box.type === type) return deeper.length > 0 ? find(file, box, deeper) : box;
  return undefined;
}

/** The number after a header's two dates: the time scale in `mvhd` and `mdhd`, and the track's id in `tkhd`. */
async function headerValue(file: FileHandle, parent: Box, path: string[]): Promise<number> {
  const box = await find(file, parent, path);
  if (!box) throw damagedFile();
  const bytes = await read(file, box);
  return bytes.readUInt32BE(bytes[0] === 1 ? 20 : 12);
}

function parseEdits(list: Buffer, movieScale: number, trackScale: number): Edit[] {
  const width = list[0] === 1 ? 8 : 4;
  const numberAt = (at: number): number => (width === 8 ? Number(list.readBigInt64BE(at)) : list.readInt32BE(at));
  const edits: Edit[] = [];
  for (let at = 8; edits.length < list.readUInt32BE(4); at += 2 * width + 4) {
    const rate = list.readInt32BE(at + 2 * width) / 0x10000;
    edits.push({ seconds: numberAt(at) / movieScale, from: numberAt(at + width) / trackScale, rate });
  }
  return edits;
}

/** Without decoding, only one unbroken part of a track can be kept. */
function spanOf(edits: Edit[]): Span {
  const [first, ...rest] = edits.filter(({ from }) => from >= 0);
  if (!first) return WHOLE;
  if (first.rate !== 1) throw splicedVideo();
  const start = edits.slice(0, edits.indexOf(first)).reduce((sum, { seconds }) => sum + seconds, 0);
  let played = first.seconds;
  for (const { from, seconds, rate } of rest) {
    if (Math.abs(from - first.from - played) > MAX_GAP_SECONDS) throw splicedVideo();
    played += seconds * rate;
  }
  // A file that was written while recording leaves the length at zero.
  return { start, end: played > 0 ? start + played : Infinity };
}

/** The part of a track that a player shows. */
export async function readPlayedSpan(path: string, trackId: number): Promise<Span> {
  const file = await open(path);
  try {
    const movie = await find(file, { type: 'file', start: 0, end: (await file.stat()).size }, ['moov']);
    if (!movie) throw damagedFile();
    for await (const track of boxesIn(file, movie)) {
      if (track.type !== 'trak' || (await headerValue(file, track, ['tkhd'])) !== trackId) continue;
      const list = await find(file, track, ['edts', 'elst']);
      if (!list) break;
      const movieScale = await headerValue(file, movie, ['mvhd']);
      const trackScale = await headerValue(file, track, ['mdia', 'mdhd']);
      return spanOf(parseEdits(await read(file, list), movieScale, trackScale));
    }
    return WHOLE;
  } finally {
    await file.close();
  }
}
