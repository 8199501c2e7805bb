import {
  BLANK_PET_VALUES,
  completenessFacts,
  completenessOf,
  petPatch,
  withPetPatch,
  type OwnerSummary,
  type PetProfile,
  type Removal,
  type SignedPicture,
} from '@pet-social/domain';
import { patched } from './patched';
import { defineEdit } from './queue/define-edit';
import type { Lookup } from './queue/edit-rules';
import { usePaged, type PagedRead } from './reads/use-paged';
import { useRecord, type Read } from './reads/use-record';
import type { Draft } from './records/draft';
import type { Fields } from './records/kinds';

export function usePet(id: string): Read<PetProfile> {
  return useRecord('getPet', { params: { id } });
}

/** Least complete first. */
export function useMyPets(): PagedRead<PetProfile> {
  return usePaged(
    'listMyPets',
    {},
    {
      membership: {
        kind: 'pet',
        includes: ({ ownerOnly }) => Boolean(ownerOnly),
        order: (one, other) => one.completeness - other.completeness,
      },
    },
  );
}

export const petName = (records: Lookup, id: string | undefined): string =>
  records.get('pet', id ?? '')?.name ?? 'a pet';

/** A stored photo as a cover or beside a milestone. */
export function pictureOf(records: Lookup, mediaId: string | null | undefined): SignedPicture | null {
  const media = records.get('media', mediaId ?? '');
  return media?.thumbnailUrl ? { id: media.id, url: media.thumbnailUrl, blur: media.blur } : null;
}

/** Changes one of the member's own pets, and works its percent out again by the server's rule. */
export function changePet(draft: Draft, id: string, change: (pet: PetProfile) => Fields<'pet'>): void {
  draft.update('pet', id, (held) => {
    const fields = change(held as PetProfile);
    const facts = completenessFacts({ ...held, ...fields } as PetProfile);
    return facts ? { ...fields, completeness: completenessOf(facts) } : fields;
  });
}

type OwnerOnly = NonNullable<PetProfile['ownerOnly']>;

export function changeOwnerOnly(draft: Draft, id: string, change: (before: OwnerOnly) => Partial<OwnerOnly>): void {
  changePet(draft, id, ({ ownerOnly }) => (ownerOnly ? { ownerOnly: { ...ownerOnly, ...change(ownerOnly) } } : {}));
}

export function addToCount(draft: Draft, petId: string, part: Removal, by: 1 | -1): void {
  const count = `${part}Count` as const;
  changeOwnerOnly(draft, petId, (counts) => ({ [count]: Math.max(0, counts[count] + by) }));
}

/** A pet before anything is entered. */
export function blankPet(id: string, owner: OwnerSummary, updatedAt = new Date().toISOString()): PetProfile {
  return {
    id,
    ownerId: owner.id,
    ownerHandle: owner.handle,
    owner,
    ...BLANK_PET_VALUES,
    cover: null,
    status: 'normal',
    activeReport: null,
    completeness: 0,
    followerCount: 0,
    following: false,
    muted: false,
    updatedAt,
    ownerOnly: { photoCount: 0, achievementCount: 0, healthEntryCount: 0, celebrated: false, skippedParts: [] },
  };
}

function countPets(draft: Draft, ownerId: string, by: 1 | -1): void {
  draft.update('owner', ownerId, ({ petCount }) => ({ petCount: petCount === undefined ? undefined : petCount + by }));
}

/** Adds a pet of the member's own, as the server will make it. */
export function addOwnPet(draft: Draft, id: string, values: Partial<PetProfile>, madeAt: string): void {
  const { me } = draft;
  if (!me || !draft.add('pet', { ...blankPet(id, me as OwnerSummary, madeAt), owner: { id: me.id } })) return;
  changePet(draft, id, (blank) => withPetPatch(blank, values));
  countPets(draft, me.id, 1);
}

export const createPet = defineEdit('createPet', {
  label: ({ body }) => `Add ${body.name}`,
  apply: (draft, { body }, madeAt) => addOwnPet(draft, String(body.id), body, madeAt),
});

export const updatePet = defineEdit('updatePet', {
  label: ({ params }, records) => `Edit ${petName(records, params.id)}’s profile`,
  apply: (draft, { params, body }) =>
    changePet(draft, params.id, (pet) => ({
      ...withPetPatch(pet, patched(petPatch, pet, body)),
      ...(body.coverMediaId && { cover: pictureOf(draft, body.coverMediaId) ?? pet.cover }),
    })),
});

export const celebratePet = defineEdit('celebratePet', {
  label: ({ params }, records) => `Mark ${petName(records, params.id)}’s profile as celebrated`,
  apply: (draft, { params }) => changeOwnerOnly(draft, params.id, () => ({ celebrated: true })),
  isSelfContained: true,
});

export const deletePet = defineEdit('deletePet', {
  label: ({ params }, records) => `Delete ${petName(records, params.id)}`,
  apply(draft, { params }) {
    const ownerId = draft.get('pet', params.id)?.ownerId;
    if (ownerId) countPets(draft, ownerId, -1);
    draft.remove('pet', params.id);
  },
});
