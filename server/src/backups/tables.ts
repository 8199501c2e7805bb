import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';

/** These describe the server that wrote them, not its members. */
const NOT_KEPT = ['migrations', 'rate_limits', 'recurring_jobs', 'sweep_pauses'];

export interface Table {
  name: string;
  /** The stored columns, quoted and joined for a statement. */
  columns: string;
}

/** Read from the catalogue, so that a table added later is in every backup. */
export function listTables(db: Db): Promise<Table[]> {
  return db.all(sql`
    select t.relname::text as name, string_agg(quote_ident(c.attname), ', ' order by c.attnum) as columns
    from pg_class t join pg_attribute c on c.attrelid = t.oid
    where t.relnamespace = 'public'::regnamespace and t.relkind = 'r' and t.relname <> all (${NOT_KEPT})
      and c.attnum > 0 and not c.attisdropped and c.attgenerated = ''
    group by t.relname order by t.relname`);
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  return (await db.all<{ name: string }>(sql`select name from migrations order by name`)).map(({ name }) => name);
}
