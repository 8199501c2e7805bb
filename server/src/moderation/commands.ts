import sql from 'sql-template-tag';
import * as z from 'zod';
import { lockMembers } from '../lib/database/locks';
import type { AdminCommand } from '../lib/admin-command';
import { HttpError } from '../lib/http/errors';
import { parseInput } from '../lib/http/problems';
import { inTransaction, type Services } from '../lib/services';
import { isOwner } from '../owners/find';
import { hideMember, liftSuspension } from '../trust/hiding';
import { logAction } from './log';
import { describeReports } from './operator-reports';

const DEFAULT_DAYS = 30;
const MEMBER = { usage: '<member>', summary: 'a handle or an owner id' };
const dayCount = z.coerce.number('Days must be a whole number from 1 to 3650.').int().min(1).max(3650);
const roleChange = z.enum(['add', 'remove'], 'Use "moderator add <member>" or "moderator remove <member>".');

interface Member {
  id: string;
  handle: string;
  suspended: boolean;
  isModerator: boolean;
}

/** Runs a command on one member, in a transaction with its entry in the log. */
function onMember(
  outer: Services,
  idOrHandle: string,
  act: (services: Services, member: Member) => Promise<string>,
): Promise<string> {
  return inTransaction(outer, async (services) => {
    const isMember = isOwner(idOrHandle, services.clock());
    await lockMembers(services.db, sql`select o.id from owners o where ${isMember}`);
    const member = await services.db.first<Member>(sql`
      select o.id, o.handle, o.suspended_at is not null as suspended, o.is_moderator as "isModerator" from owners o
      where ${isMember} and o.deletion_requested_at is null`);
    if (!member) throw new HttpError(404, 'not_found', `No member has the handle or id ${idOrHandle}.`);
    return act(services, member);
  });
}

async function suspend(services: Services, { id, handle, suspended }: Member): Promise<string> {
  if (suspended) return `@${handle} is already suspended.`;
  await hideMember(services, id, 'suspension');
  await logAction(services, { action: 'suspend', ownerId: id });
  return `Suspended @${handle}. They are signed out and hidden, and their vouches and follows no longer count.`;
}

async function unsuspend(services: Services, { id, handle, suspended }: Member): Promise<string> {
  if (!suspended) return `@${handle} is not suspended.`;
  await liftSuspension(services, id);
  await logAction(services, { action: 'unsuspend', ownerId: id });
  return `Restored @${handle}. They can sign in again, and their vouches and follows count again.`;
}

export function changeModerator(outer: Services, change: string, idOrHandle: string): Promise<string> {
  const adding = parseInput(roleChange, change) === 'add';
  return onMember(outer, idOrHandle, async (services, { id, handle, isModerator }) => {
    if (isModerator === adding) return `@${handle} is ${adding ? 'already' : 'not'} a moderator.`;
    await services.db.run(sql`update owners set is_moderator = ${adding} where id = ${id}`);
    await logAction(services, { action: adding ? 'add_moderator' : 'remove_moderator', ownerId: id });
    return adding
      ? `@${handle} is now a moderator. They find the open reports in Settings, under Moderation.`
      : `@${handle} is no longer a moderator.`;
  });
}

export const moderationCommands: AdminCommand[] = [
  {
    name: 'reports',
    summary: 'list abuse reports, bursts of vouches from new accounts, and what moderators did',
    arguments: [{ usage: '[days]', summary: `how far back to look (default: ${DEFAULT_DAYS})` }],
    run: (services, days = String(DEFAULT_DAYS)) => describeReports(services, parseInput(dayCount, days)),
  },
  {
    name: 'suspend',
    summary: 'sign a member out and hide them, with their pets, vouches and follows',
    arguments: [MEMBER],
    run: (services, member) => onMember(services, member, suspend),
  },
  {
    name: 'unsuspend',
    summary: 'restore a suspended member',
    arguments: [MEMBER],
    run: (services, member) => onMember(services, member, unsuspend),
  },
  {
    name: 'moderator',
    summary: 'let a member handle abuse reports in the app, or stop them',
    arguments: [{ usage: '<change>', summary: 'add or remove' }, MEMBER],
    run: changeModerator,
  },
];
