import { PAGE_SIZE, type Page } from '@pet-social/domain';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import * as z from 'zod';
import { invalid } from '../http/errors';
import type { Db } from './db';

/** One row more than a page tells whether there is a next one. */
const LIMIT = raw(`limit ${PAGE_SIZE + 1}`);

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
  /** The same condition for other values of the keys. */
  isAfterCursor(values: Sql): Sql;
  limit: Sql;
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

const cursorAt = ({ position }: { position: string }): string => Buffer.from(position).toString('base64url');

export function pageClauses(order: PageOrder, cursor?: string): PageClauses {
  const columns = Object.keys(order.keys);
  const keys = raw(columns.join());
  const beyond = raw(order.direction === 'asc' ? '>' : '<');
  const orderBy = columns.map((column) => `${column} ${order.direction}`).join();
  const cursorKeys = cursor && join(cursorValues(cursor, order));
  const isAfterCursor = (values: Sql): Sql => (cursorKeys ? sql`(${values}) ${beyond} (${cursorKeys})` : sql`true`);
  return {
    position: sql`json_build_array(${keys})::text as position`,
    afterCursor: isAfterCursor(keys),
    isAfterCursor,
    limit: LIMIT,
    orderAndLimit: sql`order by ${raw(orderBy)} ${LIMIT}`,
  };
}

export type Positioned<Item> = Item & { position: string };

/** `keep` is for a condition too costly to put before the query's limit. Reading goes on until the page is full. */
export async function fillPage<Item>(
  cursor: string | undefined,
  readRows: (after?: string) => Promise<Positioned<Item>[]>,
  keep: (item: Item) => boolean = () => true,
): Promise<Page<Item>> {
  const kept: Positioned<Item>[] = [];
  let after = cursor;
  do {
    const rows = await readRows(after);
    kept.push(...rows.filter(keep));
    const extra = rows[PAGE_SIZE];
    after = extra && cursorAt(extra);
  } while (after && kept.length <= PAGE_SIZE);

  const last = kept.length > PAGE_SIZE ? kept[PAGE_SIZE - 1] : undefined;
  return { items: kept.slice(0, PAGE_SIZE), nextCursor: last ? cursorAt(last) : null };
}

export function readPage<Item>(
  db: Db,
  order: PageOrder,
  cursor: string | undefined,
  query: (page: PageClauses) => Sql,
): Promise<Page<Item>> {
  return fillPage<Item>(cursor, (after) => db.all(query(pageClauses(order, after))));
}
