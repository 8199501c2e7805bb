import type { ProblemDetails } from '@pet-social/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type * as z from 'zod';
import { DatabaseUnavailable, isOutOfSpace } from '../database/outage';
import { diskFull, HttpError } from './errors';

/** Checks and tidies one part of a request. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const errors: Record<string, string> = {};
  for (const { path, message } of result.error.issues) errors[String(path[0] ?? 'body')] ??= message;
  throw new HttpError(400, 'invalid', Object.values(errors).join(' '), { errors });
}

function toHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof DatabaseUnavailable) {
    const detail = 'The server cannot reach its database. Try again in a moment.';
    return new HttpError(503, 'database_unavailable', detail, { retryAfterSeconds: 2 });
  }
  if (isOutOfSpace(error)) return diskFull('this change');
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new HttpError(413, 'too_large', 'That request is too large.');
  if (statusCode < 500) return new HttpError(statusCode, 'invalid', error.message);
  return new HttpError(500, 'server_error', 'Something went wrong on the server. Try again in a moment.');
}

export function sendProblem(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, extras } = toHttpError(error);
  if (status >= 500) request.log.error({ err: error }, 'A request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (extras.retryAfterSeconds !== undefined) reply.header('retry-after', extras.retryAfterSeconds);
  const title = STATUS_CODES[status] ?? 'Error';
  const problem: ProblemDetails = {
    type: 'about:blank',
    title,
    status,
    code,
    detail: message,
    errors: extras.errors,
    current: extras.current,
  };
  reply.code(status).type('application/problem+json').send(problem);
}
