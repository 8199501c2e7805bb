import fc from 'fast-check';
import type * as z from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

const ODD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e', '\r\nSet-Cookie: a=b', '\u{10ffff}', '\uffff\uffff'],
  ...["'; drop table pets; --", '%', '__', '\\', '{a,"b}', '$1', '../../etc', '<script>', '__proto__', 'null'],
  ...['0', '-1', '1e999', '1e-320', 'NaN', '9'.repeat(30), '00000000-0000-0000-0000-000000000000'],
  ...['0000-01-01', '9999-12-31', '2023-02-29', '2024-05-17', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.9999999Z'],
  ...['2024-05-17T10:00:00+23:59', `2024-05-17T10:00:00.${'1'.repeat(200)}Z`],
  ...['ﷺ'.repeat(40), '👩‍👩‍👧'.repeat(40), `a${'\u0301'.repeat(700)}`, '\u0301\u0301', 'x'.repeat(3000)],
];
const ODD_NUMBERS = [0, -1, 0.5, 90, 180, 5e-324, 1e308, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e21];
const ODD_SHAPES: unknown[] = [null, true, false, [], {}, [null], [[]], { toString: 1 }];

const asCursor = (position: unknown[]): string => Buffer.from(JSON.stringify(position)).toString('base64url');

/** Values of the wrong kind, and values at and just past each limit that the field's schema names. */
export function oddValues(field: JsonSchema): unknown[] {
  const { minimum, maximum, maxLength, maxItems, items, anyOf = [] } = field;
  const inner = typeof items === 'object' && !Array.isArray(items) ? oddValues(items) : [];
  return [
    ...new Set([
      ...[...ODD_TEXT, ...ODD_NUMBERS, ...ODD_SHAPES, undefined],
      ...(field.enum ?? []),
      ...[minimum, maximum].flatMap((limit) => (limit === undefined ? [] : [limit - 1, limit, limit + 1])),
      ...(maxLength === undefined ? [] : ['é'.repeat(maxLength), 'é'.repeat(maxLength + 1)]),
      ...inner.map((item) => [item]),
      ...(items ? [Array.from({ length: (maxItems ?? 2000) + 1 }, (_, index) => `item ${index}`)] : []),
      ...anyOf.flatMap(oddValues),
    ]),
  ];
}

/** Cursors that decode, but to positions that no list gave out. */
export const ODD_CURSORS = [...ODD_TEXT, ...ODD_NUMBERS, '0001-01-01T00:00:00+00:00'].flatMap((value) => {
  const id = '00000000-0000-0000-0000-000000000000';
  return [asCursor([value, id]), asCursor([value, '2024-05-17T10:00:00+00:00', id])];
});

/** Several fields changed at once: to odd values, to random ones, or to the ids of records of any kind. */
export function mixedChanges(fields: Record<string, JsonSchema>, ids: string[]): fc.Arbitrary<object> {
  const anyValue = (field: JsonSchema): fc.Arbitrary<unknown> =>
    fc.oneof(fc.constantFrom(...oddValues(field)), fc.constantFrom(...ids), fc.string({ unit: 'binary' }), fc.double());
  const model = Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, anyValue(field)]));
  return fc.record(model, { requiredKeys: [] });
}
