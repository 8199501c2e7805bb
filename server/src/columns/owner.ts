import {
  badgeName,
  newAccountsBegin,
  VOUCH_BADGES,
  VOUCHES_NEEDED,
  type BadgeName,
  type VouchBadge,
} from '@pet-social/domain';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Audience } from '../lib/viewer';
import { signedAddress } from './picture';

const namesWhere = <Name extends string>(names: readonly Name[], condition: (name: Name) => string): string =>
  `to_json(array_remove(array[${names.map((name) => `case when ${condition(name)} then '${name}' end`).join()}], null))`;

/** The domain's `badgesAt`, over the counts that an `owners` row stores, so that a mention reads no other table. */
function badgeColumns(owner: string): Sql {
  const isHeld = (badge: BadgeName): string =>
    badge === 'helper' ? `${owner}.helped_pet_count > 0` : `${owner}.vouch_count >= ${VOUCHES_NEEDED[badge]}`;
  const hasCaution = (badge: VouchBadge): string =>
    `${isHeld(badge)} and ${owner}.established_vouch_count < ${VOUCHES_NEEDED[badge]}`;
  return raw(`
    ${namesWhere(badgeName.options, isHeld)} as badges, ${namesWhere(VOUCH_BADGES, hasCaution)} as "cautionedBadges",
    (${VOUCH_BADGES.map(hasCaution).join(' or ')}) as "badgeCaution"`);
}

/** An `OwnerName`, from the `owners` row with this alias. */
export function ownerNameColumns(alias: string): Sql {
  return raw(`${alias}.id, ${alias}.handle, ${alias}.display_name as "displayName"`);
}

/** An `OwnerSummary`, from the `owners` row with this alias. */
export function ownerSummaryColumns(viewer: Audience, alias: string): Sql {
  const owner = raw(alias);
  return sql`
    ${ownerNameColumns(alias)}, ${badgeColumns(alias)}, ${owner}.created_at > ${newAccountsBegin(viewer.now)} as "isNew",
    ${signedAddress(viewer, sql`${owner}.avatar_media_id`, 'thumbnail')} as "avatarUrl"`;
}
