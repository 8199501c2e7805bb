/** A request that is turned down for a reason its sender can understand. It is answered as problem details. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extras: { errors?: Record<string, string>; retryAfterSeconds?: number } = {},
  ) {
    super(detail);
  }
}

export function invalid(field: string, detail: string, code = 'invalid'): Refusal {
  return new Refusal(400, code, detail, { errors: { [field]: detail } });
}

export function signedOut(): Refusal {
  return new Refusal(401, 'unauthenticated', 'Sign in to continue.');
}

export function notYours(thing: string): Refusal {
  return new Refusal(403, 'not_yours', `Only its owner can change this ${thing}.`);
}

/** Hidden and missing things get the same answer. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `This ${thing} does not exist, or is no longer shown.`);
}

export function found<Row>(row: Row | undefined, thing: string): Row {
  if (row === undefined) throw notFound(thing);
  return row;
}

export function againstRule(code: string, detail: string, field?: string): Refusal {
  return new Refusal(409, code, detail, { errors: field ? { [field]: detail } : undefined });
}

/** A client-made id that already names another record. */
export function idTaken(): Refusal {
  return againstRule('id_taken', 'That id already belongs to another record.', 'id');
}
