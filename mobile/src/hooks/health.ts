import type { HealthEntry, Media, PetProfile } from '@pet-social/domain';
import { defineEdit } from '@/lib/edits/define-edit';
import { changeItems, type Patch } from '@/lib/edits/patches';
import { countAdded, countRemoved } from '@/lib/pet-patches';
import { usePaged, type PagedRead } from '@/lib/queries/reads';
import { latestFirst } from '@/lib/timeline';

/** What an entry has in the fields that are left out. */
export const BLANK_ENTRY = {
  notes: null,
  clinic: null,
  vaccine: null,
  nextDueDate: null,
  beforeMediaId: null,
  afterMediaId: null,
  beforeMedia: null,
  afterMedia: null,
  isPublic: false,
};

/** Every type of entry. The timeline filters them on the device, so that its filter works offline too. */
export function useHealthEntries(petId: string): PagedRead<HealthEntry> {
  return usePaged('listHealthEntries', { params: { id: petId } });
}

function changeEntries(petId: string, change: (items: HealthEntry[]) => HealthEntry[]): Patch {
  return changeItems('listHealthEntries', { params: { id: petId } }, (items) => latestFirst(change(items)));
}

export const createHealthEntry = defineEdit('createHealthEntry', {
  label: ({ body }, _context: { pet: PetProfile; id: string; createdAt: string }) =>
    `Add the health entry “${body.title}”`,
  show: ({ body }, { pet, id, createdAt }) => {
    const draft = { ...BLANK_ENTRY, ...body, id, petId: pet.id, createdAt };
    return [
      changeEntries(pet.id, (items) => (items.some((item) => item.id === id) ? items : [draft, ...items])),
      ...countAdded(pet, 'healthEntry'),
    ];
  },
});

export const updateHealthEntry = defineEdit('updateHealthEntry', {
  label: (_input, { title }: { petId: string; title: string; media?: Media }) => `Edit the health entry “${title}”`,
  show: ({ params, body }, { petId, media = null }) => {
    const photos = {
      ...('beforeMediaId' in body && { beforeMedia: media }),
      ...('afterMediaId' in body && { afterMedia: media }),
    };
    return [
      changeEntries(petId, (items) =>
        items.map((item) => (item.id === params.id ? { ...item, ...body, ...photos } : item)),
      ),
    ];
  },
});

export const deleteHealthEntry = defineEdit('deleteHealthEntry', {
  label: (_input, { title }: { pet: PetProfile; title: string }) => `Delete the health entry “${title}”`,
  show: ({ params }, { pet }) => [
    changeEntries(pet.id, (items) => items.filter(({ id }) => id !== params.id)),
    ...countRemoved(pet, 'healthEntry'),
  ],
});
