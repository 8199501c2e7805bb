import { linkEnds, type FamilyLink, type LinkRequest, type NewLink, type Page } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql, { type Sql } from 'sql-template-tag';
import { nested, type Db } from '../lib/database/db';
import { lockViewer, ownersOfPets } from '../lib/database/locks';
import { newestFirst, readPage } from '../lib/database/paging';
import { conflict, found, idTaken, notYours, HttpError } from '../lib/http/errors';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner } from '../visibility/visibility';
import { markOutdated } from '../notifications/mark-read';
import { notify, toOwners } from '../notifications/notify';
import { ownerSummaryColumns } from '../columns/owner';
import { petSummaryColumns } from '../columns/pet';
import { requireVisiblePet } from '../pets/read';
import { LINK_COLUMNS } from './columns';
import { FAMILY_REQUESTS, REQUEST_AFTER_DECLINE, requestKey } from './limits';
import { lockFamilies, requireNoDuplicate, requirePossibleLink } from './rules';

/** The pets `p` at the ends of the link `l` that the viewer may see. */
function visibleEnds(viewer: Viewer): Sql {
  return sql`from pets p ${joinVisibleOwner(viewer)} where p.id in (l.from_pet_id, l.to_pet_id)`;
}

function seesBothEnds(viewer: Viewer): Sql {
  return sql`(select count(*) = 2 ${visibleEnds(viewer)})`;
}

export function addLink(outer: Services, viewer: Viewer, petId: string, input: NewLink): Promise<FamilyLink> {
  const { id = randomUUID(), petId: relativeId } = input;
  const ends = linkEnds(petId, input);
  return inTransaction(outer, async (services) => {
    const { db: tx, rateLimiter } = services;
    await lockViewer(tx, viewer, ownersOfPets(relativeId));
    if ((await requireVisiblePet(tx, viewer, petId)).ownerId !== viewer.id) throw notYours('pet');
    if (relativeId === petId) throw conflict('self_link', 'A pet cannot be linked to itself.');
    const { ownerId } = await requireVisiblePet(tx, viewer, relativeId);

    await lockFamilies(tx);
    const earlier = await tx.first<FamilyLink>(sql`select ${LINK_COLUMNS} from family_links l where l.id = ${id}`);
    if (earlier?.requestedBy === viewer.id) return earlier;
    if (earlier) throw idTaken();
    await requireNoDuplicate(tx, viewer.id, ends);
    await requirePossibleLink(tx, ends);

    const link = await tx.one<FamilyLink>(sql`
      insert into family_links as l (id, from_pet_id, to_pet_id, relation, state, requested_by, created_at)
      values (${id}, ${ends.fromPetId}, ${ends.toPetId}, ${ends.relation},
              ${ownerId === viewer.id ? 'accepted' : 'pending'}, ${viewer.id}, ${viewer.now})
      returning ${LINK_COLUMNS}`);
    if (link.state === 'pending') {
      await rateLimiter.check(REQUEST_AFTER_DECLINE, requestKey(viewer.id, link));
      await rateLimiter.spend(FAMILY_REQUESTS, viewer.id);
      await notify(
        services,
        { kind: 'link_request', refId: id, linkId: id, petId: relativeId, actorId: viewer.id, at: viewer.now },
        toOwners([ownerId]),
      );
    }
    return link;
  });
}

/** Locks a link of one of the viewer's pets. Until it is accepted, nobody else learns that it exists. Once it is, a block does not keep either owner from removing it. */
async function lockOwnLink(tx: Db, viewer: Viewer, linkId: string): Promise<FamilyLink> {
  const ends = sql`select unnest(array[from_pet_id, to_pet_id]) from family_links where id = ${linkId}`;
  await lockViewer(tx, viewer, ownersOfPets(ends));
  const ownsAnEnd = sql`exists (select ${visibleEnds(viewer)} and p.owner_id = ${viewer.id})`;
  const row = await tx.first<FamilyLink & { isOwn: boolean }>(sql`
    select ${LINK_COLUMNS}, ${ownsAnEnd} as "isOwn" from family_links l
    where l.id = ${linkId}
      and case l.state when 'accepted' then ${seesBothEnds(viewer)} or ${ownsAnEnd} else ${seesBothEnds(viewer)} and ${ownsAnEnd} end`);
  const { isOwn, ...link } = found(row, 'link');
  if (!isOwn) throw new HttpError(403, 'not_yours', 'Only the owners of these two pets can change their link.');
  return link;
}

async function notifyRequester(services: Services, viewer: Viewer, link: FamilyLink): Promise<void> {
  const { id, requestedBy } = link;
  const pet = await services.db.one<{ id: string }>(sql`
    select id from pets where id in (${link.fromPetId}, ${link.toPetId}) and owner_id = ${requestedBy}`);
  const subject = { refId: id, linkId: id, petId: pet.id, actorId: viewer.id };
  const details = { accepted: link.state === 'accepted' };
  await markOutdated(services, { kind: 'link_request', refId: id });
  await notify(services, { kind: 'link_answered', ...subject, details, at: viewer.now }, toOwners([requestedBy]));
}

export function answerRequest(
  outer: Services,
  viewer: Viewer,
  linkId: string,
  state: 'accepted' | 'declined',
): Promise<FamilyLink> {
  return inTransaction(outer, async (services) => {
    const { db: tx, rateLimiter } = services;
    const link = await lockOwnLink(tx, viewer, linkId);
    await lockFamilies(tx);
    if (link.requestedBy === viewer.id) throw new HttpError(403, 'not_yours', 'Only the other owner can answer this.');
    if (link.state === state) return link;
    if (link.state !== 'pending') throw conflict('already_answered', `This request was already ${link.state}.`);
    if (state === 'accepted') await requirePossibleLink(tx, link);
    else await rateLimiter.exhaust(REQUEST_AFTER_DECLINE, requestKey(link.requestedBy, link));
    await tx.run(sql`update family_links set state = ${state} where id = ${linkId}`);
    await notifyRequester(services, viewer, { ...link, state });
    return { ...link, state };
  });
}

export function removeLink(db: Db, viewer: Viewer, linkId: string, only?: 'pending'): Promise<void> {
  return db.transaction(async (tx) => {
    const { state } = await lockOwnLink(tx, viewer, linkId);
    if (only && state === 'accepted') throw conflict('already_answered', 'This request was already accepted.');
    await tx.run(sql`delete from family_links where id = ${linkId}`);
  });
}

export function listLinkRequests(db: Db, viewer: Viewer, cursor?: string): Promise<Page<LinkRequest>> {
  const ownPets = sql`array(select id from pets where owner_id = ${viewer.id})`;
  const petAt = (end: Sql): Sql =>
    nested(petSummaryColumns(viewer), sql`from pets p join owners o on o.id = p.owner_id where p.id = ${end}`);
  return readPage(
    db,
    newestFirst('l.created_at', 'l.id'),
    cursor,
    (page) => sql`
      select ${LINK_COLUMNS}, ${petAt(sql`l.from_pet_id`)} as "fromPet", ${petAt(sql`l.to_pet_id`)} as "toPet",
             ${nested(ownerSummaryColumns(viewer, 'a'), sql`from owners a where a.id = l.requested_by`)} as requester,
             ${page.position}
      from family_links l
      where (l.from_pet_id = any (${ownPets}) or l.to_pet_id = any (${ownPets})) and l.state = 'pending'
        and ${seesBothEnds(viewer)} and ${page.afterCursor} ${page.orderAndLimit}`,
  );
}
