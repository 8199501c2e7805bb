// One request to every route, with its response. Each release stores these beside its sample, for later ones to replay.
import { endpointPath } from '@pet-social/domain';
import { fileForm } from '../client/uploads';
import { ENDPOINTS, validRequest, type EndpointName, type World } from './every-route';
import { makePhoto } from './media';

export interface RecordedRequest {
  caller: 'owner' | 'friend';
  method: string;
  /** With its query. */
  path: string;
  /** JSON, or `'file'` for a form with a photo. */
  body?: unknown;
}

export interface Outcome {
  status: number;
  /** Left out if it is not JSON. */
  response?: unknown;
}

/** These take away what other requests need, so they come last, and in this order. */
// prettier-ignore
const LAST: EndpointName[] = [
  'markFound', 'declineLink', 'removeLink', 'unfollowPet', 'deleteAchievement', 'deleteHealthEntry', 'deleteMedia',
  'blockOwner', 'unblockOwner', 'deletePet', 'deleteMe',
];

export async function sendRecorded(url: string, token: string, request: RecordedRequest): Promise<Outcome> {
  const { method, path, body } = request;
  const response = await fetch(url + path, {
    method,
    headers: { authorization: `Bearer ${token}`, ...(body !== 'file' && { 'content-type': 'application/json' }) },
    body: body === 'file' ? fileForm(await makePhoto()) : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, response: isJson ? JSON.parse(text) : undefined };
}

/** Reads come first, so they show the world as it was. Logging out is left out, as it would end the run. */
export async function recordRequests(world: World): Promise<(RecordedRequest & Outcome)[]> {
  const rank = ([name, { method }]: (typeof ENDPOINTS)[number]): number => (method === 'GET' ? -2 : LAST.indexOf(name));
  const recorded = [];
  for (const [name, endpoint] of ENDPOINTS.toSorted((one, other) => rank(one) - rank(other))) {
    if (name === 'logOut') continue;
    const { caller, params, query, body } = validRequest(world, name);
    const request: RecordedRequest = {
      caller: caller === world.owner ? 'owner' : 'friend',
      method: endpoint.method,
      path: endpointPath(endpoint, params) + (query ? `?${new URLSearchParams(query as Record<string, string>)}` : ''),
      body: body instanceof FormData ? 'file' : body,
    };
    recorded.push({ ...request, ...(await sendRecorded(caller.url, caller.token, request)) });
  }
  return recorded;
}
