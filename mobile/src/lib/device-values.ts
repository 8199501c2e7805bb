// Small things that the app remembers for one account on this device alone, such as which cards were seen.
import { create } from 'zustand';
import { deviceStorage } from './device/storage';
import type { Rows } from './device/storage-api';

const useValues = create<Record<string, unknown>>(() => ({}));
let openAccount: string | undefined;

const rowsOf = (account: string): Rows<unknown> => deviceStorage(`${account}/values/`);

export interface DeviceValue<Value> {
  get: () => Value;
  set: (value: Value) => void;
  /** For an account that has just been closed. */
  setFor: (account: string, value: Value) => void;
  name: string;
  initial: Value;
}

export function deviceValue<Value>(name: string, initial: Value): DeviceValue<Value> {
  function setFor(account: string, value: Value): void {
    rowsOf(account)
      .write([[name, value]])
      .catch((error: unknown) => console.warn(`${name} was not saved.`, error));
  }
  return {
    name,
    initial,
    get: () => (useValues.getState()[name] ?? initial) as Value,
    set(value) {
      useValues.setState({ [name]: value });
      if (openAccount) setFor(openAccount, value);
    },
    setFor,
  };
}

export function useDeviceValue<Value>({ name, initial }: DeviceValue<Value>): Value {
  return useValues((values) => (values[name] ?? initial) as Value);
}

/** Resolves to the function that closes them. */
export async function openDeviceValues(account: string): Promise<() => void> {
  openAccount = account;
  useValues.setState(
    Object.fromEntries(
      await rowsOf(account)
        .readAll()
        .catch(() => []),
    ),
    true,
  );
  return () => {
    openAccount = undefined;
    useValues.setState({}, true);
  };
}
