import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers offer `randomUUID` only over HTTPS, and a server on a home network has none. */
export function newId(): string {
  const nibble = (): number => (getRandomValues(new Uint8Array(1))[0] ?? 0) % 16;
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot) =>
    (slot === 'x' ? nibble() : 8 + (nibble() % 4)).toString(16),
  );
}
