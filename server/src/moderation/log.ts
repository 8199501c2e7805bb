import type { ModerationAction } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Services } from '../lib/services';

export type LoggedAction = ModerationAction | 'unsuspend' | 'add_moderator' | 'remove_moderator';

interface LogEntry {
  action: LoggedAction;
  ownerId: string;
  /** The operator's commands have neither. */
  moderatorId?: string;
  reportId?: string;
}

/** Call it in the action's transaction. Returns the entry's id. */
export async function logAction({ db: tx, clock }: Services, entry: LogEntry): Promise<string> {
  const { id } = await tx.one<{ id: string }>(sql`
    insert into moderation_log (action, owner_id, moderator_id, report_id, created_at)
    values (${entry.action}, ${entry.ownerId}, ${entry.moderatorId ?? null}, ${entry.reportId ?? null}, ${clock()})
    returning id`);
  return id;
}
