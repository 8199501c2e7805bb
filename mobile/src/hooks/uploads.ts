import type { Media, PetProfile, SignedPicture } from '@pet-social/domain';
import type { PickedFile } from '@/lib/device/picker';
import { keepPatches } from '@/lib/edits/define-edit';
import { changeItems } from '@/lib/edits/patches';
import { changePet } from '@/lib/pet-patches';
import { queryClient } from '@/lib/queries/cache';
import {
  discardUploads,
  runUploads,
  startUpload,
  useUploads,
  type PhotoSlot,
  type Upload,
} from '@/lib/uploads/upload-queue';
import { updateAchievement } from './achievements';
import { updateHealthEntry } from './health';
import { updatePet } from './pets';

/** What a photo field holds: a stored photo, one on the device, or none. */
export type PhotoValue = SignedPicture | PickedFile | null;

/** A pet's pending, failed and refused uploads to its gallery, newest first. */
export function useGalleryUploads(petId: string): Upload[] {
  const uploads = useUploads((state) => state.uploads);
  return uploads.filter((upload) => upload.petId === petId && upload.purpose === 'gallery').reverse();
}

const fills = ({ slot }: Upload, recordId: string, field: PhotoSlot['field']): boolean =>
  slot?.recordId === recordId && slot.field === field;

/** The upload that is on its way to a record's photo field. */
export function useSlotUpload(recordId: string, field: PhotoSlot['field']): Upload | undefined {
  return useUploads(({ uploads }) => uploads.find((upload) => fills(upload, recordId, field)));
}

/** A replaced photo goes with the edit rather than when its successor arrives, in case the entry is made public too. */
export function wasDropped(before: PhotoValue, after: PhotoValue): boolean {
  return before !== null && before.id !== after?.id;
}

/** Drops whatever else was on its way to the slot, and uploads `photo` for it if that is newly picked. */
export async function fillSlot(petId: string, slot: PhotoSlot, photo: PhotoValue): Promise<void> {
  discardUploads((upload) => fills(upload, slot.recordId, slot.field) && upload.id !== photo?.id);
  if (!photo || !('uri' in photo) || 'state' in photo) return;
  const purpose = slot.field === 'beforeMediaId' || slot.field === 'afterMediaId' ? 'health' : 'gallery';
  await startUpload({ ...photo, petId, purpose, slot });
}

export function chooseCover(pet: PetProfile, cover: Media): void {
  updatePet.queue({ params: { id: pet.id }, body: { coverMediaId: cover.id } }, { ...pet, cover });
}

const cachedPet = (id: string): PetProfile | undefined =>
  queryClient.getQueryData(['getPet', { params: { id } }, 'record']);

function showInGallery(media: Media): void {
  const pet = cachedPet(media.petId);
  const isFirstPhoto = pet && !pet.cover && media.kind === 'photo';
  keepPatches(
    [
      changeItems('listGallery', { params: { id: media.petId } }, (items) => [media, ...items]),
      ...(isFirstPhoto ? changePet(pet, (current) => ({ ...current, cover: media, coverMediaId: media.id })) : []),
    ],
    ['getPet', 'listMyPets'],
  );
}

function attach(media: Media, { field, recordId, name }: PhotoSlot): void {
  const edit = { params: { id: recordId }, body: { [field]: media.id } };
  const context = { petId: media.petId, title: name, media };
  const pet = cachedPet(media.petId);
  if (field === 'mediaId') updateAchievement.queue(edit, context);
  else if (field !== 'coverMediaId') updateHealthEntry.queue(edit, context);
  else if (pet) chooseCover(pet, media);
}

runUploads((media, slot) => {
  if (media.purpose === 'gallery') showInGallery(media);
  if (slot) attach(media, slot);
});
