import type { PetSummary } from '@pet-social/domain';
import { showToast } from '@pet-social/kit';
import { defineEdit } from '@/lib/edits/define-edit';
import { changeItems, changeRecord } from '@/lib/edits/patches';
import { askForPushOnce } from './push-permission';

const followPet = defineEdit('followPet', {
  label: ({ body }, pet: PetSummary) =>
    `${body.muted === undefined ? 'Follow' : body.muted ? 'Mute' : 'Unmute'} ${pet.name}`,
  show: ({ params, body }, pet) => [
    changeRecord('getPet', { params }, (profile) => ({
      ...profile,
      following: true,
      muted: body.muted ?? profile.muted,
      followerCount: profile.followerCount + (profile.following ? 0 : 1),
    })),
    changeItems('listFollowing', {}, (pets) =>
      pets.some(({ id }) => id === pet.id)
        ? pets.map((each) => (each.id === pet.id ? { ...each, muted: body.muted ?? each.muted } : each))
        : [{ ...pet, muted: body.muted ?? false }, ...pets],
    ),
  ],
  refetch: ['listFeed'],
});

const unfollowPet = defineEdit('unfollowPet', {
  label: (_input, name: string) => `Unfollow ${name}`,
  show: ({ params }) => [
    changeRecord('getPet', { params }, (profile) => ({
      ...profile,
      following: false,
      muted: false,
      followerCount: profile.followerCount - (profile.following ? 1 : 0),
    })),
    changeItems('listFollowing', {}, (pets) => pets.filter(({ id }) => id !== params.id)),
    changeItems('listFeed', {}, (cards) => cards.filter(({ pet }) => pet.id !== params.id)),
  ],
});

export function follow(pet: PetSummary): void {
  followPet.queue({ params: { id: pet.id }, body: {} }, pet);
  void askForPushOnce();
}

export function setMuted(pet: PetSummary, muted: boolean): void {
  followPet.queue({ params: { id: pet.id }, body: { muted } }, pet);
  showToast(muted ? `${pet.name} is muted. Updates still show on Home.` : `You’ll be notified about ${pet.name}.`);
}

export function unfollow(pet: PetSummary & { muted: boolean }): void {
  const params = { id: pet.id };
  unfollowPet.queue({ params }, pet.name);
  const undo = (): void => {
    followPet.queue({ params, body: pet.muted ? { muted: true } : {} }, pet);
    showToast(`You follow ${pet.name} again.`);
  };
  showToast(`You no longer follow ${pet.name}.`, { tone: 'action', action: { label: 'Undo', onPress: undo } });
}
