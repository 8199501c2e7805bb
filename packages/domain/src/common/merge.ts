// Three-way merging of a patch. A patch may carry `base`, the values that its form started from,
// so that it does not erase what another device saved in the meantime.
import * as z from 'zod';

type Fields = Record<string, unknown>;

/** Spread into a patch's schema. The values are only compared, so one that breaks today's rules is accepted. */
export const patchBase = {
  base: z.record(z.string(), z.unknown(), 'Base holds the fields as the form loaded them.').optional(),
};

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Keeps what either side added, and drops what either side removed. */
export function mergeLists<Item>(base: readonly Item[], ours: readonly Item[], theirs: readonly Item[]): Item[] {
  const theirsIsUnchanged = theirs.length === base.length && theirs.every((item, index) => item === base[index]);
  if (theirsIsUnchanged) return [...ours];
  const kept = theirs.filter((item) => ours.includes(item) || !base.includes(item));
  return [...kept, ...ours.filter((item) => !base.includes(item) && !kept.includes(item))];
}

/** Whether the stored value is neither the one that the form started from nor the new one. */
function clashes(base: unknown, ours: unknown, theirs: unknown): boolean {
  if (!isFields(base) || !isFields(theirs)) return theirs !== base && theirs !== ours;
  const ourFields = isFields(ours) ? ours : {};
  return Object.keys(theirs).some((key) => key in base && clashes(base[key], ourFields[key], theirs[key]));
}

export interface MergedPatch<Patch> {
  /** The patch without `base`, its lists merged with the stored ones. */
  fields: Omit<Patch, 'base'>;
  /** The fields that another device changed differently, and the lists that outgrow their limit when merged. */
  conflicts: string[];
}

/** A field that is in `base` but not in the patch is a guard: the patch applies only while it is unchanged. */
export function mergePatch<Patch extends { base?: Fields }>(
  schema: z.ZodObject,
  stored: object,
  { base = {}, ...patch }: Patch,
): MergedPatch<Patch> {
  const fields: Fields = { ...patch };
  const conflicts: string[] = [];
  for (const [name, theirs] of Object.entries(stored)) {
    const fieldSchema = schema.shape[name];
    if (!fieldSchema || base[name] === undefined) continue;
    const ours = fields[name];
    // A form may hold '' for a stored null, or text that is stored trimmed.
    const normalized = z.safeParse(fieldSchema, base[name]);
    const loaded = normalized.success ? normalized.data : base[name];

    if (!Array.isArray(theirs)) {
      if (clashes(base[name], ours, theirs) && clashes(loaded, ours, theirs)) conflicts.push(name);
    } else if (Array.isArray(ours)) {
      const baseItems = Array.isArray(loaded) ? loaded : [];
      const merged = z.safeParse(fieldSchema, mergeLists(baseItems, ours, theirs));
      if (merged.success) fields[name] = merged.data;
      else conflicts.push(name);
    }
  }
  return { fields: fields as Omit<Patch, 'base'>, conflicts };
}
