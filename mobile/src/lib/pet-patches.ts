import {
  afterRemoval,
  completenessFacts,
  completenessOf,
  type PetProfile,
  type PetSummary,
  type Removal,
} from '@pet-social/domain';
import { changeItems, changeRecord, type Patch } from './edits/patches';

/** The lists that show a pet as a tile or a row. */
const SUMMARY_LISTS = ['listRecentPets', 'listOwnerPets', 'search'] as const;

/** Works the percent out by the server's own rule. */
export function withPercent(pet: PetProfile): PetProfile {
  const facts = completenessFacts(pet);
  return facts ? { ...pet, completeness: completenessOf(facts) } : pet;
}

/**
 * Shows a change to one of the member's own pets, and the percent that follows from it, wherever the pet appears.
 * `pet` is the profile as it was when the edit was made.
 */
export function changePet(pet: PetProfile, change: (pet: PetProfile) => PetProfile): Patch[] {
  const changed = (profile: PetProfile): PetProfile => (profile.id === pet.id ? withPercent(change(profile)) : profile);
  const { name, speciesName, breed, cover, completeness } = changed(pet);
  const changedSummary = <Each extends Pick<PetSummary, 'id'>>(each: Each): Each =>
    each.id === pet.id ? { ...each, name, speciesName, breed, cover, completeness } : each;
  return [
    changeRecord('getPet', { params: { id: pet.id } }, changed),
    changeItems('listMyPets', {}, (pets) => pets.map(changed)),
    ...SUMMARY_LISTS.map((list) => changeItems(list, {}, (pets) => pets.map(changedSummary))),
  ];
}

/** Sets the count rather than adding to it, so that the patch can be applied twice. */
function setCount(pet: PetProfile, item: Removal, value: number): PetProfile {
  return { ...pet, ownerOnly: pet.ownerOnly && { ...pet.ownerOnly, [`${item}Count`]: value } };
}

export function countAdded(pet: PetProfile, item: Exclude<Removal, 'photo'>): Patch[] {
  const count = (pet.ownerOnly?.[`${item}Count`] ?? 0) + 1;
  return changePet(pet, (current) => setCount(current, item, count));
}

export function countRemoved(pet: PetProfile, item: Removal): Patch[] {
  const facts = completenessFacts(pet);
  if (!facts) return [];
  const after = afterRemoval(facts, item);
  const noCover = after.coverMediaId === null && item === 'photo' ? { coverMediaId: null, cover: null } : {};
  return changePet(pet, (current) => ({ ...setCount(current, item, after[`${item}Count`]), ...noCover }));
}

export function removePet(id: string): Patch[] {
  const others = <Each extends { id: string }>(pets: Each[]): Each[] => pets.filter((pet) => pet.id !== id);
  return (['listMyPets', ...SUMMARY_LISTS] as const).map((list) => changeItems(list, {}, others));
}
