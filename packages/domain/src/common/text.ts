// The rules for what members type: how it is cleaned, counted and checked, and how a name is put into a sentence.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

/** A joined emoji takes up to 15 UTF-16 units, so no honest text comes near this. */
const MAX_UNITS_PER_CHARACTER = 20;
const LINE_BREAKS = /[\t\n\r\u0085\u2028\u2029]+/g;
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

/** Characters that leave a gap: white space, and the symbols and letters that are drawn empty. */
const SPACE = '\\s\\u0085\\u2800\\u3164\\uffa0\\u{1d159}';
const ZERO_WIDTH = '\\p{Default_Ignorable_Code_Point}\\u0080-\\u0084\\u0086-\\u009f\\ufff9-\\ufffc';
/** Joiners, variation selectors and flag tags have no width, but shape the character before them. */
const SHAPING = '[\\u200c\\u200d\\p{Variation_Selector}\\u{e0020}-\\u{e007f}]';
const VISIBLE = `[^${SPACE}${ZERO_WIDTH}]`;

const FIRST_TO_LAST_VISIBLE = new RegExp(`${VISIBLE}(?:[^]*${VISIBLE})?${SHAPING}*`, 'u');
const GAP = new RegExp(`[${SPACE}][${SPACE}${ZERO_WIDTH}]*`, 'gu');
const UNSEEN = new RegExp(`(?!${SHAPING})[${ZERO_WIDTH}]`, 'gu');
/** Embeddings, overrides and isolates. One that is left open turns round the text after it. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** The length that limits apply to: a joined emoji is one character. */
export const characterCount: (text: string) => number = countGraphemes;

/** Text as it is stored: in NFC, with no direction controls, and nothing invisible around it. Blank text gives ''. */
export function cleanText(typed: string): string {
  const [trimmed = ''] = FIRST_TO_LAST_VISIBLE.exec(typed.replace(DIRECTION_CONTROLS, '')) ?? [];
  return trimmed.replaceAll('\r\n', '\n').normalize('NFC');
}

/** What a reader sees of a text, for counting and comparing: each gap is one space, and what has no width is gone. */
export function visibleText(text: string): string {
  return cleanText(text).replace(GAP, ' ').replace(UNSEEN, '');
}

export function isBlank(text: string): boolean {
  return cleanText(text) === '';
}

/** A name, ready to go inside one of our sentences. Only a right-to-left name needs marks around it. */
export function isolate(name: string): string {
  const text = name.replace(DIRECTION_CONTROLS, '');
  // The first mark is for browsers, which would take the sentence's direction from a name that opens it.
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** The first whole character of a name, in capitals: a flag or a joined emoji is never cut. */
export function initialOf(name: string): string {
  const [initial = ''] = splitGraphemes(cleanText(name).toUpperCase());
  return initial;
}

/** Two characters that tell a name from others like it: "Pi" and "Pl" for Pip and Plum, "H2" for Hen 2. */
export function monogramOf(name: string): string {
  const [first = '', ...others] = visibleText(name).split(' ');
  const [, second = ''] = splitGraphemes(first);
  return initialOf(first) + (initialOf(others.at(-1) ?? '') || second);
}

const STROKED_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe', ς: 'σ' };

/** The form in which two texts are compared: no letter case, accents, extra spaces or leading `@`. */
export function normalizeForSearch(typed: string): string {
  return (
    cleanText(typed)
      .normalize('NFKD')
      // The round trip through capitals turns ß into ss and ı into i.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[øłđħæœς]/g, (letter) => STROKED_LETTERS[letter] ?? letter)
      .replace(/[\u2018\u2019]/g, "'")
      .replace(/\s+/g, ' ')
      .replace(/^@ ?/, '')
      .normalize('NFC')
  );
}

/** 1,000. `toLocaleString` would load the locale tables at launch, which takes longer than drawing a screen. */
export function withCommas(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

interface TextRule {
  label: string;
  max: number;
  required?: boolean;
  multiline?: boolean;
}

/** Something that a member types. */
export function textField({ label, max, required = false, multiline = false }: TextRule): z.ZodString {
  const tooLong = `${label} can be at most ${withCommas(max)} characters.`;
  return z
    .string({ error: ({ input }) => (input === undefined ? `${label} is required.` : `${label} must be text.`) })
    .max(max * MAX_UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .overwrite((typed) => cleanText(multiline ? typed : typed.replace(LINE_BREAKS, ' ')))
    .refine((text) => !UNSTORABLE.test(text), `${label} has a control character that cannot be saved.`)
    .refine((text) => !required || text !== '', `${label} is required.`)
    .refine((text) => text.length <= max || characterCount(text) <= max, tooLong);
}

/** Typed text that may be left out, or cleared with null or a blank. */
export function clearableText(rule: Omit<TextRule, 'required'>): z.ZodOptional<z.ZodNullable<z.ZodString>> {
  return textField(rule)
    .nullable()
    .overwrite((text) => text || null)
    .optional();
}

/** A number with its noun, as in "1 vouch" and "1,200 vouches". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${withCommas(count)} ${count === 1 ? one : many}`;
}
