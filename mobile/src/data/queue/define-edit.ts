// How an area declares an edit, and how screens make one.
import { ApiError } from '@/lib/api-error';
import { callApi } from '@/lib/client';
import type { PickedFile } from '@/lib/device/picker';
import type { AnyInput, ApiResponse, Input, WriteName } from '@/lib/endpoints';
import { newId } from '@/lib/new-id';
import { currentToken } from '@/lib/session';
import { outdateAll } from '../reads/refresh';
import type { Draft } from '../records/draft';
import { responseShape } from '../records/shapes';
import { changeSaved, receiveWrite, shownRecords } from '../records/store';
import { EditQueue, type NewEdit } from './edit-queue';
import type { EditRules, RuleTable } from './edit-rules';
import { holdFile } from './held-files';
import type { Outcome } from './outcomes';
import type { EditRequest } from './queued-edit';

type Options = Partial<Pick<NewEdit, 'label' | 'next' | 'after'>>;

let openQueue: EditQueue | undefined;

export function editQueue(): EditQueue {
  if (!openQueue) throw ApiError.signedOut();
  return openQueue;
}

/** Loads an account's queue and sends it with that account's token. Resolves to the function that closes it. */
export async function openEdits(account: string, token: string, table: RuleTable): Promise<() => void> {
  const queue = new EditQueue(account, token, table);
  await queue.open();
  openQueue = queue;
  return () => {
    openQueue = undefined;
    queue.close();
  };
}

export class Edit<Name extends WriteName> {
  constructor(
    readonly name: Name,
    readonly rules: EditRules<Name>,
  ) {}

  /** For a tap. A refusal goes to the list of unsent changes. */
  queue(input: Input<Name>, options?: Options): Promise<Outcome<ApiResponse<Name>>> {
    return this.add({ id: newId(), ...this.request(input), ...options });
  }

  /** For a form. Resolves once the edit is saved or has to wait. A prompt refusal rejects, for the form to show. */
  async submit(input: Input<Name>, options?: Options): Promise<Outcome<ApiResponse<Name>>> {
    const outcome = await this.add({ id: newId(), ...this.request(input), ...options }, true);
    if (outcome.state === 'refused') throw outcome.error;
    return outcome;
  }

  /** Queues an upload under its file's id. Resolves once the file is in the queue, well before its outcome. */
  async upload(picked: PickedFile, input: Input<Name>, options?: Options): Promise<{ outcome: Promise<Outcome> }> {
    const queue = editQueue();
    // With no room for a copy, the picked file itself is sent.
    const file = await holdFile(queue.account, picked).catch(() => picked);
    if (queue !== openQueue) throw ApiError.signedOut();
    return { outcome: this.add({ id: file.id, file, ...this.request(input), ...options }) };
  }

  /** For another edit's `next`. */
  request(input: Input<Name>): EditRequest {
    return { name: this.name, input: input as AnyInput, label: this.rules.label(input, shownRecords()) };
  }

  private add(edit: NewEdit, forForm = false): Promise<Outcome<ApiResponse<Name>>> {
    return editQueue().add(edit, forForm) as Promise<Outcome<ApiResponse<Name>>>;
  }
}

/** Declares the one edit of an endpoint. Export it, so that `edit-table.ts` finds it. */
export const defineEdit = <Name extends WriteName>(name: Name, rules: EditRules<Name>): Edit<Name> =>
  new Edit(name, rules);

/** For a write that must not wait in the queue, because the member has to know at once how it went. */
export async function sendNow<Name extends WriteName>(
  name: Name,
  input: Input<Name>,
  applySaved?: (draft: Draft, response: ApiResponse<Name>) => void,
): Promise<ApiResponse<Name>> {
  const token = currentToken();
  const response = await callApi(name, input);
  if (token !== currentToken()) return response;
  changeSaved((draft) => {
    receiveWrite(draft, responseShape(name), response);
    applySaved?.(draft, response);
  });
  outdateAll();
  return response;
}
