import { PREVIEW_SIZES, type PreviewSize } from '@pet-social/domain';

export const previewKey = (storageKey: string, size: PreviewSize): string => `${storageKey}.${size}`;

/** The files in the media store that belong to one media row. */
export function fileKeys(storageKey: string): string[] {
  return [storageKey, ...PREVIEW_SIZES.map((size) => previewKey(storageKey, size))];
}

/** Those of them that exist already. A row from 1.0.0 has only its thumbnail until it is given a blur. */
export function writtenKeys({ storage_key: key, blur }: { storage_key: string; blur: string | null }): string[] {
  return blur ? fileKeys(key) : [key, previewKey(key, 'thumbnail')];
}
