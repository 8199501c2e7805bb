// The SQL that reads and writes a pet's own fields, made from their table so that none can be left out.
import { PET_FIELD_NAMES, PET_FIELDS, type PetField, type PetValues } from '@pet-social/domain';
import { raw, Sql } from 'sql-template-tag';

const columnOf = (field: PetField): string => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

function selected(field: PetField): string {
  const column = `p.${columnOf(field)}`;
  // The driver parses JSON much faster than an array.
  return `${Array.isArray(PET_FIELDS[field].blank) ? `to_json(${column})` : column} as "${field}"`;
}

/** These fields, from `pets p`. */
export const fieldColumns = (fields: PetField[]): Sql => raw(fields.map(selected).join(', '));

const ASSIGNMENTS = [...PET_FIELD_NAMES.map((field, index) => `${index > 0 ? ', ' : ''}${columnOf(field)} = `), ''];

/** Every field, for the `set` list of an update. */
export function fieldAssignments(pet: PetValues): Sql {
  return new Sql(
    ASSIGNMENTS,
    PET_FIELD_NAMES.map((field) => pet[field]),
  );
}
