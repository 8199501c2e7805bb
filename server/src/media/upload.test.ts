import { addressAtSize, api, PREVIEW_SIZES } from '@pet-social/domain';
import * as bunny from 'mediabunny';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { fileForm, uploadFile } from '../client/uploads';
import { makeClip, makePhoto, uploadPhoto } from '../testing/media';
import { ownerWithPet, storedKeys } from '../testing/pet-parts';
import { hasProgram, toHeic } from '../testing/media-programs';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

const download = async (address) => Buffer.from(await (await fetch(server.url + address)).arrayBuffer());

/** Also checks that the error left no row and no file. */
async function errorOf(body) {
  const { owner, params } = await ownerWithPet(server);
  const before = await storedKeys(server);
  const problem = await owner.callForError(api.uploadMedia, { params, body });
  expect((await owner.call(api.listGallery, { params })).items).toEqual([]);
  expect(await storedKeys(server)).toEqual(before);
  return problem;
}

const noisyPhoto = (format) =>
  sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } })
    .toFormat(format)
    .toBuffer();

describe('photos', () => {
  test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])('a %s is stored with a thumbnail', async (format) => {
    const { owner, petId } = await ownerWithPet(server);
    const photo = await uploadFile(owner, petId, await makePhoto({ format, width: 1000, height: 500 }));
    const bytes = await download(photo.url);
    expect(photo).toMatchObject({ kind: 'photo', uploadState: 'uploaded', durationSec: null, sizeBytes: bytes.length });
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 1000, height: 500 });
    expect(await sharp(await download(photo.thumbnailUrl)).metadata()).toMatchObject({ width: 720, height: 360 });
  });

  test('a photo is turned upright and loses its location', async () => {
    const { owner, petId } = await ownerWithPet(server);
    const sideways = await sharp(await makePhoto())
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .toBuffer();
    const photo = await uploadFile(owner, petId, sideways);
    for (const address of [photo.url, photo.thumbnailUrl]) {
      const { width, height, exif } = await sharp(await download(address)).metadata();
      expect({ width, height, exif }).toEqual({ width: 480, height: 640, exif: undefined });
    }
  });

  test('an animation keeps its frames', async () => {
    const { owner, petId } = await ownerWithPet(server);
    const frames = await Promise.all(['red', 'blue', 'green'].map((colour) => makePhoto({ colour })));
    const photo = await uploadFile(
      owner,
      petId,
      await sharp(frames, { join: { animated: true } })
        .gif()
        .toBuffer(),
    );
    expect((await sharp(await download(photo.url)).metadata()).pages).toBe(3);
  });

  test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])('a cut-off %s is refused', async (format) => {
    const whole = await noisyPhoto(format);
    const problem = await errorOf(fileForm(whole.subarray(0, whole.length / 2)));
    expect(problem).toMatchObject({ status: 400, code: 'damaged_file' });
  });

  test.each([
    [9000, 9000],
    [30_000, 2],
  ])('a picture of %i by %i pixels is refused', async (width, height) => {
    const problem = await errorOf(fileForm(await makePhoto({ width, height, format: 'png' })));
    expect(problem).toMatchObject({ status: 400, code: 'too_many_pixels' });
  });
});

test('an animation with too many frames is refused for that', async () => {
  const frames = await Promise.all(['red', 'blue'].map((colour) => makePhoto({ width: 8, height: 8, colour })));
  const gif = await sharp(frames, { join: { animated: true } })
    .gif()
    .toBuffer();
  // A GIF's frames are drawn on a screen, whose size is in its header.
  const frameData = gif.subarray(gif.indexOf('21f904', 0, 'hex'), -1);
  const long = Buffer.concat([gif.subarray(0, -1), ...Array(124).fill(frameData), gif.subarray(-1)]);
  long.writeUInt16LE(854, 6);
  long.writeUInt16LE(480, 8);
  expect((await errorOf(fileForm(long))).detail).toBe(
    'This animation has too many frames: 250, where one of 854 × 480 pixels can have 156. Shorten it, or add it as a video.',
  );
});

test('transparent parts turn white, in a photo and an avatar, at every size', async () => {
  const { owner, petId } = await ownerWithPet(server);
  const clear = await sharp({ create: { width: 50, height: 50, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  const { url } = await uploadFile(owner, petId, clear);
  const { avatarUrl } = await owner.call(api.setAvatar, { body: fileForm(clear) });
  for (const address of [url, avatarUrl])
    for (const size of ['file', ...PREVIEW_SIZES]) {
      const pixels = await sharp(await download(addressAtSize(address, size)))
        .raw()
        .toBuffer();
      expect(pixels.every((value) => value > 250)).toBe(true);
    }
});

describe.skipIf(!hasProgram('heif-enc'))('HEIC', () => {
  test('it is stored as an upright JPEG without its location', async () => {
    const { owner, petId } = await ownerWithPet(server);
    const sideways = await sharp(await makePhoto({ width: 200, height: 100, colour: 'red' }))
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .toBuffer();
    const heic = await toHeic(sideways);
    // A phone stores the turn as an `irot` property. Older encoders write none, so it replaces an optional one.
    heic.write('irot\x01', heic.indexOf('pixi'), 'latin1');
    const stored = sharp(await download((await uploadFile(owner, petId, heic)).url));
    const { format, width, height, exif } = await stored.metadata();
    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 100, height: 200, exif: undefined });
    expect((await stored.stats()).dominant).toEqual({ r: 248, g: 8, b: 8 });
  });

  test('a cut-off one is refused', async () => {
    const whole = await toHeic(await noisyPhoto('jpeg'));
    expect((await errorOf(fileForm(whole.subarray(0, whole.length / 2)))).code).toBe('damaged_file');
  });
});

describe('videos', () => {
  test.each(['mp4', 'mov', 'webm'])('a %s keeps its sound and loses its location', async (container) => {
    const { owner, petId } = await ownerWithPet(server);
    const place = '+51.5074-000.1278/';
    const tags = { raw: { [container === 'webm' ? 'LOCATION' : '©xyz']: place } };
    const clip = await makeClip({ container, tags, withSound: true });
    expect(clip.includes(place)).toBe(true);

    const video = await uploadFile(owner, petId, clip);
    const stored = await download(video.url);
    expect(video).toMatchObject({ kind: 'video', durationSec: 2 });
    expect(stored.includes(place)).toBe(false);
    const tracks = await new bunny.Input({
      source: new bunny.BufferSource(stored),
      formats: bunny.ALL_FORMATS,
    }).getTracks();
    expect(tracks.map(({ type }) => type)).toEqual(['video', 'audio']);
    expect((await sharp(await download(video.thumbnailUrl)).metadata()).format).toBe('webp');
  });

  test('a clip filmed upright stays upright', async () => {
    const { owner, petId } = await ownerWithPet(server);
    const { url } = await uploadFile(owner, petId, await makeClip({ container: 'mov', rotation: 90 }));
    const input = new bunny.Input({ source: new bunny.BufferSource(await download(url)), formats: bunny.ALL_FORMATS });
    expect(await (await input.getPrimaryVideoTrack()).getRotation()).toBe(90);
  });

  test('length is rounded to whole seconds, and 60 is accepted', async () => {
    const { owner, petId } = await ownerWithPet(server);
    expect((await uploadFile(owner, petId, await makeClip({ seconds: 60.4 }))).durationSec).toBe(60);
    const problem = await errorOf(fileForm(await makeClip({ seconds: 60.6 })));
    expect(problem).toMatchObject({
      status: 400,
      code: 'video_too_long',
      detail: expect.stringContaining('61 seconds'),
    });
  });

  test('a header that understates the length is not believed', async () => {
    const clip = await makeClip({ seconds: 75, container: 'mp4' });
    clip.writeUInt32BE(1, clip.indexOf('mvhd') + 20);
    clip.writeUInt32BE(1, clip.indexOf('mdhd') + 20);
    expect((await errorOf(fileForm(clip))).code).toBe('video_too_long');
  });

  test.each(['mp4', 'mov', 'webm'])('a cut-off %s is refused', async (container) => {
    const whole = await makeClip({ seconds: 10, container, bytes: 200_000 });
    expect((await errorOf(fileForm(whole.subarray(0, whole.length / 2)))).code).toBe('damaged_file');
  });

  test('100,000,000 bytes are accepted, and one more is refused', async () => {
    const { owner, petId } = await ownerWithPet(server);
    const clip = await makeClip({ seconds: 20, container: 'mp4', bytes: 99_900_000 });
    const padding = Buffer.alloc(100_000_000 - clip.length);
    padding.writeUInt32BE(padding.length);
    padding.write('free', 4);
    expect((await uploadFile(owner, petId, Buffer.concat([clip, padding]))).kind).toBe('video');
    const problem = await errorOf(fileForm(Buffer.concat([clip, padding], 100_000_001)));
    expect(problem).toMatchObject({ status: 413, detail: expect.stringContaining('100 MB') });
  });

  test('a video cannot be a health photo', async () => {
    expect((await errorOf(fileForm(await makeClip(), { purpose: 'health' }))).code).toBe('photo_needed');
  });
});

describe('the form', () => {
  test('the bytes decide the kind, whatever the name and type say', async () => {
    const { owner, params } = await ownerWithPet(server);
    const body = new FormData();
    body.set('file', new Blob([await makePhoto()], { type: 'video/mp4' }), '../../clip.mp4');
    body.set('caption', '  Sent after the file ');
    expect(await owner.call(api.uploadMedia, { params, body })).toMatchObject({
      kind: 'photo',
      caption: 'Sent after the file',
    });
  });

  test.each([
    ['text', Buffer.from('not a picture')],
    ['an empty file', Buffer.alloc(0)],
    ['a drawing with a script', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><script/></svg>')],
  ])('%s is refused', async (_, bytes) => {
    expect(await errorOf(fileForm(bytes))).toMatchObject({ status: 400, code: 'unsupported_file' });
  });

  test('it needs exactly one file and valid fields', async () => {
    const twoFiles = fileForm(await makePhoto());
    twoFiles.append('file', new Blob([await makePhoto()]));
    for (const body of [{}, new FormData(), twoFiles]) expect((await errorOf(body)).errors).toHaveProperty('file');
    const problem = await errorOf(fileForm(await makePhoto(), { caption: 'x'.repeat(301), purpose: 'avatar' }));
    expect(Object.keys(problem.errors)).toEqual(['caption', 'purpose']);
  });

  test('posting under the same id again, even at once, makes one item', async () => {
    const { owner, petId, params } = await ownerWithPet(server);
    const before = await storedKeys(server);
    const id = randomUUID();
    const responses = await Promise.all([1, 2, 3].map(() => uploadPhoto(owner, petId, { id })));
    expect(new Set(responses.map(({ storageKey }) => storageKey)).size).toBe(1);
    expect((await owner.call(api.listGallery, { params })).items.map((item) => item.id)).toEqual([id]);
    expect(await storedKeys(server)).toHaveLength(before.length + 4);
    expect((await errorOf(fileForm(await makePhoto(), { id }))).code).toBe('id_taken');
  });

  test("only a pet's owner can upload to it", async () => {
    const { params } = await ownerWithPet(server);
    const body = fileForm(await makePhoto());
    expect((await (await server.member()).callForError(api.uploadMedia, { params, body })).status).toBe(403);
    expect((await server.visitor.callForError(api.uploadMedia, { params, body })).status).toBe(401);
  });
});
