import { api, CLIENT_ID_HEADER, endpointPath, problemDetails, type Endpoint } from '@pet-social/domain';
import { ApiError } from './api-error';
import { checkConnection } from './connection';
import type { ApiResponse, AnyInput, EndpointName, Input } from './endpoints';
import { newId } from './new-id';
import { serverUrl } from './server-address';
import { currentToken, endSession, setNeedsSetup } from './session';

const RESPONSE_TIMEOUT_MS = 20_000;

let ownId: string | undefined;

/** Names this run of the app, so that its socket is not told of its own writes. */
export const clientId = (): string => (ownId ??= newId());

export function requestHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}`, [CLIENT_ID_HEADER]: clientId() } : {};
}

export function endpointUrl(name: EndpointName, { params, query = {} }: AnyInput = {}): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  const search = new URLSearchParams(given.map(([key, value]) => [key, String(value)])).toString();
  return serverUrl(endpointPath(api[name], params)) + (search && `?${search}`);
}

function parseBody(text: string): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch (error) {
    // Our server sends only JSON, so a proxy or a Wi-Fi sign-in page spoke in its place.
    throw ApiError.unanswered(error);
  }
}

/** Turns what came back for `token` into the response, or throws an `ApiError`. Uploads use it too. */
export function parseResponse<Result>(status: number, text: string, token: string | undefined): Result {
  const body = parseBody(text);
  if (status >= 200 && status < 300) return body as Result;
  const problem = problemDetails.safeParse(body);
  if (!problem.success) throw ApiError.unanswered(problem.error);
  if (token && status === 401) endSession(token);
  if (problem.data.code === 'setup_required') setNeedsSetup(token, true);
  throw new ApiError(problem.data);
}

/** Calls the server now. Screens read with `useRecord` and `usePaged`, and write with `defineEdit`. */
export async function callApi<Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  sessionToken = currentToken(),
): Promise<ApiResponse<Name>> {
  const { method, access }: Endpoint = api[name];
  const { body } = input as AnyInput;
  const token = access === 'visitor' ? undefined : sessionToken;
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), RESPONSE_TIMEOUT_MS);
  try {
    const response = await fetch(endpointUrl(name, input as AnyInput), {
      method,
      headers: { ...requestHeaders(token), ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
      signal: timeout.signal,
    });
    return parseResponse(response.status, await response.text(), token);
  } catch (error) {
    const failure = error instanceof ApiError ? error : ApiError.unanswered(error);
    if (failure.isRetryable) checkConnection();
    throw failure;
  } finally {
    clearTimeout(timer);
  }
}
