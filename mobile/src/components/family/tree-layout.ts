import { Graph, layout } from '@dagrejs/dagre';
import type { Tree, TreePet } from './hidden-relatives';

/** Generations run down the screen, or across it, where a large litter can stand in a column. */
export type Direction = 'down' | 'across';

export const NODES: Record<Direction, Size> = { down: { width: 88, height: 104 }, across: { width: 148, height: 52 } };
const GAPS = { nodesep: 8, edgesep: 8, ranksep: 28, marginx: 8, marginy: 8 };

export interface Size {
  width: number;
  height: number;
}

export interface Spot {
  x: number;
  y: number;
}

export interface TreeLayout extends Size {
  direction: Direction;
  /** Each pet at the centre of its box, the family's own pet first. */
  nodes: (Spot & { pet: TreePet })[];
  /** SVG paths. Dashed lines join siblings who share no parent in the tree. */
  lines: { solid: string; dashed: string };
}

/** Pets who hang from one point, so that a litter of twelve takes fourteen lines and not twenty-four. */
interface Brood {
  parentIds: string[];
  childIds: string[];
}

function broodsOf(selfId: string, { pets, links }: Tree): Brood[] {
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
    // An old link may name an ancestor or a descendant as a sibling too. It is drawn in its own generation.
    .filter((id) => !sharesParent(id) && !pets.find((pet) => pet.id === id)?.generation);
  const linked = siblingIds.length > 0 ? [{ parentIds: [], childIds: [selfId, ...siblingIds] }] : [];
  return [...broods.values(), ...linked];
}

/** In the middle of its litter, a pet has its parents straight above it. */
function withSelfInMiddle(selfId: string, ids: string[]): string[] {
  const others = ids.filter((id) => id !== selfId);
  if (others.length < ids.length) others.splice(Math.floor(others.length / 2), 0, selfId);
  return others;
}

/** A line that leaves and reaches each spot in the tree's direction. */
function curveThrough(spots: Spot[], direction: Direction): string {
  return spots
    .map(({ x, y }, index) => {
      const from = spots[index - 1];
      if (!from) return `M${x} ${y}`;
      const [midX, midY] = [(from.x + x) / 2, (from.y + y) / 2];
      return direction === 'down'
        ? `C${from.x} ${midY} ${x} ${midY} ${x} ${y}`
        : `C${midX} ${from.y} ${midX} ${y} ${x} ${y}`;
    })
    .join('');
}

/** The middle of the side of a box where a line leaves it (1) or reaches it (-1). */
function sideOf({ x, y, width, height }: Spot & Size, side: 1 | -1, direction: Direction): Spot {
  return direction === 'down' ? { x, y: y + (side * height) / 2 } : { x: x + (side * width) / 2, y };
}

export function layOutTree(family: Tree, direction: Direction): TreeLayout {
  const { pets } = family;
  const selfId = pets[0]?.id ?? '';
  const graph = new Graph().setGraph({ ...GAPS, rankdir: direction === 'down' ? 'TB' : 'LR' });
  for (const { id } of pets) graph.setNode(id, { ...NODES[direction] });
  for (const [index, { parentIds, childIds }] of broodsOf(selfId, family).entries()) {
    const fork = `fork ${index}`;
    graph.setNode(fork, { width: 0, height: 0 });
    for (const id of parentIds) graph.setEdge(id, fork, {});
    for (const id of withSelfInMiddle(selfId, childIds)) graph.setEdge(fork, id, { dashed: parentIds.length === 0 });
  }
  layout(graph);

  const lines = { solid: '', dashed: '' };
  for (const edge of graph.edges()) {
    const { points, dashed } = graph.edge(edge);
    // A line that skips a generation keeps the bends that lead it past other pets.
    const bends: Spot[] = points.length > 3 ? points.slice(1, -1) : [];
    const spots = [sideOf(graph.node(edge.v), 1, direction), ...bends, sideOf(graph.node(edge.w), -1, direction)];
    lines[dashed ? 'dashed' : 'solid'] += curveThrough(spots, direction);
  }
  const { width, height } = graph.graph();
  const nodes = pets.map((pet) => ({ pet, x: graph.node(pet.id).x, y: graph.node(pet.id).y }));
  return { direction, width, height, nodes, lines };
}
