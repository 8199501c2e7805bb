import sql from 'sql-template-tag';

/** A `LostReport`, from `lost_reports r`. */
export const REPORT_COLUMNS = sql`
  r.id, r.pet_id as "petId", r.lat, r.lng, iso(r.last_seen_at) as "lastSeenAt", r.description,
  r.contact_note as "contactNote", r.state, iso(r.created_at) as "createdAt", iso(r.expires_at) as "expiresAt",
  iso(r.closed_at) as "closedAt"`;
