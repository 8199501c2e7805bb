import { normalizeForSearch, PAGE_SIZE, type Page, type Species } from '@pet-social/domain';
import { invalid } from '../lib/http/errors';
import { SPECIES } from './catalog';

const words = (text: string): string => normalizeForSearch(text).replaceAll('-', ' ').replaceAll("'", '');

/** Each kind's block of keys starts with its most kept animals, so a low place in a block breaks ties. */
const placeInBlock = ({ key }: Species): number => key % 1000;

/** Every regular plural that a name could have. The wrong ones do no harm, because nobody types them. */
const pluralsOf = (name: string): string[] => [`${name}s`, `${name}es`, name.replace(/y$/, 'ies').replace(/f$/, 'ves')];

const ENTRIES = SPECIES.toSorted((one, other) => placeInBlock(one) - placeInBlock(other)).map((species) => ({
  species,
  name: words(species.name),
  synonyms: species.synonyms.map(words),
  namePlurals: pluralsOf(words(species.name)),
  plurals: [species.name, ...species.synonyms].map(words).flatMap(pluralsOf),
}));

type Match = (entry: (typeof ENTRIES)[number], typed: string) => boolean;

const BEST_MATCH_FIRST: Match[] = [
  ({ name }, typed) => name === typed,
  ({ namePlurals }, typed) => namePlurals.includes(typed),
  ({ synonyms }, typed) => synonyms.includes(typed),
  ({ plurals }, typed) => plurals.includes(typed),
  ({ name }, typed) => name.startsWith(typed),
  ({ synonyms }, typed) => synonyms.some((synonym) => synonym.startsWith(typed)),
  ({ plurals }, typed) => plurals.some((plural) => plural.startsWith(typed) || plural.includes(` ${typed}`)),
];

export function searchSpecies(query = '', cursor = '0'): Page<Species> {
  if (!/^\d{1,4}$/.test(cursor)) throw invalid('cursor', 'That cursor does not belong to this list.');
  const typed = words(query);
  const matches = new Set(BEST_MATCH_FIRST.flatMap((match) => ENTRIES.filter((entry) => match(entry, typed))));
  const start = Number(cursor);
  const end = start + PAGE_SIZE;
  return {
    items: [...matches].slice(start, end).map(({ species }) => species),
    nextCursor: end < matches.size ? String(end) : null,
  };
}
