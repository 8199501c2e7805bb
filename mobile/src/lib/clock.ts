let last = 0;

/** The time in milliseconds, but always later than the call before, so that two stamps tell which came first. */
export function timestamp(): number {
  last = Math.max(Date.now(), last + 1);
  return last;
}
