import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Rows } from './storage-api';

export function deviceStorage<Row>(prefix: string): Rows<Row> {
  const allKeys = async (): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    read: async (key) => JSON.parse((await AsyncStorage.getItem(prefix + key)) ?? 'null') ?? undefined,
    async readAll() {
      const rows = await AsyncStorage.multiGet(await allKeys());
      return new Map(rows.flatMap(([key, text]) => (text ? [[key.slice(prefix.length), JSON.parse(text)]] : [])));
    },
    // AsyncStorage rejects an empty batch.
    async write(rows) {
      if (rows.length > 0) await AsyncStorage.multiSet(rows.map(([key, row]) => [prefix + key, JSON.stringify(row)]));
    },
    async remove(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => prefix + key));
    },
    async clear() {
      await this.remove((await allKeys()).map((key) => key.slice(prefix.length)));
    },
  };
}
