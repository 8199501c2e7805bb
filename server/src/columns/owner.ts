import sql, { raw, type Sql } from 'sql-template-tag';
import { signedAddress } from './picture';
import type { Audience } from '../visibility/visibility';

/** An `OwnerSummary`, from the `owners` row with this alias. */
export function ownerSummaryColumns(viewer: Audience, alias: string): Sql {
  const owner = raw(alias);
  return sql`
    ${owner}.id, ${owner}.handle, ${owner}.display_name as "displayName", ${owner}.badges,
    ${signedAddress(viewer, sql`${owner}.avatar_media_id`, 'thumbnail')} as "avatarUrl"`;
}
