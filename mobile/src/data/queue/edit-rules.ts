import type { ApiResponse, Input, WriteName } from '@/lib/endpoints';
import type { Draft } from '../records/draft';
import type { QueuedEdit } from './queued-edit';

export type Lookup = Pick<Draft, 'me' | 'get' | 'all'>;

/** All that the app has to say about one kind of edit. */
export interface EditRules<Name extends WriteName = WriteName> {
  /** Names it in the list of unsent changes. */
  label: (input: Input<Name>, records: Lookup) => string;
  /**
   * What it does to records. It is shown at once, and kept when the server has saved it. The records may hold its
   * effect already, so applying it twice must change nothing more. `madeAt` is when the member made it.
   */
  apply?: (draft: Draft, input: Input<Name>, madeAt: string) => void;
  /** What more it does once it is saved. The records in the response are stored without being asked for. */
  applySaved?: (draft: Draft, response: ApiResponse<Name>) => void;
  /** The ids of other records whose earlier edits must go first. */
  alsoAfter?: (input: Input<Name>) => string[];
  /** It changes nothing but what `apply` says, so the screen is not read again after it. */
  isSelfContained?: boolean;
  /** For an upload: takes it back after it was cancelled, because it may have arrived. */
  undo?: (input: Input<Name>) => void;
  /** Whether it is tried without a connection, and so fails, rather than waiting for one. */
  failsOffline?: (edit: QueuedEdit) => boolean;
}

export type RuleTable = ReadonlyMap<WriteName, EditRules>;
