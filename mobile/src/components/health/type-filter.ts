import type { HealthEntryType } from '@pet-social/domain';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

const lastSaved = createStore<{ type?: HealthEntryType }>(() => ({}));

/** Lifts any filter that would hide an entry of this type, so that the member sees what they have just saved. */
export function revealEntry(type: HealthEntryType): void {
  lastSaved.setState({ type });
}

export function useTypeFilter(): [HealthEntryType | undefined, (type: HealthEntryType | undefined) => void] {
  const [filter, setFilter] = useState<HealthEntryType>();
  useEffect(() => lastSaved.subscribe(({ type }) => setFilter((old) => (old === type ? old : undefined))), []);
  return [filter, setFilter];
}
