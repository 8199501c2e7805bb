import { SERVER_URL } from '@/lib/server-address';
import { useRecord } from './reads/use-record';

const ADDRESS_FRESH_FOR_MS = 60 * 60 * 1000;

/** A screen's address as others can open it, which may differ from the one that this device uses. */
export function useAppLink(path: string): string {
  const about = useRecord('getAbout', {}, { freshForMs: ADDRESS_FRESH_FOR_MS }).data;
  return `${about?.publicUrl ?? SERVER_URL}/app${path}`;
}
