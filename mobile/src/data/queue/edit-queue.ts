// One account's edits and uploads. Each is stored before it is sent, and shows on every screen while it waits.
import { shallow } from 'zustand/shallow';
import type { ApiError } from '@/lib/api-error';
import { timestamp } from '@/lib/clock';
import { isOnline, useConnection } from '@/lib/connection';
import { tabs } from '@/lib/device/tabs';
import type { AnyInput } from '@/lib/endpoints';
import { outdateAll } from '../reads/refresh';
import type { Draft } from '../records/draft';
import { recordKind, responseShape } from '../records/shapes';
import { changeSaved, receiveWrite, showWaiting, useRecords } from '../records/store';
import { withoutTypedOver } from './corrections';
import type { EditRules, RuleTable } from './edit-rules';
import { Outcomes, type Outcome } from './outcomes';
import { createdId, deletedId, isAbout, isStopped, waitsFor, withDependents, type QueuedEdit } from './queued-edit';
import { Retries } from './retries';
import { sendEdit } from './send-edit';
import { queuedEdit, useQueue } from './store';
import { StoredQueue } from './stored-queue';

export type NewEdit = Omit<QueuedEdit, 'queuedAt' | 'failure' | 'hasStarted'>;

const edits = (): QueuedEdit[] => useQueue.getState().edits;

export class EditQueue {
  private readonly stored: StoredQueue;
  private readonly outcomes = new Outcomes();
  private readonly retries = new Retries(() => this.sendDue());
  private readonly running = new Map<string, AbortController>();
  private stops: (() => void)[] = [];
  private isOpen = false;

  constructor(
    readonly account: string,
    private readonly token: string,
    private readonly table: RuleTable,
  ) {
    this.stored = new StoredQueue(account);
  }

  async open(): Promise<void> {
    this.stops = [
      useQueue.subscribe((state, before) => shallow(state.edits, before.edits) || this.onEditsChanged()),
      useConnection.subscribe(() => this.onConnectionChanged()),
      useRecords.subscribe(({ saved }, before) => saved === before.saved || this.settleArrived()),
    ];
    await this.stored.open();
    this.isOpen = true;
    this.sendDue();
  }

  close(): void {
    this.isOpen = false;
    for (const stop of this.stops) stop();
    for (const request of this.running.values()) request.abort();
    for (const { id } of edits()) this.outcomes.settle(id, { state: 'waiting' });
    this.retries.reset();
    this.stored.close();
  }

  /** With `forForm`, a prompt refusal drops the edit, because the form still holds what was typed. */
  add(newEdit: NewEdit, forForm = false): Promise<Outcome> {
    const edit = { ...newEdit, queuedAt: Math.max(timestamp(), (edits().at(-1)?.queuedAt ?? 0) + 1) };
    this.rulesOf(edit);
    const outcome = this.outcomes.expect(edit.id, forForm);
    this.dropSuperseded(edit);
    void this.stored.put(edit);
    if (!isOnline()) this.outcomes.settle(edit.id, { state: 'waiting' });
    return outcome;
  }

  /** Tries a stopped edit again, in its old place. */
  retry(id: string, input?: AnyInput): void {
    const edit = queuedEdit(id);
    this.retries.forget(id);
    if (edit) void this.stored.put({ ...edit, input: input ?? edit.input, failure: undefined });
  }

  /** Drops these edits and those that depend on them. An upload that is under way is stopped and taken back. */
  discard(isChosen: (edit: QueuedEdit) => boolean): void {
    // The latest go first, so that none is sent for having nothing left to wait for.
    for (const edit of withDependents(edits(), isChosen).reverse()) {
      void this.stored.remove(edit.id);
      if (edit.hasStarted && edit.failure?.state !== 'refused') this.rulesOf(edit).undo?.(edit.input as never);
    }
  }

  private rulesOf({ name }: Pick<QueuedEdit, 'name'>): EditRules {
    const rules = this.table.get(name);
    if (!rules) throw new Error(`The edit ${name} must be exported from a file in edit-table.ts.`);
    return rules;
  }

  private dropSuperseded(newer: QueuedEdit): void {
    const deleted = deletedId(newer);
    // A create that is on its way cannot be recalled, so the deletion follows it instead.
    const canRecall = ({ id, file }: QueuedEdit): boolean => file !== undefined || !this.running.has(id);
    if (deleted) this.discard((edit) => isAbout(edit, deleted) && canRecall(edit));
    for (const refused of edits().filter(({ failure }) => failure?.state === 'refused')) {
      const left = withoutTypedOver(refused, newer);
      if (left !== refused) void (left ? this.stored.put(left) : this.stored.remove(refused.id));
    }
  }

  private apply(draft: Draft, edit: QueuedEdit): void {
    this.rulesOf(edit).apply?.(draft, edit.input as never, new Date(edit.queuedAt).toISOString());
  }

  private onEditsChanged(): void {
    const standing = edits().filter((edit) => !isStopped(edit));
    showWaiting(standing.map((edit) => (draft) => this.apply(draft, edit)));
    for (const [id, request] of this.running) if (!queuedEdit(id)) request.abort();
    this.sendDue();
  }

  private onConnectionChanged(): void {
    // An upload that has lost its network can hang for minutes before it fails.
    if (useConnection.getState() === 'offline') for (const request of this.running.values()) request.abort();
    this.retries.reset();
    this.sendDue();
  }

  /** An upload that failed for a lost response is saved after all once a read brings its record. */
  private settleArrived(): void {
    for (const edit of edits().filter(({ failure }) => failure?.state === 'failed')) {
      const [kind, id] = [recordKind(responseShape(edit.name)), createdId(edit)];
      if (kind && id && useRecords.getState().saved[kind].get(id)) void this.leave(edit);
    }
  }

  private isDue(edit: QueuedEdit, earlier: QueuedEdit[]): boolean {
    const { alsoAfter, failsOffline } = this.rulesOf(edit);
    if (this.running.has(edit.id) || isStopped(edit) || this.retries.isWaiting(edit.id)) return false;
    if (!isOnline() && !failsOffline?.(edit)) return false;
    // Uploads go one at a time, so that each finishes as soon as it can.
    if (edit.file && edits().some(({ id, file }) => file && this.running.has(id))) return false;
    return !earlier.some((other) => waitsFor(edit, other, alsoAfter?.(edit.input as never)));
  }

  private sendDue(): void {
    if (!this.isOpen) return;
    edits().forEach((edit, index, all) => this.isDue(edit, all.slice(0, index)) && void this.send(edit));
  }

  private async send({ id, name }: QueuedEdit): Promise<void> {
    const request = new AbortController();
    this.running.set(id, request);
    useQueue.setState({ sending: [...this.running.keys()] });
    await tabs.withLock(id, async () => {
      await this.stored.reload(id);
      const edit = queuedEdit(id);
      if (this.isOpen && edit?.name === name && !isStopped(edit)) await this.attempt(edit, request);
    });
    this.running.delete(id);
    if (this.isOpen) useQueue.setState({ sending: [...this.running.keys()] });
    this.sendDue();
  }

  private async attempt(edit: QueuedEdit, request: AbortController): Promise<void> {
    if (edit.file) await this.stored.put({ ...edit, hasStarted: true });
    const result = await sendEdit(edit, this.token, request).then(
      (response) => ({ response }),
      (error: ApiError) => ({ error }),
    );
    if (!this.isOpen) return;
    // It was discarded meanwhile, and only the server knows what became of it.
    if (!queuedEdit(edit.id)) return outdateAll();
    await ('error' in result ? this.fail(edit.id, result.error) : this.finish(edit, result.response));
  }

  private finish(edit: QueuedEdit, response: unknown): Promise<void> {
    const { applySaved, isSelfContained } = this.rulesOf(edit);
    changeSaved((draft) => {
      this.apply(draft, edit);
      if (response !== undefined) applySaved?.(draft, response as never);
      receiveWrite(draft, responseShape(edit.name), response);
    });
    if (!isSelfContained) outdateAll();
    this.outcomes.settle(edit.id, { state: 'saved', response });
    return this.leave(edit);
  }

  private leave({ id, queuedAt, next }: QueuedEdit): Promise<void> {
    this.retries.forget(id);
    return next ? this.stored.put({ ...next, id, queuedAt }) : this.stored.remove(id);
  }

  private async fail(id: string, error: ApiError): Promise<void> {
    const edit = queuedEdit(id) as QueuedEdit;
    const state = this.retries.judge(edit, error);
    const isRefused = state === 'refused' && !error.current;
    const isBackInForm = this.outcomes.settle(id, isRefused ? { state: 'refused', error } : { state: 'waiting' });
    if (state === 'refused') outdateAll();
    if (isRefused && isBackInForm) return this.stored.remove(id);
    const { message, errors, current } = error;
    if (state) await this.stored.put({ ...edit, failure: { state, message, errors, current } });
  }
}
