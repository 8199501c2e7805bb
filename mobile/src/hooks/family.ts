import {
  linkEnds,
  type Family,
  type LinkRequest,
  type OwnerSummary,
  type PetSummary,
  type TreeLink,
} from '@pet-social/domain';
import { defineEdit } from '@/lib/edits/define-edit';
import { changeItems, changeRecord, type Patch } from '@/lib/edits/patches';
import { useRecord, type Read } from '@/lib/queries/reads';

const GENERATIONS = { parent: -1, sibling: 0, offspring: 1 };

export function useFamily(petId: string): Read<Family> {
  return useRecord('getFamily', { params: { id: petId } });
}

interface Linked {
  pet: PetSummary & { owner: OwnerSummary };
  relative: PetSummary;
}

function withRelative(family: Family, relative: Family['pets'][number], link: TreeLink): Family {
  const pets = family.pets.some(({ id }) => id === relative.id) ? family.pets : [...family.pets, relative];
  return { ...family, pets, links: [...family.links.filter(({ id }) => id !== link.id), link] };
}

export const addLink = defineEdit('addLink', {
  label: (_input, { pet, relative }: Linked) => `Link ${relative.name} to ${pet.name}`,
  show: ({ params, body }, { pet, relative }) => {
    const link = { ...linkEnds(pet.id, body), id: String(body.id) };
    if (relative.ownerId === pet.ownerId) {
      const added = { ...relative, generation: GENERATIONS[body.relation] };
      const accepted = { ...link, state: 'accepted', derived: false } as const;
      return [changeRecord('getFamily', { params }, (family) => withRelative(family, added, accepted))];
    }
    const [fromPet, toPet] = link.fromPetId === pet.id ? [pet, relative] : [relative, pet];
    const request = {
      ...link,
      state: 'pending',
      fromPet,
      toPet,
      requestedBy: pet.ownerId,
      requester: pet.owner,
    } as const;
    return [changeItems('listLinkRequests', {}, (requests) => [request, ...requests])];
  },
});

function withoutRequest(linkId: string): Patch {
  return changeItems('listLinkRequests', {}, (requests) => requests.filter(({ id }) => id !== linkId));
}

export const acceptLink = defineEdit('acceptLink', {
  label: (_input, { requester }: LinkRequest) => `Accept @${requester.handle}’s family link`,
  show: ({ params }) => [withoutRequest(params.id)],
  refetch: ['getFamily'],
});

export const declineLink = defineEdit('declineLink', {
  label: (_input, { requester }: LinkRequest) => `Decline @${requester.handle}’s family link`,
  show: ({ params }) => [withoutRequest(params.id)],
});

function withoutLink(family: Family, linkId: string): Family {
  const links = family.links.filter(({ id }) => id !== linkId);
  const linkedIds = new Set(links.flatMap(({ fromPetId, toPetId }) => [fromPetId, toPetId]));
  return { ...family, links, pets: family.pets.filter(({ id }, index) => index === 0 || linkedIds.has(id)) };
}

export const removeLink = defineEdit('removeLink', {
  label: (_input, names: string) => `Remove the link between ${names}`,
  show: ({ params }) => [
    withoutRequest(params.id),
    changeRecord('getFamily', {}, (family) => withoutLink(family, params.id)),
  ],
});
