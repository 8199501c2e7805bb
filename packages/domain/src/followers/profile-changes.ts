import { PET_FIELD_NAMES, PET_FIELDS, type PetField, type PetValues } from '../pets/pet-fields';
import type { PetChange } from './changes';

function fieldChanges(field: PetField, before: PetValues, after: PetValues): PetChange[] {
  const { change: kind, blank } = PET_FIELDS[field];
  const [old, value] = [before[field], after[field]];
  if (kind === null) return [];
  if (Array.isArray(old) && Array.isArray(value)) {
    return value.filter((label) => !old.includes(label)).map((label) => ({ kind, label }));
  }
  if (value === old || value === blank) return [];
  return [kind === 'cover' ? { kind, mediaId: String(value) } : { kind }];
}

/** What followers hear of a profile edit: whatever was added or altered. Removing and reordering are silent. */
export function profileChanges(before: PetValues, after: PetValues): PetChange[] {
  const changes = PET_FIELD_NAMES.flatMap((field) => fieldChanges(field, before, after));
  // Two fields can share a kind, as a birth date and its precision do.
  return changes.filter(
    ({ kind, label }, index) => index === changes.findIndex((other) => other.kind === kind && other.label === label),
  );
}
