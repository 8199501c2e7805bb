import { MEDIA_LIMITS, sizeError } from '@pet-social/domain';
import { widestWindow, type CropWindow, type PhotoSize } from '@/lib/crop-window';
import { deviceFiles } from '@/lib/device/files';
import { defineEdit, patchCache } from '@/lib/edits/define-edit';
import { changeRecord, type Patch } from '@/lib/edits/patches';
import { sendFile } from '@/lib/uploads/send-file';

export interface AvatarDraft {
  photo: PhotoSize & { uri: string };
  window: CropWindow;
}

function showAvatar(avatarUrl: string | null): Patch[] {
  return [
    changeRecord('getMe', {}, (me) => ({ ...me, avatarUrl })),
    changeRecord('getOwner', {}, (owner) => (owner.isYou ? { ...owner, avatarUrl } : owner)),
  ];
}

export const removeAvatar = defineEdit('removeAvatar', {
  label: () => 'Remove your photo',
  show: () => showAvatar(null),
});

/** Rejects, with a message fit to show, for a file that is too large or cannot be opened. */
export async function draftAvatar(uri: string): Promise<AvatarDraft> {
  const complaint = sizeError(await deviceFiles.size(uri), MEDIA_LIMITS.avatarBytes);
  if (complaint) throw new Error(complaint);
  const { measurePhoto } = await import('@/lib/device/crop');
  const size = await measurePhoto(uri).catch((cause: unknown) => {
    throw new Error('This photo can’t be opened. Try another.', { cause });
  });
  return { photo: { ...size, uri }, window: widestWindow(size) };
}

export async function saveAvatar({ photo, window }: AvatarDraft): Promise<void> {
  const { cropPhoto } = await import('@/lib/device/crop');
  const { avatarUrl } = await sendFile('setAvatar', { uri: await cropPhoto(photo.uri, window) });
  patchCache(...showAvatar(avatarUrl));
}
