import type { Tree } from './hidden-relatives';
import { layOutTree, type Size, type Spot, type TreeLayout } from './tree-layout';

/** A tree that needs to be smaller than this runs across the screen, if that shows it larger. */
const COMFORTABLE_SCALE = 0.75;
/** Names cannot be read below this, so a larger tree opens on the part around its own pet. */
const MIN_OPENING_SCALE = 0.7;

export interface FittedTree {
  tree: TreeLayout;
  scale: number;
  /** The point of the tree that opens in the middle of the view. */
  focus: Spot;
}

/** The layout and zoom that show the whole family in `view`, or else fill it with the pet's nearest relatives. */
export function fitTree(family: Tree, view: Size): FittedTree {
  const scaleToFit = ({ width, height }: Size): number => Math.min(1, view.width / width, view.height / height);
  const down = layOutTree(family, 'down');
  const across = scaleToFit(down) < COMFORTABLE_SCALE ? layOutTree(family, 'across') : down;
  const tree = scaleToFit(across) > scaleToFit(down) ? across : down;
  const scale = Math.max(MIN_OPENING_SCALE, scaleToFit(tree));

  function middle(axis: keyof Spot, side: keyof Size): number {
    const margin = Math.min(view[side] / scale, tree[side]) / 2;
    return Math.round(Math.min(tree[side] - margin, Math.max(margin, tree.nodes[0]?.[axis] ?? 0)));
  }
  return { tree, scale, focus: { x: middle('x', 'width'), y: middle('y', 'height') } };
}
