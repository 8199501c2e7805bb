import type { TreeLink } from '@pet-social/domain';
import type { Tree, TreePet } from './hidden-relatives';

const KINSHIPS: Record<number, string> = {
  [-3]: 'Great-grandparent',
  [-2]: 'Grandparent',
  [-1]: 'Parent',
  0: 'Sibling',
  1: 'Offspring',
  2: 'Grandchild',
  3: 'Great-grandchild',
};

/** The links that join a relative to the family's own pet. Only an old, mistaken sibling link can be a second one. */
function directLinks({ pets: [self], links }: Tree, relative: TreePet): TreeLink[] {
  return links
    .filter(({ fromPetId, toPetId }) => [self?.id, relative.id].every((id) => id === fromPetId || id === toPetId))
    .sort((one, other) => one.relation.localeCompare(other.relation));
}

/** The links to a relative that are stored, and so can be removed, each with the word for it. */
export function removableLinks(family: Tree, relative: TreePet): { linkId: string; word: string }[] {
  return directLinks(family, relative).flatMap(({ id, relation, fromPetId }) => {
    const word = relation === 'sibling_of' ? 'sibling' : fromPetId === relative.id ? 'parent' : 'offspring';
    return id ? [{ linkId: id, word }] : [];
  });
}

export function kinshipOf(family: Tree, relative: TreePet): string {
  const isDerived = relative.generation === 0 && directLinks(family, relative)[0]?.derived;
  return isDerived ? 'Sibling through a parent' : (KINSHIPS[relative.generation] ?? 'Relative');
}
