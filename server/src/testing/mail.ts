import { api, type OwnerPatch } from '@pet-social/domain';
import type { Member } from '../client/client';
import type { MailServer } from './mail-server';

/** Confirms the member's address through its mailed link, which is then forgotten, and saves their mail settings. */
export async function subscribe(mail: MailServer, member: Member, settings: OwnerPatch): Promise<void> {
  await member.call(api.sendConfirmationLink);
  const [, token] = mail.linkFor(member.email).split('#token=');
  await member.call(api.redeemConfirmationLink, { body: { token } });
  await member.call(api.updateMe, { body: settings });
  mail.received = mail.received.filter(({ to }) => !to.includes(member.email));
}
