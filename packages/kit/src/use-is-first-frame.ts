import { useEffect, useState } from 'react';

/**
 * True until a moment after mounting. `useDeferredValue` would not do: its render starts again at each response or
 * edit, which can hold a screen back for a second.
 */
export function useIsFirstFrame(): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFirstFrame(false));
    return () => clearTimeout(timer);
  }, []);
  return isFirstFrame;
}
