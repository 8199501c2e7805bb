import { linkEnds, type Family, type Relative } from '@pet-social/domain';

/** A hidden relative's id is its link's. */
export type TreePet = Pick<Relative, 'id' | 'name' | 'cover' | 'generation'> & { isHidden?: boolean };

export interface Tree extends Pick<Family, 'links'> {
  pets: TreePet[];
}

export const HIDDEN_NAME = 'Hidden pet';
const GENERATIONS = { parent: -1, sibling: 0, offspring: 1 };

/** A blocked or suspended owner's pet still fills its place in the family, so it is drawn with no name. */
export function withHiddenRelatives({ pets, links, hiddenRelatives }: Family): Tree {
  const selfId = pets[0]?.id ?? '';
  const tree: Tree = { pets: [...pets], links: [...links] };
  for (const { linkId: id, relation } of hiddenRelatives) {
    tree.pets.push({ id, name: HIDDEN_NAME, cover: null, generation: GENERATIONS[relation], isHidden: true });
    tree.links.push({ ...linkEnds(selfId, { petId: id, relation }), id, state: 'accepted', derived: false });
  }
  return tree;
}

export function hasRelatives(family: Family | undefined): boolean {
  return family !== undefined && family.pets.length + family.hiddenRelatives.length > 1;
}
