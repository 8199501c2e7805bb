// What a member has asked to be mailed. Either can be on before their address is confirmed, and waits until it is.
import type { EmailDigest, OwnerPatch } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import type { Viewer } from '../lib/viewer';

export type MailPreferences = Pick<OwnerPatch, 'emailUrgent' | 'emailDigest'>;

/** From `owners o`. */
export const MAIL_PREFERENCE_COLUMNS = sql`
  o.email_urgent as "emailUrgent", coalesce((select frequency from mail_digests where id = o.id), 'off') as "emailDigest"`;

export const digestPeriod = (frequency: Sql | EmailDigest): Sql =>
  sql`(case ${frequency}::text when 'daily' then interval '24 hours' else interval '168 hours' end)`;

/** A digest keeps the time of day at which it was chosen. That suits the member's time zone, and spreads the load. */
export async function saveMailPreferences(
  tx: Db,
  member: Viewer,
  { emailUrgent, emailDigest }: MailPreferences,
): Promise<void> {
  if (emailUrgent !== undefined)
    await tx.run(
      sql`update owners set email_urgent = ${emailUrgent} where id = ${member.id} and email_urgent <> ${emailUrgent}`,
    );
  if (emailDigest === 'off') await tx.run(sql`delete from mail_digests where id = ${member.id}`);
  else if (emailDigest) {
    const due = sql`${member.now}::timestamptz + ${digestPeriod(emailDigest)}`;
    await tx.run(sql`
      insert into mail_digests (id, frequency, due_at, next_try_at) values (${member.id}, ${emailDigest}, ${due}, ${due})
      on conflict (id) do update set frequency = excluded.frequency, due_at = excluded.due_at, next_try_at = excluded.due_at
      where mail_digests.frequency <> excluded.frequency`);
  }
}

/** Joins the account `a` to `owners o`, and so drops those who may not be mailed. */
export const JOIN_CONFIRMED_ADDRESS = sql`
  join accounts a on a.id = o.account_id and a.email_proven_at is not null and not o.hidden`;
