import type { BlockedMember } from '@pet-social/domain';
import { defineEdit } from '@/lib/edits/define-edit';
import { changeItems } from '@/lib/edits/patches';
import type { ReadName } from '@/lib/endpoints';

/** The reads in which a block hides something, beyond those that it patches. */
const SHOWS_MEMBERS: ReadName[] = ['getMe', 'getOwner', 'getPet', 'listNotifications', 'listOwnerPets', 'listVouches'];

export const blockOwner = defineEdit('blockOwner', {
  label: (_input, member: BlockedMember) => `Block @${member.handle}`,
  show: (_input, member) => [
    changeItems('listBlocked', {}, (members) => [member, ...members]),
    changeItems('listFeed', {}, (cards) => cards.filter(({ pet }) => pet.ownerId !== member.id)),
    changeItems('listFollowing', {}, (pets) => pets.filter(({ ownerId }) => ownerId !== member.id)),
    changeItems('listRecentPets', {}, (pets) => pets.filter(({ ownerId }) => ownerId !== member.id)),
  ],
  refetch: SHOWS_MEMBERS,
});

export const unblockOwner = defineEdit('unblockOwner', {
  label: (_input, handle: string) => `Unblock @${handle}`,
  show: ({ params }) => [changeItems('listBlocked', {}, (members) => members.filter(({ id }) => id !== params.id))],
  refetch: [...SHOWS_MEMBERS, 'listRecentPets'],
});

export const reportAbuse = defineEdit('reportAbuse', { label: (_input, name: string) => `Report ${name}` });
