// An HTTP client for the API, which the demo, the tests and the benchmarks share.
import {
  api,
  endpointPath,
  type Endpoint,
  type EndpointResponse,
  type NewPet,
  type Page,
  type PetProfile,
  type ProblemDetails,
} from '@pet-social/domain';

/** Loosely typed, so that tests can send bad input too. */
export interface TestInput {
  params?: Record<string, string>;
  query?: Record<string, string | number>;
  /** JSON, or a multipart form. */
  body?: unknown;
}

/** Calls a running server over HTTP, as a visitor or with a token. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  send(endpoint: Endpoint, { params, query = {}, body }: TestInput = {}): Promise<Response> {
    const address = new URL(endpointPath(endpoint, params), this.url);
    for (const [name, value] of Object.entries(query)) address.searchParams.set(name, String(value));
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(address, {
      method: endpoint.method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  /** The response to a call that must succeed. */
  async call<E extends Endpoint>(endpoint: E, input?: TestInput): Promise<EndpointResponse<E>> {
    const response = await this.send(endpoint, input);
    const text = await response.text();
    if (!response.ok) throw new Error(`${endpoint.method} ${endpoint.path} failed: ${text}`);
    return text ? JSON.parse(text) : (undefined as EndpointResponse<E>);
  }

  /** Every item of a list, page after page. */
  async readAll<Item = unknown>(endpoint: Endpoint, input: TestInput = {}): Promise<Item[]> {
    const { items, nextCursor } = (await this.call(endpoint, input)) as unknown as Page<Item>;
    if (!nextCursor) return items;
    return items.concat(await this.readAll(endpoint, { ...input, query: { ...input.query, cursor: nextCursor } }));
  }

  /** The problem details of a call that must fail. */
  async callForError(endpoint: Endpoint, input?: TestInput): Promise<ProblemDetails> {
    const response = await this.send(endpoint, input);
    if (response.ok) throw new Error(`${endpoint.method} ${endpoint.path} did not fail`);
    return (await response.json()) as ProblemDetails;
  }
}

export class Member extends Client {
  constructor(
    url: string,
    override readonly token: string,
    readonly id: string,
    readonly handle: string,
    readonly email: string,
  ) {
    super(url, token);
  }

  addPet(fields: Partial<NewPet> = {}): Promise<PetProfile> {
    return this.call(api.createPet, { body: { name: 'Quill', speciesName: 'Hedgehog', ...fields } });
  }
}
