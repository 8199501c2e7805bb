export const thumbnailKey = (storageKey: string): string => `${storageKey}.thumbnail`;

/** The files in the media store that belong to one media row. */
export const fileKeys = (storageKey: string): string[] => [storageKey, thumbnailKey(storageKey)];
