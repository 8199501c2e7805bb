import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '../api-error';
import type { AnyInput, WriteName } from '../endpoints';

export interface QueuedEdit {
  id: string;
  name: WriteName;
  input: AnyInput;
  /** What the edit needs to show itself and the server doesn't, such as a pet's name. */
  context?: unknown;
  label: string;
  refusal?: { message: string; errors: Record<string, string> };
}

interface EditQueueOptions {
  storage: StateStorage;
  key: string;
  canSend: () => boolean;
  send: (edit: QueuedEdit) => Promise<unknown>;
  /** Runs in the same tick in which a saved edit leaves the queue. */
  onSaved: (edit: QueuedEdit) => void;
}

const QUEUE_VERSION = 1;
const RETRY_MS = { first: 1000, longest: 30_000 };
/** How long a form waits for the server before it lets the member move on. */
export const FORM_TIMEOUT_MS = 4000;

/** One account's edits. They are stored before they are sent, and sent one at a time, in order. */
export class EditQueue {
  readonly store: StoreApi<{ edits: QueuedEdit[] }>;
  /** Reads the device's copy into the store. */
  readonly restore: () => Promise<void> | void;
  private readonly forms = new Map<string, { resolve: (answer: unknown) => void; reject: (error: Error) => void }>();
  private sending = false;
  private closed = false;
  private failures = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: EditQueueOptions) {
    const store = createStore(
      persist(() => ({ edits: [] as QueuedEdit[] }), {
        name: options.key,
        version: QUEUE_VERSION,
        storage: createJSONStorage(() => options.storage),
        skipHydration: true,
      }),
    );
    this.store = store;
    this.restore = store.persist.rehydrate;
  }

  /** Adds an edit, or gives a refused one another try in its old place. Resolves once it is stored. */
  async put(edit: QueuedEdit): Promise<void> {
    const stored = this.update((edits) =>
      edits.some(({ id }) => id === edit.id) ? edits.map((old) => (old.id === edit.id ? edit : old)) : [...edits, edit],
    );
    await stored;
    void this.flush();
  }

  /**
   * Resolves to the server's answer, or to undefined once the edit has to wait. A prompt refusal rejects and
   * drops the edit, because the form that sent it still holds what was typed.
   */
  submit(edit: QueuedEdit): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.forms.set(edit.id, { resolve, reject });
      setTimeout(() => this.release(edit.id), FORM_TIMEOUT_MS);
      this.put(edit).catch(reject);
    });
  }

  discard(id: string): void {
    void this.update((edits) => edits.filter((edit) => edit.id !== id));
  }

  async flush(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    clearTimeout(this.retryTimer);
    try {
      let edit = this.next();
      while (edit && (await this.attempt(edit))) edit = this.next();
    } finally {
      this.sending = false;
      for (const id of this.forms.keys()) this.release(id);
    }
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.retryTimer);
  }

  private next(): QueuedEdit | undefined {
    if (this.closed || !this.options.canSend()) return undefined;
    return this.store.getState().edits.find((edit) => !edit.refusal);
  }

  /** Resolves to whether the edits behind this one may go. */
  private async attempt(edit: QueuedEdit): Promise<boolean> {
    let answer: unknown;
    try {
      answer = await this.options.send(edit);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (this.closed || error.status === 401) return false;
      if (error.isRetryable) this.retryLater();
      else this.refuse(edit, error);
      return !error.isRetryable;
    }
    if (this.closed) return false;
    this.failures = 0;
    this.options.onSaved(edit);
    this.discard(edit.id);
    this.release(edit.id, answer);
    return true;
  }

  private retryLater(): void {
    const delay = Math.min(RETRY_MS.first * 2 ** this.failures++, RETRY_MS.longest);
    this.retryTimer = setTimeout(() => void this.flush(), delay);
  }

  private refuse({ id }: QueuedEdit, error: ApiError): void {
    const form = this.forms.get(id);
    const refusal = { message: error.message, errors: error.errors };
    if (form) this.discard(id);
    else void this.update((edits) => edits.map((edit) => (edit.id === id ? { ...edit, refusal } : edit)));
    form?.reject(error);
  }

  private release(id: string, answer?: unknown): void {
    this.forms.get(id)?.resolve(answer);
    this.forms.delete(id);
  }

  private async update(change: (edits: QueuedEdit[]) => QueuedEdit[]): Promise<void> {
    await this.store.setState(({ edits }) => ({ edits: change(edits) }));
  }
}
