import sql from 'sql-template-tag';
import * as z from 'zod';
import type { AdminCommand } from '../lib/admin-command';
import type { Db } from '../lib/database/db';
import { parseInput } from '../lib/http/problems';
import { HttpError } from '../lib/http/errors';
import type { Services } from '../lib/services';
import { isOwner } from '../owners/profile';
import { hideMember, liftSuspension } from './hiding';
import { describeReports } from './operator-reports';

const DEFAULT_DAYS = 30;
const MEMBER = { usage: '<member>', summary: 'a handle or an owner id' };
const dayCount = z.coerce.number('Days must be a whole number from 1 to 3650.').int().min(1).max(3650);

interface Member {
  id: string;
  handle: string;
  suspended: boolean;
}

async function findMember(db: Db, idOrHandle: string): Promise<Member> {
  const member = await db.first<Member>(sql`
    select o.id, o.handle, o.suspended_at is not null as suspended from owners o
    where ${isOwner(idOrHandle)} and o.deletion_requested_at is null`);
  if (!member) throw new HttpError(404, 'not_found', `No member has the handle or id ${idOrHandle}.`);
  return member;
}

async function suspend(services: Services, idOrHandle: string): Promise<string> {
  const { id, handle, suspended } = await findMember(services.db, idOrHandle);
  if (suspended) return `@${handle} is already suspended.`;
  await hideMember(services, id, 'suspension');
  return `Suspended @${handle}. They are signed out and hidden, and their vouches and follows no longer count.`;
}

async function unsuspend(services: Services, idOrHandle: string): Promise<string> {
  const { id, handle, suspended } = await findMember(services.db, idOrHandle);
  if (!suspended) return `@${handle} is not suspended.`;
  await liftSuspension(services, id);
  return `Restored @${handle}. They can sign in again, and their vouches and follows count again.`;
}

export const trustCommands: AdminCommand[] = [
  {
    name: 'reports',
    summary: 'list abuse reports, and bursts of vouches from new accounts',
    arguments: [{ usage: '[days]', summary: `how far back to look (default: ${DEFAULT_DAYS})` }],
    run: (services, days = String(DEFAULT_DAYS)) => describeReports(services, parseInput(dayCount, days)),
  },
  {
    name: 'suspend',
    summary: 'sign a member out and hide them, with their pets, vouches and follows',
    arguments: [MEMBER],
    run: suspend,
  },
  {
    name: 'unsuspend',
    summary: 'restore a suspended member',
    arguments: [MEMBER],
    run: unsuspend,
  },
];
