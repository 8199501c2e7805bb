import type { Locator, Page } from '@playwright/test';
import { makeClip, makePhoto } from '../../server/src/testing/media';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function photoFile(options?: Parameters<typeof makePhoto>[0]): Promise<ChosenFile> {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await makePhoto(options) };
}

export async function clipFile(seconds: number): Promise<ChosenFile> {
  return { name: 'clip.webm', mimeType: 'video/webm', buffer: await makeClip({ seconds, withSound: true }) };
}

/** Presses the button named `opener`, then picks files, or the file at a path, in the sheet that it opens. */
export async function chooseFiles(
  page: Page,
  opener: string,
  files: ChosenFile | ChosenFile[] | string,
): Promise<void> {
  await page.getByRole('button', { name: opener }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await chooser).setFiles(files);
}

/** The width in pixels of the picture inside `holder`, which is 0 until it has loaded. */
export function loadedWidth(holder: Locator): Promise<number> {
  return holder
    .locator('img')
    .last()
    .evaluate((image: HTMLImageElement) => image.naturalWidth);
}
