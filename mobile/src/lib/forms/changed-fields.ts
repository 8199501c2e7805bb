/** The fields of `after` that differ from `before`, so that an edit doesn't undo another device's changes. */
export function changedFields<Fields extends object>(before: object, after: Fields): Partial<Fields> {
  const old = before as Record<string, unknown>;
  const differs = ([name, value]: [string, unknown]): boolean =>
    value !== undefined && JSON.stringify(value) !== JSON.stringify(old[name]);
  return Object.fromEntries(Object.entries(after).filter(differs)) as Partial<Fields>;
}
