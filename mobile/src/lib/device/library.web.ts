// expo-image-picker refuses a whole pick if the browser doesn't know one file's type, and Windows knows no HEIC.
import type { ImagePickerAsset, ImagePickerOptions, ImagePickerResult } from 'expo-image-picker';
import { withVideoElement } from './video-element';

const HEIC_NAME = /\.hei[cf]$/i;

async function toAsset(file: File): Promise<ImagePickerAsset> {
  const uri = URL.createObjectURL(file);
  const mimeType = HEIC_NAME.test(file.name) ? 'image/heic' : file.type;
  const asset = { uri, mimeType, fileName: file.name, fileSize: file.size, width: 0, height: 0 };
  if (!mimeType.startsWith('video/')) return { ...asset, type: 'image' };
  const duration = await withVideoElement(uri, async (video) => video.duration).catch(() => null);
  return { ...asset, type: 'video', duration };
}

export async function openLibrary({
  mediaTypes,
  allowsMultipleSelection,
}: ImagePickerOptions): Promise<ImagePickerResult> {
  const input = document.createElement('input');
  const accept = `image/*,.heic,.heif${mediaTypes?.includes('videos') ? ',video/*' : ''}`;
  Object.assign(input, { type: 'file', hidden: true, accept, multiple: allowsMultipleSelection });
  // Safari reports no choice from an input that is outside the document.
  document.body.append(input);
  await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
  input.remove();
  return { canceled: false, assets: await Promise.all(Array.from(input.files ?? [], toAsset)) };
}
