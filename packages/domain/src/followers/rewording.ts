// Distinguishes a trick or habit that was reworded from one that replaced another. A list has no ids, so likeness decides.
import { searchWords } from '../search/words';

const MIN_LIKENESS = 0.5;

function letterPairs(words: string): string[] {
  const letters = [...` ${words} `];
  return letters.slice(1).map((letter, index) => letters[index] + letter);
}

/** From 0 to 1: the Sørensen–Dice coefficient of their letter pairs, or 1 if one holds the other's words whole. */
function likeness(one: string, other: string): number {
  if (` ${one} `.includes(` ${other} `) || ` ${other} `.includes(` ${one} `)) return 1;
  const [first, second] = [new Set(letterPairs(one)), new Set(letterPairs(other))];
  return (2 * [...first].filter((pair) => second.has(pair)).length) / (first.size + second.size);
}

/** For each added phrase that rewords a removed one, that one. The most alike are paired first. */
export function findRewordings(removed: string[], added: string[]): Map<string, string> {
  const pairs = added
    .flatMap((now) => removed.map((old) => ({ now, old, likeness: likeness(searchWords(now), searchWords(old)) })))
    .filter((pair) => pair.likeness >= MIN_LIKENESS)
    .sort((one, other) => other.likeness - one.likeness);
  const rewordings = new Map<string, string>();
  for (const { now, old } of pairs) {
    if (!rewordings.has(now) && ![...rewordings.values()].includes(old)) rewordings.set(now, old);
  }
  return rewordings;
}
