import type { FeedCard, OwnerSummary } from '@pet-social/domain';
import { petName } from './pets';
import { defineEdit } from './queue/define-edit';
import type { Lookup } from './queue/edit-rules';
import { subjectOf } from './queue/queued-edit';
import { useQueue } from './queue/store';
import { usePaged, type PagedRead } from './reads/use-paged';
import type { Draft } from './records/draft';
import { shownRecords } from './records/store';

export function useHeartGivers(cardId: string): PagedRead<OwnerSummary> {
  return usePaged('listHearts', { params: { id: cardId } });
}

function applyHeart(draft: Draft, cardId: string, hearted: boolean): void {
  draft.update('card', cardId, ({ hearted: was = false, heartCount = 0 }) => ({
    hearted,
    heartCount: Math.max(0, heartCount + Number(hearted) - Number(was)),
  }));
}

const petIdOf = (records: Lookup, cardId: string): string => records.get('card', cardId)?.pet?.id ?? '';

export const giveHeart = defineEdit('giveHeart', {
  label: ({ params }, records) => `Send ${petName(records, petIdOf(records, params.id))} a heart`,
  apply: (draft, { params }) => applyHeart(draft, params.id, true),
  // Only a follower can give one, so a waiting Follow goes first.
  alsoAfter: ({ params }) => [petIdOf(shownRecords(), params.id)],
  isSelfContained: true,
});

export const removeHeart = defineEdit('removeHeart', {
  label: ({ params }, records) => `Take back a heart for ${petName(records, petIdOf(records, params.id))}`,
  apply: (draft, { params }) => applyHeart(draft, params.id, false),
  isSelfContained: true,
});

/** The ids of the cards whose hearts have not been sent yet. */
export function waitingHearts(): string[] {
  return useQueue
    .getState()
    .edits.filter(({ name }) => name === 'giveHeart')
    .map(subjectOf);
}

export function setHearted({ id }: FeedCard, hearted: boolean): void {
  void (hearted ? giveHeart : removeHeart).queue({ params: { id } });
}
