import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { fitTree } from './fit-tree';
import { layOutTree, NODES } from './tree-layout';

const NODE = NODES.down;
const link = (relation) => (fromPetId, toPetId) => ({ relation, fromPetId, toPetId });
const [parentOf, siblingOf] = [link('parent_of'), link('sibling_of')];

function layOut(ids, links) {
  const tree = layOutTree({ pets: ids.map((id) => ({ id })), links }, 'down');
  return { ...tree, at: Object.fromEntries(tree.nodes.map((node) => [node.pet.id, node])) };
}

it('puts a litter of twelve in one row, with the pet under its parents', () => {
  const litter = ['self', ...Array.from({ length: 11 }, (_, index) => `pup ${index}`)];
  const links = litter.flatMap((id) => [parentOf('dam', id), parentOf('sire', id)]);
  const { at, lines } = layOut([...litter, 'dam', 'sire'], [...links, siblingOf('self', 'pup 1')]);
  expect(new Set(litter.map((id) => at[id].y)).size).toBe(1);
  expect(Math.abs((at.dam.x + at.sire.x) / 2 - at.self.x)).toBeLessThan(NODE.width * 1.5);
  expect([lines.solid.match(/M/g).length, lines.dashed]).toEqual([14, '']);
});

it('joins a linked sibling with a dashed line, in the same row', () => {
  const { at, lines } = layOut(['self', 'sister', 'dam'], [parentOf('dam', 'self'), siblingOf('sister', 'self')]);
  expect(at.sister.y).toBe(at.self.y);
  expect(lines.dashed.match(/M/g)).toHaveLength(2);
});

it('draws parents above their young and no pet over another, however many ancestors are shared', () => {
  // Each pet picks up to two parents among the pets before it.
  const pedigree = fc.array(fc.array(fc.nat(), { maxLength: 2 }), { minLength: 1, maxLength: 25 });
  const property = fc.property(pedigree, (picks) => {
    const links = picks.flatMap((each, child) =>
      child === 0
        ? []
        : [...new Set(each.map((pick) => pick % child))].map((parent) => parentOf(`p${parent}`, `p${child}`)),
    );
    const { at, nodes, lines } = layOut(picks.map((_, index) => `p${index}`).reverse(), links);
    for (const { fromPetId, toPetId } of links) expect(at[fromPetId].y + NODE.height).toBeLessThan(at[toPetId].y);
    const overlap = (one, other) => Math.abs(one.x - other.x) < NODE.width && Math.abs(one.y - other.y) < NODE.height;
    for (const node of nodes) expect(nodes.filter((other) => overlap(node, other))).toEqual([node]);
    expect(lines.solid).not.toContain('NaN');
  });
  fc.assert(property, { seed: 7, numRuns: 100 });
});

it('draws a parent who was also linked as a sibling as a parent alone', () => {
  const pets = [
    { id: 'self', generation: 0 },
    { id: 'dam', generation: -1 },
  ];
  const { lines } = layOutTree({ pets, links: [parentOf('dam', 'self'), siblingOf('dam', 'self')] }, 'down');
  expect([lines.solid.match(/M/g).length, lines.dashed]).toEqual([2, '']);
});

it.each([
  [2, 0],
  [5, 0],
  [5, 4],
  [12, 0],
])('opens a litter of %i with %i half-siblings whole, at a size that can be read', (full, half) => {
  const young = Array.from({ length: full + half }, (_, index) => `pup ${index}`);
  const links = young.flatMap((id, index) => [parentOf('dam', id), ...(index < full ? [parentOf('sire', id)] : [])]);
  const view = { width: 390, height: 620 };
  const { tree, scale, focus } = fitTree({ pets: [...young, 'dam', 'sire'].map((id) => ({ id })), links }, view);
  const { width, height } = NODES[tree.direction];
  expect(scale).toBeGreaterThanOrEqual(0.75);
  for (const { x, y } of tree.nodes) {
    expect((Math.abs(x - focus.x) + width / 2) * scale).toBeLessThanOrEqual(view.width / 2);
    expect((Math.abs(y - focus.y) + height / 2) * scale).toBeLessThanOrEqual(view.height / 2);
  }
});
