import { ownerHandle, type OwnerProfile } from '@pet-social/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRecord, type Read } from '@/lib/queries/reads';
import { useMe } from './me';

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
