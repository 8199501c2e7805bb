import { api } from '@pet-social/domain';
import sharp from 'sharp';
import { uploadFile } from '../server/src/client/uploads';
import { makeClip, makePhoto, uploadPhoto } from '../server/src/testing/media';
import { ffmpeg, hasProgram, toHeic } from '../server/src/testing/media-programs';
import { expect, expectAccessible, shown, test } from './support';
import { chooseFiles, clipFile, loadedWidth } from './support/files';

const ADD = 'Add photos or videos';

async function ownerWithPet(server) {
  const owner = await server.member();
  const { id } = await owner.addPet();
  return { owner, id, gallery: async () => (await owner.call(api.listGallery, { params: { id } })).items };
}

/** The picture's average colour, with each channel rounded to 0, 0.5 or 1. */
async function colourOf(bytes) {
  const { channels } = await sharp(bytes).stats();
  return channels.slice(0, 3).map(({ mean }) => Math.round(mean / 127.5) / 2);
}
const download = async (server, address) => (await fetch(server.url + address)).arrayBuffer();

test('each place fetches the size that fits it, and shows the blur meanwhile', async ({ server, openAs }) => {
  const { owner, id } = await ownerWithPet(server);
  await uploadFile(owner, id, await makePhoto({ width: 1600, height: 1200, colour: 'red' }));
  const follower = await server.member();
  await follower.call(api.followPet, { params: { id }, body: {} });
  const page = await openAs(follower, '/following');
  await expect.poll(() => loadedWidth(page.locator('body'))).toBe(160);

  const held = [];
  await page.route('**/media/*/tile?*', (route) => held.push(route));
  await page.goto(`/app/pet/${id}`, { waitUntil: 'commit' });
  await expect.poll(() => loadedWidth(page.getByRole('link', { name: /^Cover photo/ }))).toBe(720);
  const tile = page.getByRole('button', { name: 'Photo 1' });
  expect(await colourOf(await tile.screenshot())).toEqual([1, 0, 0]);
  expect(await loadedWidth(tile)).toBe(0);
  await held[0].continue();
  await expect.poll(() => loadedWidth(tile)).toBe(400);
});

test("a video's tile shows one of its frames", async ({ server, openAs }) => {
  const { owner, id, gallery } = await ownerWithPet(server);
  const page = await openAs(owner, `/pet/${id}`);
  await chooseFiles(page, ADD, await clipFile(3));
  await expect.poll(() => loadedWidth(page.getByRole('button', { name: 'Video 1' }))).toBeGreaterThan(0);
  const [{ thumbnailUrl }] = await gallery();
  expect(await colourOf(await download(server, thumbnailUrl))).toEqual([0, 0.5, 0.5]);
});

test('swiping in the viewer passes a video, both ways', async ({ server, openAs }) => {
  const { owner, id } = await ownerWithPet(server);
  const oldest = await uploadPhoto(owner, id, { caption: 'First' });
  await uploadFile(owner, id, await makeClip(), { caption: 'Second' });
  await uploadPhoto(owner, id, { caption: 'Third' });
  const page = await openAs(owner, `/pet/${id}/media/${oldest.id}`, { hasTouch: true });
  const devTools = await page.context().newCDPSession(page);
  async function swipe(distance, caption) {
    const x = page.viewportSize().width / 2;
    const touch = (type, ...xs) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y: 250 })) });
    await touch('touchStart', x);
    for (const share of [0.25, 0.5, 0.75, 1]) await touch('touchMove', x + share * distance);
    await touch('touchEnd');
    await expect(shown(page, caption)).toBeVisible();
    await expect(page.locator('video')).toHaveCount(caption === 'Second' ? 1 : 0);
  }

  await expect(page.getByRole('button', { name: 'Newer' })).toBeEnabled();
  await swipe(140, 'Second');
  await swipe(140, 'Third');
  await swipe(-140, 'Second');
  await swipe(-140, 'First');
});

test('a clip that this browser cannot decode says so, and a lost connection offers Retry', async ({
  server,
  openAs,
}) => {
  test.skip(!hasProgram('ffmpeg'));
  const { owner, id } = await ownerWithPet(server);
  const source = '-f lavfi -i testsrc=size=96x64:duration=1 -f lavfi -i sine=duration=1';
  const clip = await uploadFile(owner, id, await ffmpeg(`${source} -c:v libx265 -pix_fmt yuv420p out.mp4`));
  const page = await openAs(owner, `/pet/${id}`);
  await page.route('**/media/*/file?*', (route) => route.abort());
  await page.getByRole('button', { name: 'Video 1' }).click();
  await expect(shown(page, 'This video didn’t load')).toBeVisible();

  await page.route(`**/media/${clip.id}/file?*`, (route) => route.continue());
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(shown(page, 'This browser can’t play this video')).toBeVisible();
  await expectAccessible(page);
});

test('a HEIC photo goes up from a browser that can neither name nor open it', async ({ server, openAs }) => {
  test.skip(!hasProgram('heif-enc'));
  const { owner, id } = await ownerWithPet(server);
  const buffer = await toHeic(await makePhoto({ colour: 'red' }));
  const file = { name: 'IMG_0001.HEIC', mimeType: 'application/octet-stream', buffer };
  const page = await openAs(owner, `/pet/${id}`);
  await chooseFiles(page, ADD, file);
  await expect.poll(() => loadedWidth(page.getByRole('button', { name: 'Photo 1, cover' }))).toBeGreaterThan(0);

  await page.goto('/app/settings/profile');
  await chooseFiles(page, 'Add a photo', file);
  await expect(shown(page, /its middle is used/)).toBeVisible();
  await page.getByRole('button', { name: 'Save photo' }).click();
  const avatarUrl = async () => (await owner.call(api.getMe)).avatarUrl;
  await expect.poll(avatarUrl).not.toBeNull();
  expect(await colourOf(await download(server, await avatarUrl()))).toEqual([1, 0, 0]);
});

test('a transparent avatar turns white, and on a small screen its error is in view', async ({ server, openAs }) => {
  const owner = await server.member();
  const clear = sharp({ create: { width: 900, height: 600, channels: 4, background: '#0000' } });
  const page = await openAs(owner, '/settings/profile', { viewport: { width: 320, height: 568 } });
  await chooseFiles(page, 'Add a photo', {
    name: 'me.png',
    mimeType: 'image/png',
    buffer: await clear.png().toBuffer(),
  });
  await expect(page.getByRole('dialog')).toBeHidden();
  // A browser that is short of memory fails to encode.
  const restore = await page.evaluateHandle(() => {
    const { prototype } = HTMLCanvasElement;
    const { toBlob } = prototype;
    prototype.toBlob = (done) => done(null);
    return () => void (prototype.toBlob = toBlob);
  });
  await page.getByRole('button', { name: 'Save photo' }).click();

  const error = page.getByRole('alert');
  await expect(error).toBeInViewport({ ratio: 1 });
  const bottomOf = async (part) => part.evaluate((element) => element.getBoundingClientRect().bottom);
  const [photo, zoom] = [page.getByRole('img', { name: /^Your photo/ }), page.getByRole('button', { name: 'Zoom in' })];
  await expect.poll(async () => (await bottomOf(photo)) <= (await zoom.boundingBox()).y).toBe(true);
  expect(await bottomOf(zoom)).toBeLessThanOrEqual((await error.boundingBox()).y);

  await restore.evaluate((run) => run());
  await page.getByRole('button', { name: 'Save photo' }).click();
  await expect(page.getByRole('button', { name: /^Change photo/ })).toBeVisible();
  expect(await colourOf(await download(server, (await owner.call(api.getMe)).avatarUrl))).toEqual([1, 1, 1]);
});
