import { create } from 'zustand';
import { ApiError } from '../api-error';
import type { screenTable } from './screen-table';

export const useDeferredScreens = create<{ table?: typeof screenTable; error?: ApiError }>(() => ({}));

export async function loadDeferredScreens(): Promise<void> {
  try {
    useDeferredScreens.setState({ table: (await import('./screen-table')).screenTable }, true);
  } catch (cause) {
    useDeferredScreens.setState({ error: ApiError.unanswered(cause) });
  }
}
