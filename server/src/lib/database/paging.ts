import { PAGE_SIZE, type Page } from '@pet-social/domain';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import * as z from 'zod';
import { invalid } from '../http/refusal';
import type { Db } from './db';

const afterYearZero = (text: string): boolean => !text.startsWith('0000');

const KEY_TYPES = {
  timestamptz: z.iso.datetime({ offset: true }).endsWith('+00:00').max(35).refine(afterYearZero),
  date: z.iso.date().refine(afterYearZero),
  uuid: z.guid(),
  integer: z.int32(),
  boolean: z.boolean(),
  text: z.string().regex(/^[^\0]*$/),
};

export interface PageOrder {
  direction: 'asc' | 'desc';
  /** Column expressions and their types, most significant first. Together they are unique. */
  keys: Record<string, keyof typeof KEY_TYPES>;
}

export interface PageClauses {
  /** A column for the select list, from which the next cursor is made. */
  position: Sql;
  /** A condition for the where clause. */
  afterCursor: Sql;
  orderBy: Sql;
  orderAndLimit: Sql;
}

export function newestFirst(time: string, id: string): PageOrder {
  return { direction: 'desc', keys: { [time]: 'timestamptz', [id]: 'uuid' } };
}

function cursorValues(cursor: string, { keys }: PageOrder): Sql[] {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return Object.values(keys).map((type, index) => sql`${KEY_TYPES[type].parse(values[index])}::${raw(type)}`);
  } catch {
    throw invalid('cursor', 'That cursor does not belong to this list. Start again from the first page.');
  }
}

export async function readPage<Item>(
  db: Db,
  order: PageOrder,
  cursor: string | undefined,
  query: (page: PageClauses) => Sql,
): Promise<Page<Item>> {
  const columns = Object.keys(order.keys);
  const keys = raw(columns.join());
  const beyond = raw(order.direction === 'asc' ? '>' : '<');
  const orderBy = `order by ${columns.map((column) => `${column} ${order.direction}`).join()}`;
  const rows = await db.all<Item & { position: string }>(
    query({
      position: sql`json_build_array(${keys})::text as position`,
      afterCursor: cursor ? sql`(${keys}) ${beyond} (${join(cursorValues(cursor, order))})` : sql`true`,
      orderBy: raw(orderBy),
      orderAndLimit: raw(`${orderBy} limit ${PAGE_SIZE + 1}`),
    }),
  );
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: last ? Buffer.from(last.position).toString('base64url') : null,
  };
}
