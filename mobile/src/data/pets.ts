import {
  BLANK_PET_VALUES,
  completenessFacts,
  completenessOf,
  litterValues,
  PART_WORDING,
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
import { useLoadWhile, usePaged, type PagedRead } from './reads/use-paged';
import { useRecord, type Read } from './reads/use-record';
import type { Draft } from './records/draft';
import type { Fields } from './records/kinds';

export function usePet(id: string): Read<PetProfile> {
  return useRecord('getPet', { params: { id } });
}

const byName = (one: PetProfile, other: PetProfile): number =>
  Number(one.diedOn !== null) - Number(other.diedOn !== null) ||
  one.name.localeCompare(other.name, undefined, { numeric: true }) ||
  one.id.localeCompare(other.id);

/** By name, with those that have died last. */
export function useMyPets(): PagedRead<PetProfile> {
  return usePaged(
    'listMyPets',
    { query: { order: 'name' } },
    { membership: { kind: 'pet', includes: ({ ownerOnly }) => Boolean(ownerOnly), order: byName } },
  );
}

/** Loads every page, for a screen that counts the pets or looks through them. */
export function useAllMyPets(): PagedRead<PetProfile> {
  const list = useMyPets();
  useLoadWhile(list, true);
  return list;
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

/** Its family links are made by the server, and show once it is saved. */
export const addLittermate = defineEdit('addLittermate', {
  label: ({ params, body }, records) => `Add ${body.name} to ${petName(records, params.id)}’s litter`,
  apply(draft, { params, body }, madeAt) {
    const sibling = { ...BLANK_PET_VALUES, ...draft.get('pet', params.id) };
    addOwnPet(draft, String(body.id), { ...litterValues(sibling), ...body }, madeAt);
  },
  // The server copies what it has of the sibling.
  alsoAfter: ({ params }) => [params.id],
});

export const updatePet = defineEdit('updatePet', {
  label: ({ params }, records) => `Edit ${petName(records, params.id)}’s profile`,
  apply: (draft, { params, body }) =>
    changePet(draft, params.id, (pet) => ({
      ...withPetPatch(pet, patched(petPatch, pet, body)),
      ...(body.diedOn && ({ status: 'normal', activeReport: null } as const)),
      ...(body.coverMediaId && { cover: pictureOf(draft, body.coverMediaId) ?? pet.cover }),
    })),
});

export const celebratePet = defineEdit('celebratePet', {
  label: ({ params }, records) => `Mark ${petName(records, params.id)}’s profile as celebrated`,
  apply: (draft, { params }) => changeOwnerOnly(draft, params.id, () => ({ celebrated: true })),
  isSelfContained: true,
});

export const skipPart = defineEdit('skipPart', {
  label: ({ params }, records) => `Skip “${PART_WORDING[params.part].title}” for ${petName(records, params.id)}`,
  apply: (draft, { params: { id, part } }) =>
    changeOwnerOnly(draft, id, ({ skippedParts }) => ({ skippedParts: [...new Set([...skippedParts, part])] })),
  isSelfContained: true,
});

export const unskipPart = defineEdit('unskipPart', {
  label: ({ params }, records) => `Take up “${PART_WORDING[params.part].title}” for ${petName(records, params.id)}`,
  apply: (draft, { params: { id, part } }) =>
    changeOwnerOnly(draft, id, ({ skippedParts }) => ({ skippedParts: skippedParts.filter((each) => each !== part) })),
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
