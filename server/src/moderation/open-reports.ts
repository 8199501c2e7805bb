import type { OpenReport, Page } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { ownerNameColumns, ownerSummaryColumns } from '../columns/owner';
import { signedAddress } from '../columns/picture';
import { nested, type Db } from '../lib/database/db';
import { newestFirst, readPage } from '../lib/database/paging';
import { HttpError } from '../lib/http/errors';
import type { Viewer } from '../lib/viewer';
import { ABUSE_REPORT_COLUMNS } from './abuse-reports';
import { SUBJECT_NAME } from './subjects';

export async function requireModerator(db: Db, viewer: Viewer): Promise<void> {
  if (await db.run(sql`select from owners where id = ${viewer.id} and is_moderator`)) return;
  throw new HttpError(403, 'not_moderator', 'Only moderators can see and handle reports.');
}

/** Blocks hide no report, or a member could shake off a moderator by blocking them. */
export async function listOpenReports(db: Db, viewer: Viewer, cursor?: string): Promise<Page<OpenReport>> {
  await requireModerator(db, viewer);
  const media = nested(
    sql`m.id, m.kind, ${signedAddress(viewer, sql`m.id`, 'file')} as url,
        ${signedAddress(viewer, sql`m.id`, 'thumbnail')} as "thumbnailUrl"`,
    sql`from media m where m.id = r.media_id`,
  );
  const owner = nested(sql`${ownerSummaryColumns(viewer, 'o')}, o.suspended_at is not null as suspended`);
  const reporter = nested(
    ownerNameColumns('a'),
    sql`from owners a where a.id = r.reporter_id and a.deletion_requested_at is null`,
  );
  return readPage(
    db,
    newestFirst('r.created_at', 'r.id'),
    cursor,
    (page) => sql`
      select ${ABUSE_REPORT_COLUMNS}, r.content, ${media} as media, ${SUBJECT_NAME} is not null as removable,
             ${owner} as owner, ${reporter} as reporter, ${page.position}
      from abuse_reports r join owners o on o.id = r.owner_id and o.deletion_requested_at is null
      where r.action is null and r.owner_id <> ${viewer.id} and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}
