// A backfill rewrites stored rows by a rule that only TypeScript knows. A migration asks for one by adding its name
// to the `backfills` table. It runs after every migration, so it always meets today's schema.
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Db } from './db';

export interface Backfill {
  name: string;
  run(tx: Db): Promise<void>;
}

const ROWS_PER_BATCH = 1000;

/** Each commits with the removal of its name, so a crash repeats it and a second server waits for it. */
export async function runBackfills(db: Db, backfills: Backfill[]): Promise<void> {
  for (const { name, run } of backfills) {
    await db.transaction(async (tx) => {
      if (await tx.run(sql`delete from backfills where name = ${name}`)) await run(tx);
    });
  }
}

/** Every row of a table, such as `pets p`, a batch at a time. `columns` must include its `id`. */
export async function* inBatches<Row extends { id: string }>(
  tx: Db,
  table: string,
  columns: Sql,
): AsyncGenerator<Row[]> {
  for (let after = sql`true`; ;) {
    const rows = await tx.all<Row>(
      sql`select ${columns} from ${raw(table)} where ${after} order by id limit ${ROWS_PER_BATCH}`,
    );
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    after = sql`id > ${last.id}`;
  }
}
