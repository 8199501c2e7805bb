// The kinds of record that the device holds once, however many responses mention them.
import { api } from '@pet-social/domain';
import * as z from 'zod';

const itemOf = <Item>(list: { response: { shape: { items: { element: Item } } } }): Item =>
  list.response.shape.items.element;

/** Each kind's fullest shape. A schema that is picked or extended from one is the same kind. */
export const RECORD_SCHEMAS = {
  pet: api.getPet.response,
  owner: api.getMe.response.extend(api.getOwner.response.shape),
  media: api.getMedia.response,
  achievement: api.createAchievement.response,
  healthEntry: api.createHealthEntry.response,
  report: api.getLostReport.response,
  sighting: api.reportSighting.response,
  link: itemOf(api.listLinkRequests),
  card: itemOf(api.listFeed),
  notification: itemOf(api.listNotifications),
  vouch: itemOf(api.listVouches),
  block: itemOf(api.listBlocked),
  abuseReport: itemOf(api.listOpenReports),
  /** Never sent by the server. Editing it says that the notifications which are not loaded were marked read too. */
  inbox: z.object({ id: z.string() }),
};

export type Kind = keyof typeof RECORD_SCHEMAS;
export const KINDS = Object.keys(RECORD_SCHEMAS) as Kind[];

export type RecordOf<K extends Kind> = z.infer<(typeof RECORD_SCHEMAS)[K]>;

type Reference<Value> = Value extends { id: string } ? Partial<Value> & { id: string } : Value;

/** Some of a record's fields. Another record in one of them is a reference, for which its `id` is enough. */
export type Fields<K extends Kind> = { [Name in keyof RecordOf<K>]?: Reference<RecordOf<K>[Name]> };

/** A record as the device holds it: with the fields that responses have brought so far. */
export type Held<K extends Kind> = Fields<K> & { id: string };

export interface Entry<K extends Kind = Kind> {
  fields: Held<K>;
  /** Deleted, or hidden from this member. */
  gone?: boolean;
  /** When the server saved the member's last edit of it, or `WAITING`. */
  editedAt?: number;
}

/** The `editedAt` of a record with an edit that is still in the queue, which is later than any read. */
export const WAITING = Infinity;

export type Records = { readonly [K in Kind]: ReadonlyMap<string, Entry<K>> };

export const noRecords = (): Records => Object.fromEntries(KINDS.map((kind) => [kind, new Map()])) as never;

export type RecordKey = readonly [kind: Kind, id: string];

const ofPet = ({ petId }: { petId?: string }): Partial<Record<Kind, string>> => ({ pet: petId });

/** What a record goes with, besides the records that its schema requires. */
const PARENTS: { [K in Kind]?: (record: Held<K>) => Partial<Record<Kind, string>> } = {
  pet: ({ ownerId }) => ({ owner: ownerId }),
  media: ofPet,
  achievement: ofPet,
  healthEntry: ofPet,
  report: ofPet,
  notification: ({ pet, actor }) => ({ pet: pet?.id, owner: actor?.id }),
};

export function parentsOf<K extends Kind>(kind: K, record: Held<K>): RecordKey[] {
  const parents = Object.entries(PARENTS[kind]?.(record) ?? {}) as [Kind, string | undefined][];
  return parents.filter((parent): parent is [Kind, string] => parent[1] !== undefined);
}

export function isRemoved(records: Records, kind: Kind, id: string): boolean {
  const entry: Entry | undefined = records[kind].get(id);
  if (!entry) return false;
  return entry.gone === true || parentsOf(kind, entry.fields).some((parent) => isRemoved(records, ...parent));
}
