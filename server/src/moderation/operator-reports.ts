// What the `reports` command prints.
import { ABUSE_REASON_TITLES, NEW_ACCOUNT_DAYS, type AbuseReport, type ModerationAction } from '@pet-social/domain';
import { subDays } from 'date-fns/subDays';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import type { Services } from '../lib/services';
import { ABUSE_REPORT_COLUMNS } from './abuse-reports';
import { readBursts, type Burst } from './bursts';
import type { LoggedAction } from './log';

interface Report extends AbuseReport {
  handle: string;
  suspended: boolean;
  /** The pet that a reported photo belongs to. */
  petId: string | null;
  content: string;
  reporter: string | null;
  action: ModerationAction | null;
}

interface LogLine {
  createdAt: string;
  action: LoggedAction;
  handle: string;
  moderator: string | null;
  /** Null for the operator's commands. */
  subject: string | null;
}

function readReports(db: Db, since: Date): Promise<Report[]> {
  return db.all(sql`
    select ${ABUSE_REPORT_COLUMNS}, o.handle, o.suspended_at is not null as suspended, m.pet_id as "petId", r.content,
           reporter.handle as reporter, r.action
    from abuse_reports r
    join owners o on o.id = r.owner_id and o.deletion_requested_at is null
    left join owners reporter on reporter.id = r.reporter_id and reporter.deletion_requested_at is null
    left join media m on m.id = r.subject_id
    where r.created_at >= ${since} order by r.created_at desc`);
}

function readLog(db: Db, since: Date): Promise<LogLine[]> {
  return db.all(sql`
    select iso(l.created_at) as "createdAt", l.action, o.handle, moderator.handle as moderator, r.subject
    from moderation_log l join owners o on o.id = l.owner_id
    left join owners moderator on moderator.id = l.moderator_id left join abuse_reports r on r.id = l.report_id
    where l.created_at >= ${since} order by l.created_at desc`);
}

const nameOf = ({ handle, suspended }: Report | Burst): string => `@${handle}${suspended ? ' (suspended)' : ''}`;
const mention = (handle: string | null): string => (handle ? `@${handle}` : 'a former member');

/** Quoted and escaped, so that a member's text can neither drive the terminal nor pass for a line of the listing. */
const quote = (text: string): string =>
  JSON.stringify(text).replace(/[\p{Cc}\p{Bidi_C}]/gu, (mark) => `\\u{${mark.charCodeAt(0).toString(16)}}`);

function screenOf({ subject, subjectId, petId, handle }: Report): string {
  if (subject === 'pet') return `/app/pet/${subjectId}`;
  return petId ? `/app/pet/${petId}/media/${subjectId}` : `/app/owner/${handle}`;
}

function describeReport(report: Report): string[] {
  const { createdAt, subject, reason, reporter, note, content, action } = report;
  return [
    `  ${createdAt}  ${nameOf(report)}: ${ABUSE_REASON_TITLES[reason]}, reported by ${mention(reporter)}`,
    `    ${subject} ${screenOf(report)}`,
    ...(note ? [`    ${quote(note)}`] : []),
    ...(content ? [`    reported words: ${quote(content)}`] : []),
    ...(action ? [`    handled: ${action}`] : []),
  ];
}

function describeBurst(burst: Burst): string[] {
  const { endedAt, size, vouchers } = burst;
  const more = size > vouchers.length ? ` and ${size - vouchers.length} more` : '';
  return [
    `  ${endedAt}  ${nameOf(burst)}: ${size} vouches in 24 hours`,
    `    from ${vouchers.map(mention).join(' ')}${more}`,
  ];
}

function describeAction({ createdAt, action, handle, moderator, subject }: LogLine): string {
  const by = subject ? `(reported ${subject}), by ${mention(moderator)}` : 'by the operator';
  return `  ${createdAt}  ${action} @${handle} ${by}`;
}

export async function describeReports({ db, clock }: Services, days: number): Promise<string> {
  const since = subDays(clock(), days);
  const [reports, bursts, log] = await Promise.all([readReports(db, since), readBursts(db, since), readLog(db, since)]);
  return [
    `Abuse reports in the last ${days} days: ${reports.length}`,
    ...reports.flatMap(describeReport),
    '',
    `Bursts of vouches from accounts under ${NEW_ACCOUNT_DAYS} days old: ${bursts.length}`,
    ...bursts.flatMap(describeBurst),
    '',
    `Actions by moderators and the operator: ${log.length}`,
    ...log.map(describeAction),
  ].join('\n');
}
