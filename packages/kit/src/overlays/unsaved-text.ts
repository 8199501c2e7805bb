import { createContext, use, useEffect } from 'react';

/** Adds to a sheet's count of fields that hold typed text. */
export const UnsavedTextContext = createContext<((change: number) => void) | null>(null);

/** Tells the sheet around a field, if there is one, that closing it would lose text. */
export function useUnsavedText(unsaved: boolean): void {
  const addToCount = use(UnsavedTextContext);
  useEffect(() => {
    if (!unsaved || !addToCount) return;
    addToCount(1);
    return () => addToCount(-1);
  }, [unsaved, addToCount]);
}
