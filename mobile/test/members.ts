// Other people, and the member's own data, made through the test server's API.
import { api, endpointPath } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { nodeFetch } from './phone/network';
import { phone } from './phone/state';

export const PASSWORD = 'quill rolls up at dusk';

async function request(name: keyof typeof api, { params = {}, body = undefined } = {}, token?: string) {
  const response = await nodeFetch(process.env.EXPO_PUBLIC_SERVER_URL + endpointPath(api[name], params), {
    method: api[name].method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${name}: ${text}`);
  return text && JSON.parse(text);
}

/** A member with one pet, Quill. */
export async function newMember() {
  const handle = `t${randomUUID().slice(-12)}`;
  const email = `${handle}@example.test`;
  const session = await request('signUp', { body: { email, password: PASSWORD } });
  const call = (name, input?) => request(name, input, session.token);
  const { id } = await call('setUpMe', { body: { handle, displayName: 'Moss' } });
  const pet = await call('createPet', { body: { name: 'Quill', speciesName: 'Hedgehog' } });
  return { id, handle, email, session, pet, call };
}

/** A new member who signed in on this phone earlier. */
export async function signedInMember() {
  const member = await newMember();
  phone.keychain.set('session', JSON.stringify({ ...member.session, needsSetup: false }));
  return member;
}
