// For the lists that members open most. Their first pages are read in batches.
import type { Page } from '@pet-social/domain';
import type { Sql } from 'sql-template-tag';
import type { Services } from '../services';
import type { Audience, Viewer } from '../viewer';
import { batchQuery, type Arguments, type ArgumentTypes } from './batch';
import { fillPage, pageClauses, type PageClauses, type PageOrder, type Positioned } from './paging';

export interface ListQuery<Row, Name extends string = never> {
  order: PageOrder;
  /** What the query depends on, besides its viewer. */
  argumentTypes: ArgumentTypes<Name>;
  query(viewer: Audience, page: PageClauses, args: Record<Name, Sql | string | null>): Sql;
  /** As for `fillPage`. */
  keep?(row: Row): boolean;
}

export type PageReader<Item> = (viewer: Viewer, cursor?: string) => Promise<Page<Item>>;

export function createPageReader<Row, Name extends string>(
  { db, clock }: Services,
  { order, argumentTypes, query, keep }: ListQuery<Row, Name>,
): (viewer: Viewer, cursor: string | undefined, args: Arguments<Name>) => Promise<Page<Row>> {
  const firstPage = pageClauses(order);
  const readFirst = batchQuery<Positioned<Row>, Name | 'viewerId'>(db, { ...argumentTypes, viewerId: 'uuid' }, (args) =>
    query({ id: args.viewerId, now: clock() }, firstPage, args),
  );
  return (viewer, cursor, args) =>
    fillPage<Row>(
      cursor,
      (after) =>
        after ? db.all(query(viewer, pageClauses(order, after), args)) : readFirst({ ...args, viewerId: viewer.id }),
      keep,
    );
}
