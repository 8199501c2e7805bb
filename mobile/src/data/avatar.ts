import { MEDIA_LIMITS, sizeError } from '@pet-social/domain';
import { widestWindow, type CropWindow, type PhotoSize } from '@/lib/crop-window';
import { deviceFiles } from '@/lib/device/files';
import { newId } from '@/lib/new-id';
import { defineEdit, editQueue } from './queue/define-edit';
import { showOutcome } from './queue/show-outcome';

export interface AvatarDraft {
  uri: string;
  /** Missing if the device cannot open the photo, as most browsers cannot a HEIC. The server then keeps its middle. */
  crop?: { size: PhotoSize; window: CropWindow };
}

export const setAvatar = defineEdit('setAvatar', { label: () => 'Change your photo' });

export const removeAvatar = defineEdit('removeAvatar', {
  label: () => 'Remove your photo',
  apply: (draft) => draft.update('owner', draft.me?.id ?? '', { avatarUrl: null }),
});

/** Rejects, with a message fit to show, for a file that is too large. */
export async function draftAvatar(uri: string): Promise<AvatarDraft> {
  const complaint = sizeError(await deviceFiles.size(uri), MEDIA_LIMITS.avatarBytes);
  if (complaint) throw new Error(complaint);
  const { measurePhoto } = await import('@/lib/device/crop');
  const size = await measurePhoto(uri).catch(() => undefined);
  return { uri, crop: size && { size, window: widestWindow(size) } };
}

async function cropped({ uri, crop }: AvatarDraft): Promise<string> {
  if (!crop) return uri;
  const { cropPhoto } = await import('@/lib/device/crop');
  return cropPhoto(uri, crop.window).catch((cause: unknown) => {
    throw new Error('This photo couldn’t be cropped. Try again, or choose another.', { cause });
  });
}

/** An earlier photo that has not arrived gives way to the new choice. Null removes the photo. */
export async function saveAvatar(draft: AvatarDraft | null): Promise<void> {
  const uri = draft && (await cropped(draft));
  editQueue().discard(({ name }) => name === 'setAvatar');
  if (!uri) return void removeAvatar.queue({});
  const { outcome } = await setAvatar.upload({ id: newId(), kind: 'photo', uri }, { body: {} });
  void showOutcome(outcome, { saved: 'Your photo is changed.', waiting: 'Your new photo shows once it is sent.' });
}
