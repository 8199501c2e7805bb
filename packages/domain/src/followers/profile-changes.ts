import type { PetProfile } from '../pets/pet';
import type { PetPatch } from '../pets/pet-input';
import type { ChangeKind, PetChange } from './changes';

type Fields = Pick<PetProfile, Exclude<keyof PetPatch, 'speciesKey'>>;

const SINGLE_FIELDS = {
  name: 'name',
  species: 'speciesName',
  breed: 'breed',
  birthDate: 'birthDate',
  bio: 'bio',
} as const;
const LIST_FIELDS = { trait: 'traits', habit: 'habits', trick: 'tricks' } as const;

/** What followers are told of a profile edit: whatever was added or altered. Removing and reordering are silent. */
export function profileChanges(before: Fields, after: Fields): PetChange[] {
  const changes: PetChange[] = [];
  for (const [kind, field] of Object.entries(SINGLE_FIELDS)) {
    if (after[field] && after[field] !== before[field]) changes.push({ kind: kind as ChangeKind });
  }
  for (const [kind, field] of Object.entries(LIST_FIELDS)) {
    const added = after[field].filter((label) => !before[field].includes(label));
    changes.push(...added.map((label) => ({ kind: kind as ChangeKind, label })));
  }
  if (after.sex !== 'unknown' && after.sex !== before.sex) changes.push({ kind: 'sex' });
  if (after.coverMediaId && after.coverMediaId !== before.coverMediaId) {
    changes.push({ kind: 'cover', mediaId: after.coverMediaId });
  }
  return changes;
}
