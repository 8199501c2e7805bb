// The rules for a pet's traits, habits and tricks.
import * as z from 'zod';
import { normalizeForSearch, visibleText } from '../common/text';

/** Blanks and repeats are dropped before a list is counted, so the raw list gets more room than its limit. */
const MAX_RAW_ITEMS = 200;

export function withoutBlanksOrRepeats(items: readonly string[]): string[] {
  const keys = items.map((item) => normalizeForSearch(visibleText(item)));
  return items.filter((item, index) => visibleText(item) !== '' && keys.indexOf(keys[index] ?? '') === index);
}

export function distinctList(item: z.ZodString, max: number, noun: string): z.ZodArray<z.ZodString> {
  const tooMany = `A pet can have at most ${max} ${noun}.`;
  return z
    .array(item, `The ${noun} must be a list.`)
    .max(MAX_RAW_ITEMS, { error: tooMany, abort: true })
    .overwrite((items) => withoutBlanksOrRepeats(items.filter((each) => typeof each === 'string')))
    .max(max, tooMany);
}
