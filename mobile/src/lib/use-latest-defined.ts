import { useState } from 'react';

/** `value`, or while that is undefined, the last one that was not. `value` must keep its identity between renders. */
export function useLatestDefined<Value>(value: Value | undefined): Value | undefined {
  const [latest, setLatest] = useState(value);
  if (value !== undefined && value !== latest) setLatest(value);
  return value ?? latest;
}
