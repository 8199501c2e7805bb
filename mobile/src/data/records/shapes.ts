// Works out from a response's schema where its records are, so that a new route or field needs no code here.
import { api, signedPicture, type Endpoint } from '@pet-social/domain';
import * as z from 'zod';
import type { EndpointName } from '@/lib/endpoints';
import { KINDS, RECORD_SCHEMAS, type Kind } from './kinds';

export interface Field {
  name: string;
  shape: Shape;
  /** Whether it belongs to the record. Others, such as a relative's generation, stay with the reference. */
  shared: boolean;
  nullable: boolean;
  optional: boolean;
}

export interface ObjectShape {
  type: 'object';
  kind: Kind | undefined;
  fields: Field[];
  /** Whether a reference holds nothing but the id. */
  isAllShared: boolean;
}

/** A `value` has no record in it. */
export type Shape =
  { type: 'value' } | { type: 'list'; item: Shape } | { type: 'oneOf'; options: ObjectShape[] } | ObjectShape;

const VALUE: Shape = { type: 'value' };

/** `pick` and `extend` reuse the schema of each field, so that of `id` tells which kind a schema was made from. */
function kindOf(schema: z.ZodObject): Kind | undefined {
  return (
    KINDS.find((kind) => RECORD_SCHEMAS[kind] === schema) ??
    KINDS.find((kind) => RECORD_SCHEMAS[kind].shape.id === schema.shape.id)
  );
}

function objectShape(schema: z.ZodObject): ObjectShape {
  // A picture goes when its media is deleted, but has an address of its own.
  const isPicture = schema.shape.id === signedPicture.shape.id;
  const kind = isPicture ? 'media' : kindOf(schema);
  const fields = Object.entries(schema.shape).map(([name, field]) => ({
    name,
    shape: shapeOf(field),
    shared: kind !== undefined && !isPicture && name in RECORD_SCHEMAS[kind].shape,
    nullable: field instanceof z.ZodNullable,
    optional: field instanceof z.ZodOptional,
  }));
  return { type: 'object', kind, fields, isAllShared: fields.every(({ shared }) => shared) };
}

function compile(schema: unknown): Shape {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) return shapeOf(schema.unwrap());
  if (schema instanceof z.ZodArray) {
    const item = shapeOf(schema.element);
    return item.type === 'value' ? VALUE : { type: 'list', item };
  }
  if (schema instanceof z.ZodUnion) {
    const options = schema.options.map(shapeOf);
    const areRecords = options.every((option) => option.type === 'object' && option.kind);
    return areRecords ? { type: 'oneOf', options: options as ObjectShape[] } : VALUE;
  }
  if (!(schema instanceof z.ZodObject)) return VALUE;
  const shape = objectShape(schema);
  return shape.kind || shape.fields.some((field) => field.shape.type !== 'value') ? shape : VALUE;
}

const compiled = new WeakMap<object, Shape>();

export function shapeOf(schema: object): Shape {
  const shape = compiled.get(schema) ?? compile(schema);
  compiled.set(schema, shape);
  return shape;
}

export function responseShape(name: EndpointName): Shape {
  const { response }: Endpoint = api[name];
  return response ? shapeOf(response) : VALUE;
}

/** The kind of record that a shape is, if it is one. */
export const recordKind = (shape: Shape): Kind | undefined => (shape.type === 'object' ? shape.kind : undefined);
