// The one copy of each record. Screens see what the server has said, with the waiting edits laid over it.
import { create } from 'zustand';
import { timestamp } from '@/lib/clock';
import { Draft } from './draft';
import { noRecords, WAITING, type RecordKey, type Records } from './kinds';
import { normalize } from './normalize';
import type { Shape } from './shapes';

type Change = (draft: Draft) => void;

interface RecordState {
  saved: Records;
  waiting: Change[];
  shown: Records;
}

function changed(records: Records, time: number, changes: Change[]): Records {
  const draft = new Draft(records, time);
  for (const change of changes) change(draft);
  return draft.records;
}

function stateOf(saved: Records, waiting: Change[]): RecordState {
  return { saved, waiting, shown: changed(saved, WAITING, waiting) };
}

export const useRecords = create<RecordState>(() => stateOf(noRecords(), []));

export function resetRecords(saved = noRecords()): void {
  useRecords.setState(stateOf(saved, []));
}

export function showWaiting(waiting: Change[]): void {
  useRecords.setState(({ saved }) => stateOf(saved, waiting));
}

/** For what the server has confirmed. */
export function changeSaved(change: Change, time = timestamp()): void {
  const { saved, waiting } = useRecords.getState();
  const next = changed(saved, time, [change]);
  if (next !== saved) useRecords.setState(stateOf(next, waiting));
}

/** The records as screens show them, to look things up in. */
export const shownRecords = (): Pick<Draft, 'me' | 'get' | 'all'> => new Draft(useRecords.getState().shown, WAITING);

/** Stores the records of a response that was asked for at `readAt`. Returns it normalized, and which they were. */
export function receiveRead(shape: Shape, response: unknown, readAt: number): { data: unknown; keys: RecordKey[] } {
  const keys: RecordKey[] = [];
  let data: unknown;
  changeSaved((draft) => {
    data = normalize(shape, response, (kind, record) => {
      draft.receive(kind, record);
      keys.push([kind, record.id]);
    });
  }, readAt);
  return { data, keys };
}

/** Stores the records that a write responded with. They count as edited, so that lists take them in. */
export function receiveWrite(draft: Draft, shape: Shape, response: unknown): void {
  normalize(shape, response, (kind, record) => {
    draft.receive(kind, record);
    draft.update(kind, record.id, {});
  });
}
