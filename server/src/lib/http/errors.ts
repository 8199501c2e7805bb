import type { ProblemDetails } from '@pet-social/domain';

/** A request that is turned down for a reason its sender can understand. It is sent as problem details. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extras: Pick<ProblemDetails, 'errors' | 'current'> & { retryAfterSeconds?: number } = {},
  ) {
    super(detail);
  }
}

export function invalid(field: string, detail: string, code = 'invalid'): HttpError {
  return new HttpError(400, code, detail, { errors: { [field]: detail } });
}

export function signedOut(): HttpError {
  return new HttpError(401, 'unauthenticated', 'Sign in to continue.');
}

export function notYours(thing: string): HttpError {
  return new HttpError(403, 'not_yours', `Only its owner can change this ${thing}.`);
}

/** Hidden and missing things get the same response. */
export function notFound(thing: string): HttpError {
  return new HttpError(404, 'not_found', `This ${thing} does not exist, or is no longer shown.`);
}

export function found<Row>(row: Row | undefined, thing: string): Row {
  if (row === undefined) throw notFound(thing);
  return row;
}

export function conflict(code: string, detail: string, field?: string): HttpError {
  return new HttpError(409, code, detail, { errors: field ? { [field]: detail } : undefined });
}

export function diskFull(thing: string): HttpError {
  return new HttpError(
    507,
    'storage_full',
    `The server has no room for ${thing}, so it was not saved. Try again later.`,
  );
}

/** A client-made id that already names another record. */
export function idTaken(): HttpError {
  return conflict('id_taken', 'That id already belongs to another record.', 'id');
}
