import { mergePatch } from '@pet-social/domain';
import type * as z from 'zod';
import { HttpError } from './errors';

const CHANGED_ELSEWHERE = 'This was changed on another device.';

/** The fields to write over `stored`, which the caller has locked. A conflict is a 409 that names its fields. */
export function mergeOrReject<Patch extends { base?: Record<string, unknown> }>(
  schema: z.ZodObject,
  stored: object,
  patch: Patch,
): Omit<Patch, 'base'> {
  const { fields, conflicts } = mergePatch(schema, stored, patch);
  if (conflicts.length === 0) return fields;
  const errors = Object.fromEntries(conflicts.map((field) => [field, CHANGED_ELSEWHERE]));
  const current = Object.fromEntries(Object.entries(stored).filter(([field]) => conflicts.includes(field)));
  throw new HttpError(409, 'edit_conflict', `${CHANGED_ELSEWHERE} Choose which version to keep.`, { errors, current });
}
