// The daily or weekly mail of what a member has not read, and has not had in an earlier digest.
import type { EmailDigest } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Mail } from '../lib/mail';
import { pendingIds } from '../notifications/pending';
import { readForOwners } from '../notifications/read';
import { createComposer, type Recipient } from './compose';
import { digestPeriod, JOIN_CONFIRMED_ADDRESS } from './preferences';
import { mailJob } from './queue';

export const MAX_DIGEST_ITEMS = 8;
const SUBJECTS = { daily: 'Today', weekly: 'This week' };

interface Digest extends Recipient {
  frequency: Exclude<EmailDigest, 'off'>;
  unreadIds: string[];
}

export const mailDigests = mailJob({
  name: 'mail-digests',
  table: 'mail_digests',
  batchSize: 250,
  claimSeconds: 600,
  async write(services, ids, now) {
    const digests = await services.db.all<Digest>(sql`
      select o.id as "ownerId", a.email, d.frequency, ${pendingIds(now, sql`d.covered_until`)} as "unreadIds"
      from mail_digests d join owners o on o.id = d.id ${JOIN_CONFIRMED_ADDRESS} where d.id = any (${ids})`);
    const shownIds = ({ unreadIds }: Digest): string[] => unreadIds.slice(0, MAX_DIGEST_ITEMS);
    const shown = await readForOwners(services.db, now, digests.flatMap(shownIds));
    const byId = new Map(shown.map((each) => [each.id, each]));
    const compose = await createComposer(services, 'digest');
    const mails = new Map<string, Mail>();
    for (const digest of digests) {
      const [lead, ...rest] = shownIds(digest).flatMap((id) => byId.get(id) ?? []);
      if (!lead) continue;
      const subject = `${SUBJECTS[digest.frequency]}: ${lead.text}`;
      const notShown = digest.unreadIds.slice(MAX_DIGEST_ITEMS).length;
      mails.set(
        digest.ownerId,
        await compose(digest, { subject, news: [lead, ...rest], notShown, action: 'Have a look' }),
      );
    }
    return mails;
  },
  /** The next is due at the usual time of day, and at least half a period away, however long the server was off. */
  finish(db, ids, now) {
    const period = digestPeriod(sql`frequency`);
    const next = sql`date_bin(${period}, ${now}::timestamptz + ${period} * 1.5, due_at)`;
    return db.run(sql`
      update mail_digests set due_at = ${next}, next_try_at = ${next}, covered_until = ${now}
      where id = any (${ids}) and due_at <= ${now}`);
  },
});
