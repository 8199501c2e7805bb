import type { FamilyLink, NewLink } from './family';

export type LinkEnds = Pick<FamilyLink, 'fromPetId' | 'toPetId' | 'relation'>;

/** How a link asked for on `petId` is stored: parent and offspring are both `parent_of`, in opposite directions. */
export function linkEnds(petId: string, { petId: relativeId, relation }: NewLink): LinkEnds {
  if (relation === 'parent') return { fromPetId: relativeId, toPetId: petId, relation: 'parent_of' };
  return { fromPetId: petId, toPetId: relativeId, relation: relation === 'sibling' ? 'sibling_of' : 'parent_of' };
}
