import type * as z from 'zod';

/** One route of the API. The server checks and shapes by it, and the app's client is typed by it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each field of `params`. */
  path: string;
  summary: string;
  /** Left out, the caller needs a session and a finished Owner Setup. */
  access?: 'visitor' | 'account';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The text fields of a multipart form, whose `file` part is the upload. */
  form?: z.ZodType;
  /** The media types of a response that is a file. */
  fileTypes?: readonly string[];
  /** Left out, as well as `fileTypes`, the route returns 204. */
  response?: z.ZodType;
  status?: 201;
}

export function defineEndpoints<const Table extends Record<string, Endpoint>>(table: Table): Table {
  return table;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type EndpointInput<E extends Endpoint> = { [Part in keyof E & RequestPart]: z.input<E[Part]> };

/** What a handler receives, checked and tidied. */
export type ParsedInput<E extends Endpoint> = { [Part in keyof E & RequestPart]: z.output<E[Part]> };

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType } ? z.output<E['response']> : void;

export function endpointPath({ path }: Endpoint, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
