import type { PrivateOwner } from '@pet-social/domain';
import { defineEdit } from '@/lib/edits/define-edit';
import { changeRecord } from '@/lib/edits/patches';
import { useRecord, type Read } from '@/lib/queries/reads';

/** Many parts of one screen ask who the member is, and one answer serves them all. */
const FRESH_FOR_MS = 5000;

export function useMe(): Read<PrivateOwner> {
  return useRecord('getMe', {}, { staleTime: FRESH_FOR_MS });
}

/** Its context is the label, because profile, area and notification settings all go through it. */
export const updateMe = defineEdit('updateMe', {
  label: (_input, label: string) => label,
  show: ({ body }) => [
    changeRecord('getMe', {}, (me) => ({
      ...me,
      ...body,
      notificationSwitches: { ...me.notificationSwitches, ...body.notificationSwitches },
    })),
    changeRecord('getOwner', {}, (owner) => {
      const { handle = owner.handle, displayName = owner.displayName, bio = owner.bio } = body;
      return owner.isYou ? { ...owner, handle, displayName, bio } : owner;
    }),
  ],
});
