// Changes to the request of an edit that the server has refused.
import type { AnyInput } from '@/lib/endpoints';
import { subjectOf, type QueuedEdit } from './queued-edit';

type Fields = Record<string, unknown>;

const without = (fields: Fields, names: string[]): Fields =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => !names.includes(name)));

/**
 * A refused edit without the fields that a newer one has typed over, so that trying it again cannot undo the newer.
 * Undefined if that leaves nothing. Lists stay, because they merge, and a clash stays until the member chooses.
 */
export function withoutTypedOver(refused: QueuedEdit, newer: QueuedEdit): QueuedEdit | undefined {
  if (refused.failure?.current || refused.name !== newer.name || subjectOf(refused) !== subjectOf(newer))
    return refused;
  const { base, ...fields } = (refused.input.body ?? {}) as Fields & { base?: Fields };
  // A field that is sent unchanged only guards the others.
  const changed = Object.keys(fields).filter((name) => fields[name] !== base?.[name]);
  const isTypedOver = (name: string): boolean =>
    name in (newer.input.body ?? {}) && (typeof fields[name] !== 'object' || fields[name] === null);
  const typedOver = changed.filter(isTypedOver);
  if (typedOver.length === changed.length) return undefined;
  if (typedOver.length === 0) return refused;
  const body = { ...without(fields, typedOver), ...(base && { base: without(base, typedOver) }) };
  return { ...refused, input: { ...refused.input, body } };
}

export interface Clash {
  field: string;
  mine: unknown;
  theirs: unknown;
}

/** The first field that another device changed differently. The server names the next one when it is sent again. */
export function clashOf({ input, failure }: QueuedEdit): Clash | undefined {
  const [field, theirs] = Object.entries(failure?.current ?? {})[0] ?? [];
  if (field === undefined) return undefined;
  const { base, ...fields } = input.body as Fields & { base?: Fields };
  return { field, mine: field in fields ? fields[field] : base?.[field], theirs };
}

/** The request with one side of a clash chosen. */
export function withChoice(input: AnyInput, clash: Clash, side: 'mine' | 'theirs'): AnyInput {
  const base = { ...(input.body?.base as Fields), [clash.field]: clash.theirs };
  return { ...input, body: { ...input.body, [clash.field]: clash[side], base } };
}
