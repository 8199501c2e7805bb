// What follows an edit's failure, and when it is tried again.
import type { ApiError } from '@/lib/api-error';
import { isOnline } from '@/lib/connection';
import type { Failure, QueuedEdit } from './queued-edit';

const DELAY_MS = { first: 1000, longest: 30_000 };
/** One failure is a hiccup that the member need not hear of. */
const SILENT_FAILURES = 1;

export class Retries {
  private readonly failing = new Map<string, { count: number; timer?: ReturnType<typeof setTimeout> }>();

  constructor(private readonly onDue: () => void) {}

  isWaiting(id: string): boolean {
    return this.failing.get(id)?.timer !== undefined;
  }

  /** The state to show, if any. An upload is not repeated unasked, because it can cost a lot of mobile data. */
  judge({ id, file }: QueuedEdit, error: ApiError): Failure['state'] | undefined {
    // After a 401 the edit waits for its account to sign in again.
    const canWorkLater = error.isRetryable || error.status === 401;
    if (file && (canWorkLater || error.status === 429)) return 'failed';
    if (!canWorkLater) return 'refused';

    const count = (this.failing.get(id)?.count ?? 0) + 1;
    const tryAgain = (): void => {
      this.failing.set(id, { count });
      this.onDue();
    };
    this.failing.set(id, {
      count,
      timer: setTimeout(tryAgain, Math.min(DELAY_MS.first * 2 ** (count - 1), DELAY_MS.longest)),
    });
    return count > SILENT_FAILURES && isOnline() ? 'retrying' : undefined;
  }

  forget(id: string): void {
    clearTimeout(this.failing.get(id)?.timer);
    this.failing.delete(id);
  }

  reset(): void {
    for (const id of this.failing.keys()) this.forget(id);
  }
}
