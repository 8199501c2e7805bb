// Hooks that look at the records which the device already holds, and ask the server nothing.
import type * as z from 'zod';
import { useShallow } from 'zustand/shallow';
import { RECORD_SCHEMAS, WAITING, type Entry, type Kind, type RecordOf, type Records } from './kinds';
import { resolve } from './resolve';
import { shapeOf } from './shapes';
import { useRecords } from './store';

/** A record in one of its shapes, such as `petMention`, if any response has brought all of that shape's fields. */
export function useHeld<Schema extends z.ZodObject>(schema: Schema, id: string): z.infer<Schema> | undefined {
  return useRecords(({ shown }) => resolve(shown, shapeOf(schema), { id }) as z.infer<Schema> | undefined);
}

/** Whether what is shown of a record includes an edit that the server does not have yet. */
export function useIsWaiting(kind: Kind, id: string): boolean {
  return useRecords(({ shown }) => shown[kind].get(id)?.editedAt === WAITING);
}

export function editedSince(records: Records, kind: Kind, time: number): Entry[] {
  return [...(records[kind] as ReadonlyMap<string, Entry>).values()].filter(({ editedAt = 0 }) => editedAt > time);
}

/** The records that the member has added or changed since a read, for a response that is not a plain list. */
export function useEditedSince<K extends Kind>(kind: K, readAt: number): RecordOf<K>[] {
  const shape = shapeOf(RECORD_SCHEMAS[kind]);
  return useRecords(
    useShallow(({ shown }) =>
      editedSince(shown, kind, readAt).flatMap(({ fields }) => (resolve(shown, shape, fields) as RecordOf<K>) ?? []),
    ),
  );
}

export function useRemovedSince(kind: Kind, readAt: number): string[] {
  return useRecords(
    useShallow(({ shown }) => editedSince(shown, kind, readAt).flatMap(({ fields, gone }) => (gone ? fields.id : []))),
  );
}
