import { api, type LostReport } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { changeModerator } from '../moderation/commands';
import { updateEstablished } from '../trust/established';
import { TEST_PASSWORD } from './members';
import { Client, Member, type TestInput } from '../client/client';
import type { TestServer } from './server';

/** The input of a route that names one record. */
export const about = ({ id }: { id: string }): TestInput => ({ params: { id } });

export function crowd(server: TestServer, size: number): Promise<Member[]> {
  return Promise.all(Array.from({ length: size }, () => server.member()));
}

export async function moderator(server: TestServer): Promise<Member> {
  const member = await server.member();
  await changeModerator(server.services, 'add', member.handle);
  return member;
}

/** Gives these members a year's age and a confirmed address, without moving the clock under other tests. */
export async function establish({ services: { db, clock } }: TestServer, members: Member[]): Promise<void> {
  await db.run(sql`
    with aged as (
      update owners set created_at = created_at - interval '1 year'
      where id = any (${members.map(({ id }) => id)}) returning account_id)
    update accounts set email_proven_at = ${clock()} where id in (select account_id from aged)`);
  await updateEstablished(db, clock());
}

/** All at the same time. */
export async function vouchFor(owner: Member, vouchers: Member[]): Promise<void> {
  await Promise.all(vouchers.map((voucher) => voucher.call(api.giveVouch, about(owner))));
}

/** The same member, with a new session. */
export async function loggedInAgain({ url, id, handle, email }: Member): Promise<Member> {
  const { token } = await new Client(url).call(api.logIn, { body: { email, password: TEST_PASSWORD } });
  return new Member(url, token, id, handle, email);
}

/** The pet goes missing, and each of these members reports a sighting. */
export async function lostAndSeen(owner: Member, pet: { id: string }, reporters: Member[]): Promise<LostReport> {
  const pin = { lat: -54.8, lng: -68.3 };
  const body = { ...pin, lastSeenAt: new Date().toISOString(), description: 'Shy', contactNote: 'Ring twice' };
  const report = await owner.call(api.markLost, { ...about(pet), body });
  for (const reporter of reporters) {
    await reporter.call(api.reportSighting, { ...about(report), body: { ...pin, note: 'By the bins' } });
  }
  return report;
}
