import { linkEnds, petSummary, type Family, type LinkRequest } from '@pet-social/domain';
import { petName } from './pets';
import { defineEdit } from './queue/define-edit';
import type { Lookup } from './queue/edit-rules';
import { useIsUnsent } from './queue/store';
import { usePaged, type PagedRead } from './reads/use-paged';
import { useRecord, type Read } from './reads/use-record';
import { useEditedSince, useHeld, useRemovedSince } from './records/use-held';

const NO_RELATIVES = { links: [], hiddenRelatives: [], truncated: false };

/** Adds a link whose other end is not in the tree yet, if it touches the tree at all. */
function withLink(family: Family, { fromPet, toPet, requester: _requester, ...link }: LinkRequest): Family {
  const [from, to] = [fromPet, toPet].map((end) => family.pets.find(({ id }) => id === end.id));
  if ((!from && !to) || family.links.some(({ id }) => id === link.id)) return family;
  const step = link.relation === 'parent_of' ? 1 : 0;
  const added = [
    ...(!from && to ? [{ ...fromPet, generation: to.generation - step }] : []),
    ...(!to && from ? [{ ...toPet, generation: from.generation + step }] : []),
  ];
  return { ...family, pets: [...family.pets, ...added], links: [...family.links, { ...link, derived: false }] };
}

/** Drops these links, those of pets that are gone, and the pets that are then linked to nobody. */
function withoutLinks(family: Family, removedIds: string[]): Family {
  const isShown = (petId: string): boolean => family.pets.some(({ id }) => id === petId);
  const links = family.links.filter(
    ({ id, fromPetId, toPetId }) => !removedIds.includes(id ?? '') && isShown(fromPetId) && isShown(toPetId),
  );
  const linkedIds = new Set(links.flatMap(({ fromPetId, toPetId }) => [fromPetId, toPetId]));
  return {
    ...family,
    links,
    pets: family.pets.filter(({ id }, index) => index === 0 || linkedIds.has(id)),
    hiddenRelatives: family.hiddenRelatives.filter(({ linkId }) => !removedIds.includes(linkId)),
  };
}

/** The server's tree, with the links that the member has made or removed since it was read. */
export function useFamily(petId: string): Read<Family> {
  const read = useRecord('getFamily', { params: { id: petId } });
  const accepted = useEditedSince('link', read.readAt).filter(({ state }) => state === 'accepted');
  const removedIds = useRemovedSince('link', read.readAt);
  const pet = useHeld(petSummary, petId);
  // A pet that is not sent yet has no tree on the server, and no relatives but those linked here.
  const alone = useIsUnsent(petId) && pet ? { ...NO_RELATIVES, pets: [{ ...pet, generation: 0 }] } : undefined;
  const tree = read.data ?? alone;
  return tree ? { ...read, error: undefined, data: withoutLinks(accepted.reduce(withLink, tree), removedIds) } : read;
}

export function useLinkRequests(): PagedRead<LinkRequest> {
  return usePaged(
    'listLinkRequests',
    {},
    { membership: { kind: 'link', includes: ({ state }) => state === 'pending' } },
  );
}

export const addLink = defineEdit('addLink', {
  label: ({ params, body }, records) => `Link ${petName(records, body.petId)} to ${petName(records, params.id)}`,
  apply(draft, { params, body }) {
    const ends = linkEnds(params.id, body);
    const requestedBy = draft.me?.id ?? '';
    draft.add('link', {
      ...ends,
      id: String(body.id),
      state: draft.get('pet', body.petId)?.ownerId === requestedBy ? 'accepted' : 'pending',
      fromPet: { id: ends.fromPetId },
      toPet: { id: ends.toPetId },
      requestedBy,
      requester: { id: requestedBy },
    });
  },
});

const requesterOf = (records: Lookup, linkId: string): string =>
  records.get('owner', records.get('link', linkId)?.requestedBy ?? '')?.handle ?? '';

export const acceptLink = defineEdit('acceptLink', {
  label: ({ params }, records) => `Accept @${requesterOf(records, params.id)}’s family link`,
  apply: (draft, { params }) => draft.update('link', params.id, { state: 'accepted' }),
});

export const declineLink = defineEdit('declineLink', {
  label: ({ params }, records) => `Decline @${requesterOf(records, params.id)}’s family link`,
  apply: (draft, { params }) => draft.update('link', params.id, { state: 'declined' }),
});

export const removeLink = defineEdit('removeLink', {
  label: () => 'Remove a family link',
  apply: (draft, { params }) => draft.remove('link', params.id),
});
