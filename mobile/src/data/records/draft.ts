import { replaceEqualDeep } from '@tanstack/react-query';
import { isRemoved, parentsOf, type Entry, type Fields, type Held, type Kind, type Records } from './kinds';

/** Changes to the records, which leave the ones that it started from untouched. */
export class Draft {
  records: Records;

  /** `time` is when the read began, or when the edit was saved. */
  constructor(
    private readonly before: Records,
    private readonly time: number,
  ) {
    this.records = before;
  }

  /** The signed-in member, whose record is the only one with private fields. */
  get me(): Held<'owner'> | undefined {
    return this.all('owner').find(({ authUserId }) => authUserId !== undefined);
  }

  get<K extends Kind>(kind: K, id: string): Held<K> | undefined {
    return isRemoved(this.records, kind, id) ? undefined : this.entry(kind, id)?.fields;
  }

  all<K extends Kind>(kind: K): Held<K>[] {
    return [...this.records[kind].keys()].flatMap((id) => this.get(kind, id) ?? []);
  }

  /** Returns false, and changes nothing, if the record is held already: the server may be ahead of the queue. */
  add<K extends Kind>(kind: K, record: Held<K>): boolean {
    if (this.get(kind, record.id)) return false;
    this.write(kind, { fields: record, editedAt: this.time });
    return true;
  }

  /** Does nothing to a record that is not held. */
  update<K extends Kind>(kind: K, id: string, change: Fields<K> | ((record: Held<K>) => Fields<K>)): void {
    const record = this.get(kind, id);
    if (!record) return;
    const given = Object.entries(typeof change === 'function' ? change(record) : change);
    const fields = { ...record, ...Object.fromEntries(given.filter(([, value]) => value !== undefined)) };
    this.write(kind, { fields, editedAt: this.time });
  }

  /** Hides a record, and all that goes with it, on every screen. */
  remove(kind: Kind, id: string): void {
    this.write(kind, { fields: this.entry(kind, id)?.fields ?? { id }, gone: true, editedAt: this.time });
  }

  restore(kind: Kind, id: string): void {
    const entry = this.entry(kind, id);
    if (entry?.gone) this.write(kind, { ...entry, gone: false });
  }

  /** Takes in a record from the server. A read that began before an edit was saved cannot undo that edit. */
  receive<K extends Kind>(kind: K, record: Held<K>): void {
    const entry = this.entry(kind, record.id);
    if (entry && this.wasEditedLater(entry))
      return this.write(kind, { ...entry, fields: { ...record, ...entry.fields } });
    this.write(kind, { fields: { ...entry?.fields, ...record }, editedAt: entry?.editedAt });
    // The server sends nothing that belongs to something hidden.
    for (const parent of parentsOf(kind, record)) {
      if (!this.wasEditedLater(this.entry(...parent))) this.restore(...parent);
    }
  }

  private wasEditedLater(entry: Pick<Entry, 'editedAt'> | undefined): boolean {
    return (entry?.editedAt ?? 0) > this.time;
  }

  private entry<K extends Kind>(kind: K, id: string): Entry<K> | undefined {
    return this.records[kind].get(id);
  }

  private write<K extends Kind>(kind: K, entry: Entry<K>): void {
    const old = this.entry(kind, entry.fields.id);
    const next = replaceEqualDeep(old, entry);
    if (next === old) return;
    if (this.records[kind] === this.before[kind])
      this.records = { ...this.records, [kind]: new Map(this.before[kind]) };
    (this.records[kind] as Map<string, Entry<K>>).set(entry.fields.id, next);
  }
}
