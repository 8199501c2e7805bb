import type { LostReport } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { reviseParts } from '../change-log/revise';
import { sendToOwners } from '../lib/events';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { markOutdated } from '../notifications/mark-read';

/** Closes the report, sets its pet back to normal, and sends that to the sockets of everyone who knows of it. */
export async function closeReport(
  services: Services,
  owner: Viewer,
  { id, petId }: Pick<LostReport, 'id' | 'petId'>,
  state: 'found' | 'expired',
): Promise<void> {
  const { db: tx, events } = services;
  await tx.run(sql`
    with closed as (update lost_reports set state = ${state}, closed_at = ${owner.now} where id = ${id})
    update pets set status = 'normal' where id = ${petId}`);
  await reviseParts(tx, petId);
  const { ids } = await tx.one<{ ids: string[] }>(sql`
    select json_agg(id) as ids from (
      select owner_id as id from notifications where report_id = ${id}
      union select reporter_id from sightings where report_id = ${id}
      union select owner_id from follows where pet_id = ${petId}
      union select ${owner.id}::uuid) concerned`);
  await sendToOwners(events, tx, ids, { type: 'lost.closed', data: { id, petId, state } });
  await markOutdated(services, { kind: 'report_expiring', refId: id });
}

/** For a pet that has died or is being deleted. Its report ends as an expired one does. */
export async function endActiveReport(services: Services, owner: Viewer, petId: string): Promise<void> {
  const report = await services.db.first<{ id: string }>(sql`
    select id from lost_reports where pet_id = ${petId} and state = 'active'`);
  if (report) await closeReport(services, owner, { id: report.id, petId }, 'expired');
}
