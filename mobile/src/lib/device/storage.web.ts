// IndexedDB, because it holds files, does not block the page, and gives every tab the same answer.
import { openDB, type IDBPDatabase } from 'idb';
import type { Rows } from './storage-api';

const STORE = 'rows';

let opening: Promise<IDBPDatabase> | undefined;
const database = (): Promise<IDBPDatabase> =>
  (opening ??= openDB('pet-social-profile', 1, { upgrade: (db) => void db.createObjectStore(STORE) }));

export function deviceStorage<Row>(prefix: string): Rows<Row> {
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  return {
    read: async (key) => (await database()).get(STORE, prefix + key),
    async readAll() {
      const { store } = (await database()).transaction(STORE);
      const [keys, rows] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return new Map(keys.map((key, index) => [String(key).slice(prefix.length), rows[index]]));
    },
    async write(rows) {
      const { store, done } = (await database()).transaction(STORE, 'readwrite');
      await Promise.all([...rows.map(([key, row]) => store.put(row, prefix + key)), done]);
    },
    async remove(keys) {
      const { store, done } = (await database()).transaction(STORE, 'readwrite');
      await Promise.all([...keys.map((key) => store.delete(prefix + key)), done]);
    },
    clear: async () => (await database()).delete(STORE, range),
  };
}
