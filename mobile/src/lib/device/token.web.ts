import type { tokenStore as phoneStore } from './token';

const KEY = 'session';

export const tokenStore: typeof phoneStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  erase: async () => localStorage.removeItem(KEY),
};
