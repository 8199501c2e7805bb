import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

/** A joined emoji takes up to 15 UTF-16 units, so no honest text comes near this. */
const MAX_UNITS_PER_CHARACTER = 20;
const BLANK = /[\s\u200b\u2060\u2800\u3164]/;
const LINE_BREAKS = /[\t\n\r\u2028\u2029]+/g;
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

/** Counts what a reader sees: a joined emoji is one character. */
export const characterCount: (text: string) => number = countGraphemes;

/** Text as it is stored: in NFC, without the blank or invisible characters around it. */
export function cleanText(typed: string): string {
  let start = 0;
  let end = typed.length;
  while (start < end && BLANK.test(typed.charAt(start))) start++;
  while (end > start && BLANK.test(typed.charAt(end - 1))) end--;
  return typed.slice(start, end).replaceAll('\r\n', '\n').normalize('NFC');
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
