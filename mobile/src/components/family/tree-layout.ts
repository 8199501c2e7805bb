import { Graph, layout } from '@dagrejs/dagre';
import type { Family, Relative, TreeLink } from '@pet-social/domain';

export const NODE = { width: 88, height: 104 };
const GAPS = { nodesep: 8, edgesep: 8, ranksep: 28, marginx: 8, marginy: 8 };

interface Spot {
  x: number;
  y: number;
}

export interface TreeLayout {
  width: number;
  height: number;
  /** Each pet at the centre of its box, the family's own pet first. */
  nodes: (Spot & { pet: Relative })[];
  /** SVG paths. Dashed lines join siblings who share no parent in the tree. */
  lines: { solid: string; dashed: string };
}

/** Pets who hang from one point, so that a litter of twelve takes fourteen lines and not twenty-four. */
interface Brood {
  parentIds: string[];
  childIds: string[];
}

function broodsOf(selfId: string, links: TreeLink[]): Brood[] {
  const parents = new Map<string, string[]>();
  for (const { relation, fromPetId, toPetId } of links) {
    if (relation === 'parent_of') parents.set(toPetId, [...(parents.get(toPetId) ?? []), fromPetId].sort());
  }
  const broods = new Map<string, Brood>();
  for (const [childId, parentIds] of parents) {
    const childIds = broods.get(parentIds.join())?.childIds ?? [];
    broods.set(parentIds.join(), { parentIds, childIds: [...childIds, childId] });
  }

  const sharesParent = (id: string): boolean =>
    (parents.get(id) ?? []).some((each) => parents.get(selfId)?.includes(each));
  const siblingIds = links
    .filter(({ relation, fromPetId, toPetId }) => relation === 'sibling_of' && [fromPetId, toPetId].includes(selfId))
    .map(({ fromPetId, toPetId }) => (fromPetId === selfId ? toPetId : fromPetId))
    .filter((id) => !sharesParent(id));
  const linked = siblingIds.length > 0 ? [{ parentIds: [], childIds: [selfId, ...siblingIds] }] : [];
  return [...broods.values(), ...linked];
}

/** In the middle of its litter, a pet has its parents straight above it. */
function withSelfInMiddle(selfId: string, ids: string[]): string[] {
  const others = ids.filter((id) => id !== selfId);
  if (others.length < ids.length) others.splice(Math.floor(others.length / 2), 0, selfId);
  return others;
}

/** A line that leaves and reaches each spot vertically. */
function curveThrough(spots: Spot[]): string {
  return spots
    .map(({ x, y }, index) => {
      const from = spots[index - 1];
      return from ? `C${from.x} ${(from.y + y) / 2} ${x} ${(from.y + y) / 2} ${x} ${y}` : `M${x} ${y}`;
    })
    .join('');
}

export function layOutTree({ pets, links }: Pick<Family, 'pets' | 'links'>): TreeLayout {
  const selfId = pets[0]?.id ?? '';
  const graph = new Graph().setGraph({ ...GAPS });
  for (const { id } of pets) graph.setNode(id, { ...NODE });
  for (const [index, { parentIds, childIds }] of broodsOf(selfId, links).entries()) {
    const fork = `fork ${index}`;
    graph.setNode(fork, { width: 0, height: 0 });
    for (const id of parentIds) graph.setEdge(id, fork, {});
    for (const id of withSelfInMiddle(selfId, childIds)) graph.setEdge(fork, id, { dashed: parentIds.length === 0 });
  }
  layout(graph);

  const lines = { solid: '', dashed: '' };
  for (const edge of graph.edges()) {
    const [from, to] = [graph.node(edge.v), graph.node(edge.w)];
    const { points, dashed } = graph.edge(edge);
    // A line that skips a generation keeps the bends that lead it past other pets.
    const bends: Spot[] = points.length > 3 ? points.slice(1, -1) : [];
    const [start, end] = [
      { x: from.x, y: from.y + from.height / 2 },
      { x: to.x, y: to.y - to.height / 2 },
    ];
    lines[dashed ? 'dashed' : 'solid'] += curveThrough([start, ...bends, end]);
  }
  const { width, height } = graph.graph();
  const nodes = pets.map((pet) => ({ pet, x: graph.node(pet.id).x, y: graph.node(pet.id).y }));
  return { width, height, nodes, lines };
}
