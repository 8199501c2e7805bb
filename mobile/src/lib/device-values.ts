// Small things that the app remembers for one account on this device alone, such as which cards were seen.
import { deviceStorage } from './device/storage';
import type { Rows } from './device/storage-api';

let values = new Map<string, unknown>();
let openAccount: string | undefined;

const rowsOf = (account: string): Rows<unknown> => deviceStorage(`${account}/values/`);

export interface DeviceValue<Value> {
  get: () => Value;
  set: (value: Value) => void;
  /** For an account that has just been closed. */
  setFor: (account: string, value: Value) => void;
}

export function deviceValue<Value>(name: string, initial: Value): DeviceValue<Value> {
  function setFor(account: string, value: Value): void {
    rowsOf(account)
      .write([[name, value]])
      .catch((error: unknown) => console.warn(`${name} was not saved.`, error));
  }
  return {
    get: () => (values.get(name) ?? initial) as Value,
    set(value) {
      values.set(name, value);
      if (openAccount) setFor(openAccount, value);
    },
    setFor,
  };
}

/** Resolves to the function that closes them. */
export async function openDeviceValues(account: string): Promise<() => void> {
  openAccount = account;
  values = await rowsOf(account)
    .readAll()
    .catch(() => new Map());
  return () => {
    openAccount = undefined;
    values = new Map();
  };
}
