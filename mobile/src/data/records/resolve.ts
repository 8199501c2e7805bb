import { shallow } from 'zustand/shallow';
import { isRemoved, type Records } from './kinds';
import type { ObjectShape, Shape } from './shapes';

type Values = Record<string, unknown>;

/** The last result for each stored object. An equal result is returned as the same object, so React skips it. */
const results = new WeakMap<object, Map<Shape, { records: Records; value: unknown }>>();

function remembered(records: Records, shape: Shape, stored: object, build: () => unknown): unknown {
  const byShape = results.get(stored) ?? new Map<Shape, { records: Records; value: unknown }>();
  const last = byShape.get(shape);
  if (last?.records === records) return last.value;
  const built = build();
  const value = last && shallow(last.value, built) ? last.value : built;
  results.set(stored, byShape.set(shape, { records, value }));
  return value;
}

function resolveObject(records: Records, shape: ObjectShape, reference: Values): unknown {
  const id = reference.id as string;
  if (shape.kind && isRemoved(records, shape.kind, id)) return undefined;
  const record: Values | undefined = shape.kind && records[shape.kind].get(id)?.fields;

  function build(): Values | undefined {
    const resolved: Values = {};
    for (const field of shape.fields) {
      const stored = (field.shared ? record : reference)?.[field.name];
      const value = resolve(records, field.shape, stored);
      if (value !== undefined) resolved[field.name] = value;
      else if (field.nullable && stored !== undefined) resolved[field.name] = null;
      else if (!field.optional) return undefined;
    }
    return resolved;
  }

  // A reference outlasts changes to the record's other fields, and a record outlasts a reference made in a render.
  return remembered(records, shape, reference, () =>
    record && shape.isAllShared ? remembered(records, shape, record, build) : build(),
  );
}

/**
 * Puts the records back in a normalized response. A record that is gone, or not held in full, drops out of its list
 * or becomes null. Where the schema allows neither, whatever holds it is undefined too.
 */
export function resolve(records: Records, shape: Shape, stored: unknown): unknown {
  if (shape.type === 'value' || stored === null || stored === undefined) return stored;
  if (shape.type === 'object') return resolveObject(records, shape, stored as Values);
  if (shape.type === 'oneOf') {
    return shape.options.map((option) => resolveObject(records, option, stored as Values)).find(Boolean);
  }
  return remembered(records, shape, stored, () =>
    (stored as unknown[]).map((item) => resolve(records, shape.item, item)).filter((item) => item !== undefined),
  );
}
