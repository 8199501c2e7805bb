import type { Sql } from 'sql-template-tag';

/** The member on whose behalf something is read or written, and when. */
export interface Viewer {
  id: string;
  now: Date;
}

/** A viewer, or a column that names one for each row. */
export interface Audience {
  id: string | Sql;
  now: Date;
}
