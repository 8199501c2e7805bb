// What a waiting edit is, and which others it must wait for. The order follows from the ids in its request.
import { api } from '@pet-social/domain';
import type { PickedFile } from '@/lib/device/picker';
import type { AnyInput, WriteName } from '@/lib/endpoints';

export interface EditRequest {
  name: WriteName;
  input: AnyInput;
  /** Names it in the list of unsent changes. */
  label: string;
}

export interface Failure {
  /** `retrying` goes on by itself. `failed` may work on Retry. `refused` needs a correction or a choice. */
  state: 'retrying' | 'failed' | 'refused';
  message: string;
  errors: Record<string, string>;
  /** For a clash with another device: what the server has in each field at fault. */
  current?: Record<string, unknown>;
}

export interface QueuedEdit extends EditRequest {
  id: string;
  queuedAt: number;
  /** Makes it an upload, whose text fields are `input.body`. */
  file?: PickedFile;
  /** An upload that has begun may be on the server, whatever the device has heard. */
  hasStarted?: boolean;
  /** Takes its place in the queue once it is saved, as a photo's use follows its upload. */
  next?: EditRequest;
  /** The ids of edits that must be saved first, and without which it is not sent. */
  after?: string[];
  failure?: Failure;
}

/** It waits for the member. */
export const isStopped = ({ failure }: QueuedEdit): boolean => failure !== undefined && failure.state !== 'retrying';

/** A create carries its record's id, so that a replay makes no duplicate. */
export const createdId = ({ input }: EditRequest): string | undefined => input.body?.id as string | undefined;

export function deletedId({ name, input }: EditRequest): string | undefined {
  const { method, path } = api[name];
  return method === 'DELETE' && path.endsWith('/:id') ? input.params?.id : undefined;
}

/** The record that it changes. */
export const subjectOf = (edit: EditRequest): string => createdId(edit) ?? edit.input.params?.id ?? api[edit.name].path;

function mentions({ input }: EditRequest, id: string | undefined): boolean {
  return id !== undefined && [...Object.values(input.params ?? {}), ...Object.values(input.body ?? {})].includes(id);
}

const needs = (edit: QueuedEdit, earlier: QueuedEdit): boolean =>
  mentions(edit, createdId(earlier)) || (edit.after?.includes(earlier.id) ?? false);

/** Edits of one record go in order. One that has stopped holds up only those that cannot do without it. */
export function waitsFor(edit: QueuedEdit, earlier: QueuedEdit, alsoAfter: string[] = []): boolean {
  if (needs(edit, earlier)) return true;
  if (isStopped(earlier)) return false;
  return [subjectOf(edit), ...alsoAfter].includes(subjectOf(earlier)) || mentions(earlier, deletedId(edit));
}

/** These edits and, in turn, the later ones that would mean nothing without them. */
export function withDependents(edits: QueuedEdit[], isChosen: (edit: QueuedEdit) => boolean): QueuedEdit[] {
  const chosen: QueuedEdit[] = [];
  for (const edit of edits) {
    const dependsOn = (other: QueuedEdit): boolean =>
      needs(edit, other) || (edit.next !== undefined && mentions(edit.next, createdId(other)));
    if (isChosen(edit) || chosen.some(dependsOn)) chosen.push(edit);
  }
  return chosen;
}

/** Whether an edit is of this record or of one of its parts. */
export function isAbout(edit: QueuedEdit, id: string): boolean {
  return [subjectOf(edit), edit.input.params?.id, edit.next?.input.params?.id].includes(id);
}
