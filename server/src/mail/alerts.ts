// Lost, found and sightings, each mailed at once.
import { NEVER_PAY, NOTIFICATION_KINDS, type OwnerNotification } from '@pet-social/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { subDays } from 'date-fns/subDays';
import sql from 'sql-template-tag';
import type { Mail } from '../lib/mail';
import type { PushChannel } from '../lib/push';
import type { Services } from '../lib/services';
import { isPending } from '../notifications/pending';
import { readForOwners } from '../notifications/read';
import { createComposer, type Recipient } from './compose';
import type { Detail, Letter } from './letter';
import { JOIN_CONFIRMED_ADDRESS } from './preferences';
import { mailJob } from './queue';

/** Past this, an alert that could not be sent is given up. It is still in Alerts, and in the next digest. */
const MAX_AGE_DAYS = 3;

interface Alert extends Recipient {
  id: string;
  description: string;
  contactNote: string;
  lastSeenAt: Date;
  sightingNote: string | null;
}

function describe(
  alert: Alert,
  { kind, actor }: OwnerNotification,
  now: Date,
): Pick<Letter, 'details' | 'action' | 'caution'> {
  if (kind === 'pet_found') return { details: [], action: 'Open the report' };
  if (kind === 'sighting') {
    const details: Detail[] = [['They wrote', alert.sightingNote ?? '']];
    if (actor?.isNew) details.unshift(['From', 'A new member']);
    return { details, action: 'See where, and who sent it', caution: NEVER_PAY };
  }
  const details: Detail[] = [
    ['Last seen', `${formatDistanceStrict(alert.lastSeenAt, now)} before this email`],
    ['What to look for', alert.description],
    ['Contact', alert.contactNote],
  ];
  return { details, action: 'See where, or report a sighting' };
}

export const mailAlerts = mailJob({
  name: 'mail-alerts',
  table: 'mail_alerts',
  batchSize: 50,
  claimSeconds: 120,
  async write(services, ids, now) {
    const alerts = await services.db.all<Alert>(sql`
      select n.id, o.id as "ownerId", a.email, r.description, r.contact_note as "contactNote",
             r.last_seen_at as "lastSeenAt", (select note from sightings where id = n.ref_id) as "sightingNote"
      from notifications n join owners o on o.id = n.owner_id ${JOIN_CONFIRMED_ADDRESS}
        join lost_reports r on r.id = n.report_id
      where n.id = any (${ids}) and o.email_urgent and ${isPending(now, sql`${subDays(now, MAX_AGE_DAYS)}`)}`);
    const news = await readForOwners(
      services.db,
      now,
      alerts.map(({ id }) => id),
    );
    const compose = await createComposer(services, 'alerts');
    const mails = new Map<string, Mail>();
    for (const alert of alerts) {
      const lead = news.find(({ id }) => id === alert.id);
      if (lead)
        mails.set(alert.id, await compose(alert, { subject: lead.text, news: [lead], ...describe(alert, lead, now) }));
    }
    return mails;
  },
  finish: (db, ids) => db.run(sql`delete from mail_alerts where id = any (${ids})`),
});

/** Queues urgent pushes for the members who want them by mail. Other pushes cost it nothing. */
export function mailPushChannel({ clock, jobs }: Services): PushChannel {
  return {
    async send(tx, pushes, kind) {
      if (!NOTIFICATION_KINDS[kind].urgent || pushes.length === 0) return;
      const [ids, ownerIds] = [pushes.map((push) => push.notificationId), pushes.map((push) => push.ownerId)];
      // A sighting is one mail, and must not wait behind a whole town's alerts.
      const due = kind === 'sighting' ? new Date(0) : clock();
      const queued = await tx.run(sql`
        insert into mail_alerts (id, next_try_at)
        select push.id, ${due} from unnest(${ids}::uuid[], ${ownerIds}::uuid[]) push (id, owner_id)
        where (select email_urgent from owners where id = push.owner_id)`);
      if (queued) await jobs.enqueue(tx, mailAlerts, {});
    },
  };
}
