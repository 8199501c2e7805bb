import type { Held, Kind } from './kinds';
import type { Shape } from './shapes';

type Values = Record<string, unknown>;

/** Hands each record in a response to `keep`, innermost first, and returns the response with references instead. */
export function normalize(shape: Shape, value: unknown, keep: (kind: Kind, record: Held<Kind>) => void): unknown {
  if (shape.type === 'value' || value === null || value === undefined) return value;
  if (shape.type === 'list') return (value as unknown[]).map((item) => normalize(shape.item, item, keep));

  const given = value as Values & { id: string };
  if (shape.type === 'oneOf') {
    const option = shape.options.find(({ fields }) => fields.every(({ name, optional }) => optional || name in given));
    return option ? normalize(option, given, keep) : value;
  }

  const record: Values = {};
  const reference: Values = shape.kind ? { id: given.id } : {};
  for (const field of shape.fields) {
    (field.shared ? record : reference)[field.name] = normalize(field.shape, given[field.name], keep);
  }
  if (shape.kind && record.id) keep(shape.kind, record as Held<Kind>);
  return reference;
}
