import {
  ABUSE_REASON_TITLES,
  NEW_ACCOUNT_DAYS,
  VOUCHES_NEEDED,
  type AbuseReason,
  type AbuseSubject,
} from '@pet-social/domain';
import { subDays } from 'date-fns/subDays';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import type { Services } from '../lib/services';

/** Enough to earn a badge in a day. */
const BURST_SIZE = VOUCHES_NEEDED.vouched;
const MAX_NAMED_VOUCHERS = 30;

interface Accused {
  handle: string;
  suspended: boolean;
}

interface OpenReport extends Accused {
  subject: AbuseSubject;
  subjectId: string;
  /** The pet that a reported photo belongs to. */
  petId: string | null;
  reason: AbuseReason;
  note: string;
  reporter: string;
  createdAt: string;
}

interface Burst extends Accused {
  size: number;
  endedAt: string;
  vouchers: string[];
}

const ACCUSED_COLUMNS = sql`o.handle, o.suspended_at is not null as suspended`;

function readAbuseReports(db: Db, since: Date): Promise<OpenReport[]> {
  return db.all(sql`
    select ${ACCUSED_COLUMNS}, r.subject, r.subject_id as "subjectId", m.pet_id as "petId", r.reason, r.note,
           reporter.handle as reporter, iso(r.created_at) as "createdAt"
    from abuse_reports r
    join owners o on o.id = r.owner_id and o.deletion_requested_at is null
    join owners reporter on reporter.id = r.reporter_id
    left join media m on m.id = r.subject_id
    where r.created_at >= ${since} order by r.created_at desc`);
}

/** Each owner's busiest 24 hours of vouches from new accounts. Vouchers who are already hidden are left out. */
function readBursts(db: Db, since: Date): Promise<Burst[]> {
  return db.all(sql`
    with fresh as (
      select v.owner_id, v.created_at, voucher.handle
      from vouches v join owners voucher on voucher.id = v.voucher_id and not voucher.hidden
      where v.by_new_account and v.created_at >= ${since}),
    busiest as (
      select distinct on (owner_id) owner_id, created_at as ended_at,
             count(*) over (partition by owner_id order by created_at range interval '24 hours' preceding) as size
      from fresh order by owner_id, size desc, created_at desc)
    select ${ACCUSED_COLUMNS}, b.size, iso(b.ended_at) as "endedAt",
           array(select handle from fresh f
                 where f.owner_id = b.owner_id and f.created_at between b.ended_at - interval '24 hours' and b.ended_at
                 order by f.created_at, handle limit ${MAX_NAMED_VOUCHERS}) as vouchers
    from busiest b join owners o on o.id = b.owner_id and o.deletion_requested_at is null
    where b.size >= ${BURST_SIZE} order by b.size desc, o.handle`);
}

const nameOf = ({ handle, suspended }: Accused): string => `@${handle}${suspended ? ' (suspended)' : ''}`;

/** Quoted and escaped, so that a note can neither drive the terminal nor pass for a line of the listing. */
const quote = (note: string): string =>
  JSON.stringify(note).replace(/[\p{Cc}\p{Bidi_C}]/gu, (mark) => `\\u{${mark.charCodeAt(0).toString(16)}}`);

function screenOf({ subject, subjectId, petId, handle }: OpenReport): string {
  if (subject === 'pet') return `/app/pet/${subjectId}`;
  return petId ? `/app/pet/${petId}/media/${subjectId}` : `/app/owner/${handle}`;
}

function describeReport(report: OpenReport): string[] {
  const { createdAt, subject, reason, reporter, note } = report;
  return [
    `  ${createdAt}  ${nameOf(report)}: ${ABUSE_REASON_TITLES[reason]}, reported by @${reporter}`,
    `    ${subject} ${screenOf(report)}`,
    ...(note ? [`    ${quote(note)}`] : []),
  ];
}

function describeBurst(burst: Burst): string[] {
  const { endedAt, size, vouchers } = burst;
  const more = size > vouchers.length ? ` and ${size - vouchers.length} more` : '';
  return [
    `  ${endedAt}  ${nameOf(burst)}: ${size} vouches in 24 hours`,
    `    from ${vouchers.map((handle) => `@${handle}`).join(' ')}${more}`,
  ];
}

/** What the operator should look into, as text for a terminal. */
export async function describeReports({ db, clock }: Services, days: number): Promise<string> {
  const since = subDays(clock(), days);
  const [reports, bursts] = await Promise.all([readAbuseReports(db, since), readBursts(db, since)]);
  return [
    `Abuse reports in the last ${days} days: ${reports.length}`,
    ...reports.flatMap(describeReport),
    '',
    `Bursts of vouches from accounts under ${NEW_ACCOUNT_DAYS} days old: ${bursts.length}`,
    ...bursts.flatMap(describeBurst),
  ].join('\n');
}
