import pg from 'pg';

/** The database cannot be reached, or has no connection to spare. The same request may work in a moment. */
export class DatabaseUnavailable extends Error {}

export function isOutOfSpace(error: unknown): boolean {
  return error instanceof Error && 'code' in error && ['53100', 'ENOSPC', 'EDQUOT'].includes(String(error.code));
}

/** Connection failures, too many connections, and a server that is stopping or starting. */
const OUTAGE_CODES = /^(08|53300|57P)/;

/** Rethrows the driver's error, as `DatabaseUnavailable` unless PostgreSQL itself refused the statement. */
export function markOutage(error: Error & { code?: string }): never {
  if (error instanceof pg.DatabaseError && !OUTAGE_CODES.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailable(error.message || error.code);
}
