import type { Family, Relative, TreeLink } from '@pet-social/domain';

const KINSHIPS: Record<number, string> = {
  [-3]: 'Great-grandparent',
  [-2]: 'Grandparent',
  [-1]: 'Parent',
  0: 'Sibling',
  1: 'Offspring',
  2: 'Grandchild',
  3: 'Great-grandchild',
};

/** The links that join a relative to the family's own pet. A parent's is first, if it is a sibling too. */
export function directLinks({ pets: [self], links }: Family, relative: Relative): TreeLink[] {
  return links
    .filter(({ fromPetId, toPetId }) => [self?.id, relative.id].every((id) => id === fromPetId || id === toPetId))
    .sort((one, other) => one.relation.localeCompare(other.relation));
}

export function kinshipOf(family: Family, relative: Relative): string {
  const isDerived = relative.generation === 0 && directLinks(family, relative)[0]?.derived;
  return isDerived ? 'Sibling through a parent' : (KINSHIPS[relative.generation] ?? 'Relative');
}
