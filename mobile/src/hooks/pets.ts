import { BLANK_PET_VALUES, type OwnerSummary, type PetProfile } from '@pet-social/domain';
import { defineEdit } from '@/lib/edits/define-edit';
import { addRecord, changeItems } from '@/lib/edits/patches';
import { changePet, removePet, withPercent } from '@/lib/pet-patches';
import { isGone } from '@/lib/queries/cache';
import { usePaged, useRecord, type PagedRead, type Read } from '@/lib/queries/reads';

/** The member's own list holds whole profiles, so one of their pets opens at once, and offline, before it is fetched. */
export function usePet(id: string): Read<PetProfile> {
  const read = useRecord('getPet', { params: { id } });
  const listed = usePaged('listMyPets', {}, { enabled: false }).items.find((pet) => pet.id === id);
  return read.data || !listed || isGone(read.error ?? null) ? read : { ...read, data: listed, error: undefined };
}

/** Least complete first. Waiting edits move the percents, so the server's order is not enough. */
export function useMyPets(): PagedRead<PetProfile> {
  const list = usePaged('listMyPets', {});
  return { ...list, items: [...list.items].sort((one, other) => one.completeness - other.completeness) };
}

/** A pet before anything is entered, which stands for it until the server has it. */
export function blankPet(
  id: string,
  { id: ownerId, handle, displayName, avatarUrl, badges, cautionedBadges, badgeCaution, isNew }: OwnerSummary,
): PetProfile {
  return {
    id,
    ownerId,
    ownerHandle: handle,
    owner: { id: ownerId, handle, displayName, avatarUrl, badges, cautionedBadges, badgeCaution, isNew },
    ...BLANK_PET_VALUES,
    cover: null,
    status: 'normal',
    activeReport: null,
    completeness: 0,
    followerCount: 0,
    following: false,
    muted: false,
    updatedAt: new Date().toISOString(),
    ownerOnly: { photoCount: 0, achievementCount: 0, healthEntryCount: 0, celebrated: false, skippedParts: [] },
  };
}

export const createPet = defineEdit('createPet', {
  label: ({ body }, _blank: PetProfile) => `Add ${body.name}`,
  show: ({ body }, blank) => {
    const pet = withPercent({ ...blank, ...body });
    return [
      addRecord('getPet', { params: { id: pet.id } }, pet),
      changeItems('listMyPets', {}, (pets) => [...pets, pet]),
    ];
  },
  refetch: ['listRecentPets', 'listOwnerPets', 'getOwner', 'getMe'],
});

/** To show a new cover at once, pass the pet with that `cover` already in place. */
export const updatePet = defineEdit('updatePet', {
  label: (_input, pet: PetProfile) => `Edit ${pet.name}’s profile`,
  show: ({ body }, pet) =>
    changePet(pet, (current) => ({ ...current, ...body, cover: body.coverMediaId ? pet.cover : current.cover })),
});

export const celebratePet = defineEdit('celebratePet', {
  label: (_input, pet: PetProfile) => `Mark ${pet.name}’s profile as celebrated`,
  show: (_input, pet) =>
    changePet(pet, (current) => ({
      ...current,
      ownerOnly: current.ownerOnly && { ...current.ownerOnly, celebrated: true },
    })),
});

export const deletePet = defineEdit('deletePet', {
  label: (_input, name: string) => `Delete ${name}`,
  show: ({ params }) => removePet(params.id),
  refetch: ['getPet', 'getOwner', 'getMe'],
});
