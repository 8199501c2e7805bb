import { ownerPatch, type GeoPoint, type OwnerPatch, type OwnerSetup, type PrivateOwner } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { lockViewer } from '../lib/database/locks';
import { conflict, signedOut } from '../lib/http/errors';
import { mergeOrReject } from '../lib/http/merge';
import type { Viewer } from '../lib/viewer';
import { MAIL_PREFERENCE_COLUMNS, saveMailPreferences } from '../mail/preferences';
import { applyPreferences } from '../notifications/mark-read';
import { ownerWords } from '../columns/search-words';
import { inTransaction, type Services } from '../lib/services';
import { claimHandle, explainTakenHandle } from './handles';
import { joinKnownVouchers, standingColumns } from './standing';

export async function readMe(db: Db, viewer: Viewer): Promise<PrivateOwner> {
  const owner = await db.first<PrivateOwner>(sql`
    select ${standingColumns(viewer)}, a.id as "authUserId", a.email,
           a.email_proven_at is not null as "emailConfirmed", ${MAIL_PREFERENCE_COLUMNS},
           a.password_hash is not null as "hasPassword", o.bio, o.home_lat as "homeLat", o.home_lng as "homeLng",
           o.last_lat as "lastLat", o.last_lng as "lastLng",
           o.alert_radius_km as "alertRadiusKm", o.shares_location as "sharesLocation", o.push_token as "pushToken",
           o.notification_switches as "notificationSwitches", o.pet_count as "petCount", o.is_moderator as "isModerator",
           o.established as "isEstablished"
    from owners o join accounts a on a.id = o.account_id ${joinKnownVouchers(viewer)}
    where o.id = ${viewer.id}`);
  // The account can have been deleted since its session was checked.
  if (!owner) throw signedOut();
  return owner;
}

/** Sent again with the same handle, it returns the same owner. */
export function setUpOwner(outer: Services, accountId: string, setup: OwnerSetup): Promise<PrivateOwner> {
  const now = outer.clock();
  const insert = sql`
    insert into owners (account_id, handle, display_name, search_words, bio, home_lat, home_lng, created_at)
    values (${accountId}, ${setup.handle}, ${setup.displayName}, ${ownerWords(setup)}, ${setup.bio ?? ''},
            ${setup.homeLat ?? null}, ${setup.homeLng ?? null}, ${now})
    on conflict (account_id) do nothing`;
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    if (!(await tx.run(sql`select from accounts where id = ${accountId} for key share`))) throw signedOut();
    const created = await tx.run(insert).catch(explainTakenHandle);
    const { id } = await tx.one<{ id: string }>(sql`select id from owners where account_id = ${accountId}`);
    if (created) await claimHandle(services, { id, now }, setup.handle);
    const owner = await readMe(tx, { id, now });
    if (owner.handle !== setup.handle) throw conflict('already_set_up', `You are already set up as @${owner.handle}.`);
    return owner;
  });
}

export function updateMe(outer: Services, viewer: Viewer, patch: OwnerPatch): Promise<PrivateOwner> {
  return inTransaction(outer, async (services) => {
    const { db: tx } = services;
    await lockViewer(tx, viewer);
    const before = await readMe(tx, viewer);
    const owner = { ...before, ...mergeOrReject(ownerPatch, before, patch) };
    const update = sql`
      update owners set
        handle = ${owner.handle}, display_name = ${owner.displayName}, search_words = ${ownerWords(owner)},
        bio = ${owner.bio},
        home_lat = ${owner.homeLat}, home_lng = ${owner.homeLng}, alert_radius_km = ${owner.alertRadiusKm},
        push_token = ${owner.pushToken}, shares_location = ${owner.sharesLocation},
        last_lat = case when ${owner.sharesLocation} then last_lat end,
        last_lng = case when ${owner.sharesLocation} then last_lng end,
        notification_switches = notification_switches || ${JSON.stringify(owner.notificationSwitches)}::jsonb
      where id = ${viewer.id}`;
    await tx.run(update).catch(explainTakenHandle);
    await claimHandle(services, viewer, owner.handle, before.handle);
    await saveMailPreferences(tx, viewer, owner);
    if (patch.notificationSwitches) await applyPreferences(tx, viewer);
    return readMe(tx, viewer);
  });
}

export async function saveLastLocation(db: Db, viewer: Viewer, { lat, lng }: GeoPoint): Promise<void> {
  const saved = await db.run(sql`
    update owners set last_lat = ${lat}, last_lng = ${lng} where id = ${viewer.id} and shares_location`);
  if (!saved) throw conflict('location_sharing_off', 'Location sharing is switched off in Settings.');
}

export async function eraseLastLocation(db: Db, viewer: Viewer): Promise<void> {
  await db.run(sql`update owners set last_lat = null, last_lng = null where id = ${viewer.id}`);
}
