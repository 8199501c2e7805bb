import { normalizeForSearch } from '../common/text';

/** Keeps a name built from stacked marks within what an index can hold. */
const MAX_LENGTH = 400;

const APOSTROPHES = /['`\u02bc]/g;
const SEPARATORS = /[\s.\p{Dash_Punctuation}]+/gu;
/** A letter after a symbol, as in "🐾Luna" or "(Bob)". An underscore is part of its word. */
const WORD_AFTER_SYMBOL = /([^\p{L}\p{M}\p{N}\p{Cf}_ ])([\p{L}\p{N}])/gu;

/** The words by which these texts are found, with one space between them. */
export function searchWords(...texts: (string | null)[]): string {
  return normalizeForSearch(texts.join(' '))
    .replace(APOSTROPHES, '')
    .replace(WORD_AFTER_SYMBOL, '$1 $2')
    .replace(SEPARATORS, ' ')
    .trim()
    .slice(0, MAX_LENGTH);
}

/** What a search must find at the start of a word. Breaks don't count, so "shihtzu" and "shih tzu" are one search. */
export function searchLetters(typed: string): string {
  return searchWords(typed).replaceAll(' ', '');
}
