import { ownerHandle, type OwnerProfile, type PetSummary } from '@pet-social/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useMe } from './me';
import type { Lookup } from './queue/edit-rules';
import { usePaged, type PagedRead } from './reads/use-paged';
import { useRecord, type Read } from './reads/use-record';
import type { Held } from './records/kinds';

/**
 * The id or handle in an `owner/[handle]` route. The member's own handle is swapped for their id, which still names
 * them after they change the handle.
 */
export function useOwnerParams(): { id: string } {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  const me = useMe().data;
  const [own, setOwn] = useState<{ handle: string; id: string }>();
  if (own?.handle === handle) return { id: own.id };
  if (me && me.handle === ownerHandle.safeParse(handle).data) setOwn({ handle, id: me.id });
  return { id: handle };
}

export function useOwner(params: { id: string }): Read<OwnerProfile> {
  return useRecord('getOwner', { params });
}

export function useOwnerPets(params: { id: string }): PagedRead<PetSummary> {
  const includes = (pet: Held<'pet'>): true | undefined =>
    pet.ownerId === params.id || pet.ownerHandle === params.id || undefined;
  return usePaged('listOwnerPets', { params }, { membership: { kind: 'pet', includes } });
}

export const handleOf = (records: Lookup, ownerId: string): string => records.get('owner', ownerId)?.handle ?? '';
