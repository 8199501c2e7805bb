import { addressAtSize, api } from '@pet-social/domain';
import * as bunny from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { fileForm, uploadFile } from '../client/uploads';
import { makeClip, makePhoto } from '../testing/media';
import { ffmpeg, hasProgram } from '../testing/media-programs';
import { ownerWithPet } from '../testing/pet-parts';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();
const download = async (address) => Buffer.from(await (await fetch(server.url + address)).arrayBuffer());

async function upload(clip) {
  const { owner, petId } = await ownerWithPet(server);
  const video = await uploadFile(owner, petId, clip);
  return { ...video, stored: await download(video.url) };
}

/** Trims as an editor does: every track's edit list is rewritten, and no footage is removed. */
function trimmed(clip, ...parts) {
  const copy = Buffer.from(clip);
  const scaleAfter = (box, at) => copy.readUInt32BE(copy.indexOf(box, at) + 16);
  const movie = copy.lastIndexOf('moov');
  for (let list = copy.indexOf('elst', movie); list >= 0; list = copy.indexOf('elst', list + 1)) {
    const lead = Math.max(0, copy.readInt32BE(list + 16));
    copy.writeUInt32BE(parts.length, list + 8);
    parts.forEach(([from, seconds], index) => {
      copy.writeUInt32BE(seconds * scaleAfter('mvhd', movie), list + 12 + index * 12);
      copy.writeUInt32BE(lead + from * scaleAfter('mdhd', list), list + 16 + index * 12);
    });
  }
  return copy;
}

/** The first and last moment that each track holds, whether or not it is played. */
async function footageIn(bytes) {
  const input = new bunny.Input({ source: new bunny.BufferSource(bytes), formats: bunny.ALL_FORMATS });
  const tracks = await input.getTracks();
  return Promise.all(tracks.map(async (track) => [await track.getFirstTimestamp(), await track.computeDuration()]));
}

describe('a trimmed video', () => {
  // A clip that starts late has an edit list with room for two entries.
  const untrimmed = (seconds, container = 'mp4') => makeClip({ seconds, container, withSound: true, startsAt: 1 });

  test.each([
    ['mp4', 4, 0, 1.5],
    ['mov', 4, 2, 1.5],
    ['mp4', 100, 30, 20],
  ])('a %s of %i s that plays from %i s for %d s is stored as that part', async (container, whole, from, seconds) => {
    const { durationSec, stored } = await upload(trimmed(await untrimmed(whole, container), [from, seconds]));
    const [picture, sound] = await footageIn(stored);
    expect(durationSec).toBe(Math.round(seconds));
    expect(picture).toEqual([0, expect.closeTo(seconds)]);
    expect(sound).toEqual([expect.closeTo(from && -0.1), expect.closeTo(seconds)]);
  });

  test('parts that follow on are kept, and a cut in the middle is refused', async () => {
    const clip = await untrimmed(10);
    expect((await upload(trimmed(clip, [1, 2], [3, 4]))).durationSec).toBe(6);
    await expect(upload(trimmed(clip, [1, 2], [6, 2]))).rejects.toThrow('unsupported_file');
  });

  test.skipIf(!hasProgram('ffmpeg')).each(['libx264', 'libx265 -x265-params log-level=none'])(
    'one from %s plays the same frames, and holds none from before its key frame',
    async (encoder) => {
      const source = '-f lavfi -i testsrc=size=96x64:rate=30:duration=6 -f lavfi -i sine=duration=6';
      const whole = await ffmpeg(`${source} -c:v ${encoder} -g 30 -pix_fmt yuv420p out.mp4`);
      const clip = trimmed(whole, [2.5, 1.5]);
      const { stored } = await upload(clip);
      const framesOf = async (bytes) =>
        String(await ffmpeg('-xerror -i in -an -fps_mode passthrough -f framemd5 out', bytes)).match(/\w{32}$/gm);
      const [wanted, played] = [await framesOf(clip), await framesOf(stored)];
      expect(played.length).toBeGreaterThanOrEqual(40);
      expect(played).toEqual(wanted.slice(0, played.length));
      for (const [first, last] of await footageIn(stored)) expect([first >= -0.51, last <= 1.55]).toEqual([true, true]);
      expect(await framesOf((await upload(whole)).stored)).toEqual(await framesOf(whole));
    },
  );
});

test.each(['mp4', 'mov'])('the index of a %s is stored before its footage', async (container) => {
  const { stored } = await upload(await makeClip({ container, withSound: true }));
  expect(stored.indexOf('moov')).toBeLessThan(stored.indexOf('mdat'));
});

describe('a poster', () => {
  async function withPoster(poster) {
    const body = new FormData();
    body.set('poster', typeof poster === 'string' ? poster : new Blob([poster]));
    body.set('file', fileForm(await makeClip()).get('file'));
    return body;
  }

  test.each(['file', 'base64'])("sent as a %s, it becomes the video's picture and never the cover", async (form) => {
    const { owner, params } = await ownerWithPet(server);
    const poster = await makePhoto({ colour: 'red' });
    const body = await withPoster(form === 'file' ? poster : poster.toString('base64'));
    const { url, thumbnailUrl } = await owner.call(api.uploadMedia, { params, body });
    for (const address of [thumbnailUrl, addressAtSize(url, 'tile')])
      expect((await sharp(await download(address)).stats()).dominant).toEqual({ r: 248, g: 8, b: 8 });
    expect((await owner.call(api.getPet, { params })).cover).toBeNull();
  });

  test.each([
    ['text', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400],
    ['cut off', async () => (await makePhoto()).subarray(0, 900), 400],
    ['too large', async () => Buffer.alloc(300_001), 413],
    ['too large as text', async () => Buffer.alloc(600_000).toString('base64'), 413],
  ])('one that is %s is refused by name', async (_, make, status) => {
    const { owner, params } = await ownerWithPet(server);
    const problem = await owner.callForError(api.uploadMedia, { params, body: await withPoster(await make()) });
    expect(problem).toMatchObject({ status, errors: { poster: expect.any(String) } });
  });
});
