// Photos and videos on their way to a pet, and the fields of its records that they fill once they are stored.
import { canBeCover, type Media, type PetProfile, type SignedPicture } from '@pet-social/domain';
import type { PickedFile } from '@/lib/device/picker';
import { updateAchievement } from './achievements';
import { updateHealthEntry } from './health';
import { addToCount, changePet, petName, pictureOf, updatePet } from './pets';
import { defineEdit, editQueue } from './queue/define-edit';
import type { Outcome } from './queue/outcomes';
import type { QueuedEdit } from './queue/queued-edit';
import { useQueue } from './queue/store';
import { shownRecords } from './records/store';

/** A file that is not stored yet. A failed upload may work if it is tried again, and a refused one never will. */
export interface Upload extends PickedFile {
  state: 'pending' | 'failed' | 'refused';
  reason?: string;
}

/** What a photo field holds: a stored photo, one on the device, or none. */
export type PhotoValue = SignedPicture | PickedFile | null;

const SLOTS = {
  coverMediaId: { purpose: 'gallery', edit: updatePet },
  mediaId: { purpose: 'gallery', edit: updateAchievement },
  beforeMediaId: { purpose: 'health', edit: updateHealthEntry },
  afterMediaId: { purpose: 'health', edit: updateHealthEntry },
} as const;

/** The photo field of a pet, a milestone or a health entry. */
export interface PhotoSlot {
  field: keyof typeof SLOTS;
  recordId: string;
  /** The values that the record must still have for the photo to be used there. */
  base?: Record<string, unknown>;
}

export const takeBackUpload = defineEdit('cancelUpload', {
  label: () => 'Cancel an upload',
  apply: (draft, { params }) => draft.remove('media', params.mediaId),
});

export const uploadMedia = defineEdit('uploadMedia', {
  label: ({ params }, records) => `Upload a photo or video of ${petName(records, params.id)}`,
  applySaved(draft, media) {
    if (!canBeCover(media) || !draft.add('media', media)) return;
    addToCount(draft, media.petId, 'photo', 1);
    changePet(draft, media.petId, ({ cover }) =>
      cover ? {} : { coverMediaId: media.id, cover: pictureOf(draft, media.id) },
    );
  },
  undo: ({ params, body }) => void takeBackUpload.queue({ params: { ...params, mediaId: String(body.id) } }),
  // A photo that is part of an edit waits for a connection, as the edit does.
  failsOffline: ({ next }) => next === undefined,
});

function toUpload({ file, failure }: QueuedEdit): Upload {
  const state = failure && failure.state !== 'retrying' ? failure.state : 'pending';
  return { ...(file as PickedFile), state, reason: failure?.message };
}

/** A pet's pending, failed and refused uploads to its gallery, newest first. */
export function useGalleryUploads(petId: string): Upload[] {
  return useQueue((state) => state.edits)
    .filter(({ file, input }) => file && input.params?.id === petId && input.body?.purpose === 'gallery')
    .map(toUpload)
    .reverse();
}

/** Nothing, once the file is stored. */
export function useUpload(id: string): Upload | undefined {
  const edit = useQueue(({ edits }) => edits.find((each) => each.id === id));
  return edit && toUpload(edit);
}

const fills = ({ next }: QueuedEdit, { recordId, field }: PhotoSlot): boolean =>
  next?.input.params?.id === recordId && next.input.body?.[field] !== undefined;

/** The upload that is on its way to a record's photo field. */
export function useSlotUpload(recordId: string, field: PhotoSlot['field']): Upload | undefined {
  const edit = useQueue(({ edits }) => edits.find((each) => fills(each, { recordId, field })));
  return edit && toUpload(edit);
}

async function upload(
  petId: string,
  file: PickedFile,
  purpose: Media['purpose'],
  next?: QueuedEdit['next'],
): Promise<void> {
  const input = { params: { id: petId }, body: { id: file.id, purpose } };
  const label = `Add a ${file.kind} of ${petName(shownRecords(), petId)}`;
  await uploadMedia.upload(file, input, { label, next });
}

export const addToGallery = (petId: string, file: PickedFile): Promise<void> => upload(petId, file, 'gallery');

/** Posts the file again under the same id, so the server keeps one copy even if the first attempt reached it. */
export const retryUpload = (id: string): void => editQueue().retry(id);

export const cancelUpload = (id: string): void => editQueue().discard((edit) => edit.id === id);

export const isNewlyPicked = (photo: PhotoValue): photo is PickedFile =>
  photo !== null && 'uri' in photo && !('state' in photo);

/**
 * Drops whatever else was on its way to the slot, and uploads `photo` for it if that is newly picked. The photo that
 * is there now stays until the new one is stored.
 */
export async function fillSlot(petId: string, slot: PhotoSlot, photo: PhotoValue): Promise<void> {
  editQueue().discard((edit) => fills(edit, slot) && edit.id !== photo?.id);
  if (!isNewlyPicked(photo)) return;
  const { purpose, edit } = SLOTS[slot.field];
  const body = { [slot.field]: photo.id, base: slot.base };
  await upload(petId, photo, purpose, edit.request({ params: { id: slot.recordId }, body }));
}

/** It is used only while the cover is still the one that it was to replace, so it cannot undo a later choice. */
export function uploadCover(
  { id, coverMediaId }: Pick<PetProfile, 'id' | 'coverMediaId'>,
  file: PickedFile,
): Promise<void> {
  return fillSlot(id, { field: 'coverMediaId', recordId: id, base: coverMediaId ? { coverMediaId } : undefined }, file);
}

/** A cover that is still uploading gives way to this later choice. */
export async function chooseCover(petId: string, mediaId: string): Promise<Outcome> {
  await fillSlot(petId, { field: 'coverMediaId', recordId: petId }, null);
  return updatePet.queue({ params: { id: petId }, body: { coverMediaId: mediaId } });
}
