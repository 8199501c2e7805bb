import type { api, EndpointResponse, EndpointInput, Page } from '@pet-social/domain';
import type * as z from 'zod';

type Api = typeof api;

export type EndpointName = keyof Api;
/** An upload's text fields are its body. */
export type Input<Name extends EndpointName> = EndpointInput<Api[Name]> &
  (Api[Name] extends { form: infer Form } ? { body: z.input<Form> } : unknown);
export type ApiResponse<Name extends EndpointName> = EndpointResponse<Api[Name]>;

export type ReadName = { [Name in EndpointName]: Api[Name]['method'] extends 'GET' ? Name : never }[EndpointName];
export type WriteName = Exclude<EndpointName, ReadName>;
export type ListName = { [Name in ReadName]: ApiResponse<Name> extends Page<unknown> ? Name : never }[ReadName];
export type Item<Name extends ListName> = ApiResponse<Name> extends Page<infer Each> ? Each : never;

/** A read's input, in which a query with nothing required may be left out. */
export type ReadInput<Name extends ReadName> =
  Input<Name> extends { query: infer Query }
    ? object extends Query
      ? Omit<Input<Name>, 'query'> & { query?: Query }
      : Input<Name>
    : Input<Name>;

/** Any endpoint's input, for the code that handles them all alike. */
export interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}
