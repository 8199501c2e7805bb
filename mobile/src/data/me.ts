import { ownerPatch, type PrivateOwner } from '@pet-social/domain';
import { patched } from './patched';
import { defineEdit } from './queue/define-edit';
import { useRecord, type Read } from './reads/use-record';

/** Many parts of every screen ask who the member is, and the socket says when that changes. */
const FRESH_FOR_MS = 30_000;

export function useMe(): Read<PrivateOwner> {
  return useRecord('getMe', {}, { freshForMs: FRESH_FOR_MS });
}

/** Profile, area and notification settings all go through it, so each passes a label of its own. */
export const updateMe = defineEdit('updateMe', {
  label: () => 'Change your settings',
  apply(draft, { body }) {
    const me = draft.me as PrivateOwner | undefined;
    if (!me) return;
    const notificationSwitches = { ...me.notificationSwitches, ...body.notificationSwitches };
    draft.update('owner', me.id, { ...patched(ownerPatch, me, body), notificationSwitches });
    for (const pet of body.handle ? draft.all('pet') : []) {
      if (pet.ownerId === me.id) draft.update('pet', pet.id, { ownerHandle: body.handle });
    }
  },
});
