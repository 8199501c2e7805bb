import { MENTIONED_FIELDS, PET_FIELD_NAMES } from '@pet-social/domain';
import sql, { type Sql } from 'sql-template-tag';
import { nested } from '../lib/database/db';
import { fieldColumns } from './pet-fields';
import { coverPicture } from './picture';
import type { Audience } from '../lib/viewer';
import { REPORT_COLUMNS } from './report';
import { ownerSummaryColumns } from './owner';

const MENTION_COLUMNS = sql`
  p.id, p.owner_id as "ownerId", ${fieldColumns(PET_FIELD_NAMES.filter((field) => field in MENTIONED_FIELDS))}`;
const DETAIL_COLUMNS = fieldColumns(PET_FIELD_NAMES.filter((field) => !(field in MENTIONED_FIELDS)));

export const OWNER_ONLY_COLUMNS = sql`
  p.photo_count as "photoCount", p.achievement_count as "achievementCount",
  p.health_entry_count as "healthEntryCount", p.celebrated, to_json(p.skipped_parts) as "skippedParts"`;

/** A `PetMention`, from `pets p`. */
export function petMentionColumns(viewer: Audience): Sql {
  return sql`${MENTION_COLUMNS}, p.status, ${coverPicture(viewer)} as cover`;
}

/** A `PetSummary`, from `pets p` and its owner `o`. */
export function petSummaryColumns(viewer: Audience): Sql {
  return sql`
    ${petMentionColumns(viewer)}, o.handle as "ownerHandle", p.completeness,
    p.follower_count as "followerCount", iso(p.updated_at) as "updatedAt"`;
}

/** A `PetProfile`, from `pets p` and its owner `o`. */
export function petProfileColumns(viewer: Audience): Sql {
  const follow = sql`select from follows f where f.pet_id = p.id and f.owner_id = ${viewer.id}`;
  return sql`
    ${petSummaryColumns(viewer)}, ${DETAIL_COLUMNS},
    ${nested(ownerSummaryColumns(viewer, 'o'))} as owner,
    ${nested(REPORT_COLUMNS, sql`from lost_reports r where r.pet_id = p.id and r.state = 'active'`)} as "activeReport",
    exists (${follow}) as following,
    exists (${follow} and f.muted) as muted,
    ${nested(OWNER_ONLY_COLUMNS, sql`where p.owner_id = ${viewer.id}`)} as "ownerOnly"`;
}
