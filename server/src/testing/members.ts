import { api, type OwnerSetup } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { Client, Member } from '../client/client';

export const TEST_PASSWORD = 'quill rolls up at dusk';

/** Signs up and finishes Owner Setup. */
export async function signUpMember(url: string, setup: Partial<OwnerSetup> = {}): Promise<Member> {
  const unique = `t${randomUUID().slice(-12)}`;
  const email = `${unique}@example.test`;
  const { token } = await new Client(url).call(api.signUp, { body: { email, password: TEST_PASSWORD } });
  const body = { handle: unique, displayName: 'Test member', ...setup };
  const { id, handle } = await new Client(url, token).call(api.setUpMe, { body });
  return new Member(url, token, id, handle, email);
}
