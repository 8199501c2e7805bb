import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The time, for words such as "5 minutes ago" that must keep up with it. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(ticking);
  }, []);
  return now;
}
