import { PET_FIELD_NAMES, PET_FIELDS, type PetField, type PetValues } from '../pets/pet-fields';
import type { ChangeKind, PetChange } from './changes';
import { findRewordings } from './rewording';

const REWORDED_AS: Partial<Record<ChangeKind, ChangeKind>> = { trick: 'trickEdit', habit: 'habitEdit' };

const without = (items: string[], others: string[]): string[] => items.filter((item) => !others.includes(item));

function listChanges(kind: ChangeKind, before: string[], after: string[]): PetChange[] {
  const added = without(after, before);
  const rewordedAs = REWORDED_AS[kind];
  const rewordings = findRewordings(rewordedAs ? without(before, after) : [], added);
  return added.map((label) => {
    const previous = rewordings.get(label);
    return rewordedAs && previous ? { kind: rewordedAs, label, previous } : { kind, label };
  });
}

function fieldChanges(field: PetField, before: PetValues, after: PetValues): PetChange[] {
  const { change: kind, blank } = PET_FIELDS[field];
  const [old, value] = [before[field], after[field]];
  if (kind === null) return [];
  if (Array.isArray(old) && Array.isArray(value)) return listChanges(kind, old, value);
  if (value === old || value === blank) return [];
  switch (kind) {
    case 'cover':
      return [{ kind, mediaId: String(value) }];
    case 'name':
      return [{ kind, label: after.name, previous: before.name }];
    case 'died':
      // Correcting the date must not break the news again.
      return old === blank ? [{ kind }] : [];
    default:
      return [{ kind }];
  }
}

/** What followers hear of a profile edit: whatever was added or altered. Removing and reordering are silent. */
export function profileChanges(before: PetValues, after: PetValues): PetChange[] {
  const changes = PET_FIELD_NAMES.flatMap((field) => fieldChanges(field, before, after));
  // Two fields can share a kind, as a birth date and its precision do.
  return changes.filter(
    ({ kind, label }, index) => index === changes.findIndex((other) => other.kind === kind && other.label === label),
  );
}

/** Whether a profile edit takes anything away, so that earlier news of it may have to be withdrawn. */
export function takesAnythingAway(before: PetValues, after: PetValues): boolean {
  return PET_FIELD_NAMES.some((field) => {
    const [old, value] = [before[field], after[field]];
    if (Array.isArray(old) && Array.isArray(value)) return without(old, value).length > 0;
    return value !== old && (value === PET_FIELDS[field].blank || field === 'name');
  });
}
