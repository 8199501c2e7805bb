type Fields = Record<string, unknown>;

/** The names of the fields in `after` that differ from `before`. */
export function changedNames(before: object, after: object): string[] {
  const differs = ([name, value]: [string, unknown]): boolean =>
    value !== undefined && JSON.stringify(value) !== JSON.stringify((before as Fields)[name]);
  return Object.entries(after).flatMap((field) => (differs(field) ? field[0] : []));
}

export function pick<Values extends object>(values: Values, names: string[]): Partial<Values> {
  return Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name))) as Partial<Values>;
}

/** What the member did in a form. */
export interface FormChanges {
  /** Each field as it was before the member touched it. */
  base: Fields;
  changed: string[];
  /** Fields that must still be as the form shows them, even if they were not touched. */
  guards: string[];
}

/**
 * The changed ones of `fields`, with their `base`, so that the server can merge. Undefined if there are none. The
 * fields of a group in `together`, such as a latitude and a longitude, are sent whole or not at all.
 */
export function patchFrom<Values extends object>(
  { base, changed, guards }: FormChanges,
  fields: Values,
  together: (keyof Values & string)[][] = [],
): (Partial<Values> & { base: Fields }) | undefined {
  if (!changed.some((name) => name in fields)) return undefined;
  const groups = together.filter((group) => group.some((name) => changed.includes(name)));
  const patch = pick(fields, [...changed, ...guards, ...groups.flat()]);
  return { ...patch, base: pick(base, Object.keys(patch)) };
}
