import type { FollowedPet, OwnerSummary, PetSummary } from '@pet-social/domain';
import { showToast } from '@pet-social/kit';
import { router } from 'expo-router';
import { waitingHearts } from './hearts';
import { muteWording, type Switches } from './mute-wording';
import { handleOf } from './owners';
import { petName } from './pets';
import { offerAlertsOnce } from './push';
import { defineEdit } from './queue/define-edit';
import { showOutcome } from './queue/show-outcome';
import { isStopped } from './queue/queued-edit';
import { useQueue } from './queue/store';
import { usePaged, type PagedRead } from './reads/use-paged';
import { useRecord } from './reads/use-record';
import type { Draft } from './records/draft';

export function useFollowing(): PagedRead<FollowedPet> {
  return usePaged('listFollowing', {}, { membership: { kind: 'pet', includes: ({ following }) => following } });
}

export function useFollowers(petId: string): PagedRead<OwnerSummary> {
  return usePaged('listFollowers', { params: { id: petId } });
}

export function useOwnerFollows(ownerId: string): { followsAll: boolean; isWaiting: boolean } {
  const counts = useRecord('getOwnerFollows', { params: { id: ownerId } }).data;
  const isWaiting = useQueue(({ edits }) =>
    edits.some((edit) => edit.name === 'followAllPets' && edit.input.params?.id === ownerId && !isStopped(edit)),
  );
  return { followsAll: counts !== undefined && counts.followedCount === counts.petCount, isWaiting };
}

export function setFollowing(draft: Draft, petId: string, following: boolean, muted?: boolean): void {
  draft.update('pet', petId, (pet) => {
    // A list does not say whether a pet is followed, so then the edit is taken to change that.
    const gained = Number(following) - Number(pet.following ?? !following);
    const followerCount = pet.followerCount === undefined ? undefined : Math.max(0, pet.followerCount + gained);
    return { following, muted: following && (muted ?? pet.muted ?? false), followerCount };
  });
}

export const followPet = defineEdit('followPet', {
  label: ({ params }, records) => `Follow ${petName(records, params.id)}`,
  apply: (draft, { params, body }) => setFollowing(draft, params.id, true, body.muted),
});

export const mutePet = defineEdit('mutePet', {
  label: ({ params, body }, records) => `${body.muted ? 'Mute' : 'Unmute'} ${petName(records, params.id)}`,
  apply: (draft, { params, body }) => draft.update('pet', params.id, body),
});

export const unfollowPet = defineEdit('unfollowPet', {
  label: ({ params }, records) => `Unfollow ${petName(records, params.id)}`,
  apply(draft, { params }) {
    setFollowing(draft, params.id, false);
    for (const card of draft.all('card')) if (card.pet?.id === params.id) draft.remove('card', card.id);
  },
  // Only a follower can give a heart.
  alsoAfter: waitingHearts,
});

export const followAllPets = defineEdit('followAllPets', {
  label: ({ params }, records) => `Follow all of @${handleOf(records, params.id)}’s pets`,
  apply(draft, { params }) {
    for (const { id, ownerId } of draft.all('pet')) if (ownerId === params.id) setFollowing(draft, id, true);
  },
});

export function follow(pet: Pick<PetSummary, 'id'>): void {
  void followPet.queue({ params: { id: pet.id }, body: {} });
  offerAlertsOnce();
}

export function followAll({ id, handle }: Pick<OwnerSummary, 'id' | 'handle'>): void {
  void showOutcome(followAllPets.queue({ params: { id } }), { saved: `You follow all of @${handle}’s pets.` });
  offerAlertsOnce();
}

export function setMuted(pet: PetSummary, muted: boolean, switches: Switches): void {
  const settings = { label: 'Settings', onPress: () => router.push('/settings/notifications') };
  void showOutcome(mutePet.queue({ params: { id: pet.id }, body: { muted } }), {
    saved: muteWording(pet.name, muted, switches),
    action: !muted && switches.pet_updated === false ? settings : undefined,
  });
}

export async function unfollow(pet: PetSummary & { muted: boolean }): Promise<void> {
  const params = { id: pet.id };
  const undo = (): Promise<void> =>
    showOutcome(followPet.queue({ params, body: { muted: pet.muted } }), { saved: `You follow ${pet.name} again.` });
  const { state } = await unfollowPet.queue({ params });
  if (state === 'refused') return;
  const message =
    state === 'saved' ? `You no longer follow ${pet.name}.` : `Unfollowing ${pet.name} is waiting to be sent.`;
  showToast(message, { tone: 'action', action: { label: 'Undo', onPress: undo } });
}
