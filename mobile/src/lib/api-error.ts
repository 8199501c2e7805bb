import type { ProblemDetails } from '@pet-social/domain';

/** Why a call failed. Its `message` is fit to show. Status 0 means that no response came. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** A message for each field at fault. */
  readonly errors: Record<string, string>;
  /** For an edit that clashes with another device's: what is stored in each field at fault. */
  readonly current: Record<string, unknown> | undefined;

  constructor(
    { status, code, detail, errors = {}, current }: Omit<ProblemDetails, 'type' | 'title'>,
    options?: ErrorOptions,
  ) {
    super(detail, options);
    this.status = status;
    this.code = code;
    this.errors = errors;
    this.current = current;
  }

  static unanswered(cause?: unknown): ApiError {
    const detail = 'Can’t reach the server. Check your connection and try again.';
    return new ApiError({ status: 0, code: 'unanswered', detail }, { cause });
  }

  static signedOut(): ApiError {
    return new ApiError({ status: 401, code: 'signed_out', detail: 'Your session has ended.' });
  }

  /** The record was deleted or hidden, so an older copy must not be shown. */
  get isGone(): boolean {
    return this.status === 404 || this.status === 403;
  }

  /** Whether the same call may work later. */
  get isRetryable(): boolean {
    return this.status === 0 || this.status === 408 || this.status >= 500;
  }
}
