import { mergePatch } from '@pet-social/domain';
import type * as z from 'zod';

/** The fields that a patch sets on a record, with its lists merged as the server will merge them. */
export function patched<Patch extends { base?: Record<string, unknown> }>(
  schema: z.ZodObject,
  record: object,
  patch: Patch,
): Omit<Patch, 'base'> {
  return mergePatch(schema, record, patch).fields;
}
