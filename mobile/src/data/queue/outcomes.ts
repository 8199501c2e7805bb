// Tells whoever made an edit what became of it, without keeping them waiting for long.
import type { ApiError } from '@/lib/api-error';

/** How long a form waits for the server before it lets the member move on. */
export const OUTCOME_TIMEOUT_MS = 4000;

export type Outcome<Response = unknown> =
  | { state: 'saved'; response: Response }
  | { state: 'waiting'; whenSaved?: Promise<void> }
  | { state: 'refused'; error: ApiError };

export class Outcomes {
  private readonly expected = new Map<string, { resolve: (outcome: Outcome) => void; isForm: boolean }>();
  private readonly overdue = new Map<string, () => void>();

  expect(id: string, isForm: boolean): Promise<Outcome> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.settle(id, { state: 'waiting' }), OUTCOME_TIMEOUT_MS);
      this.expected.set(id, { isForm, resolve: (outcome) => (clearTimeout(timer), resolve(outcome)) });
    });
  }

  /** Only the first outcome counts, but `waiting` also hears of the save. Returns whether a form expected it. */
  settle(id: string, outcome: Outcome): boolean {
    const expected = this.expected.get(id);
    this.expected.delete(id);
    if (outcome.state === 'waiting') {
      expected?.resolve({ ...outcome, whenSaved: new Promise((resolve) => this.overdue.set(id, resolve)) });
    } else {
      expected?.resolve(outcome);
      if (outcome.state === 'saved') this.overdue.get(id)?.();
      this.overdue.delete(id);
    }
    return expected?.isForm ?? false;
  }
}
