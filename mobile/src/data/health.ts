import { healthEntryPatch, type HealthEntry } from '@pet-social/domain';
import { latestFirst } from '@/lib/timeline';
import { patched } from './patched';
import { addToCount } from './pets';
import { defineEdit } from './queue/define-edit';
import type { Lookup } from './queue/edit-rules';
import { usePaged, type PagedRead } from './reads/use-paged';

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
  return usePaged(
    'listHealthEntries',
    { params: { id: petId } },
    { membership: { kind: 'healthEntry', includes: (entry) => entry.petId === petId, order: latestFirst } },
  );
}

const titleOf = (records: Lookup, id: string): string => records.get('healthEntry', id)?.title ?? '';
const photo = (id: string | null | undefined) => (id ? { id } : (id as null | undefined));

export const createHealthEntry = defineEdit('createHealthEntry', {
  label: ({ body }) => `Add the health entry “${body.title}”`,
  apply(draft, { params, body }, createdAt) {
    const added = { ...BLANK_ENTRY, ...body, id: String(body.id), petId: params.id, createdAt };
    if (draft.add('healthEntry', added)) addToCount(draft, params.id, 'healthEntry', 1);
  },
});

export const updateHealthEntry = defineEdit('updateHealthEntry', {
  label: ({ params, body }, records) => `Edit the health entry “${body.title ?? titleOf(records, params.id)}”`,
  apply: (draft, { params, body }) =>
    draft.update('healthEntry', params.id, (entry) => ({
      ...patched(healthEntryPatch, entry, body),
      beforeMedia: photo(body.beforeMediaId),
      afterMedia: photo(body.afterMediaId),
    })),
});

export const deleteHealthEntry = defineEdit('deleteHealthEntry', {
  label: ({ params }, records) => `Delete the health entry “${titleOf(records, params.id)}”`,
  apply(draft, { params }) {
    const petId = draft.get('healthEntry', params.id)?.petId;
    if (petId) addToCount(draft, petId, 'healthEntry', -1);
    draft.remove('healthEntry', params.id);
  },
});
