// Lets an owner know of new followers and hearts, each combined to one notification per pet and window.
import { secondsInDay } from 'date-fns/constants';
import sql from 'sql-template-tag';
import { WINDOW } from '../change-log/change-log';
import type { RateLimit } from '../lib/rate-limits';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { notify, toOwners } from '../notifications/notify';

interface Reaction {
  kind: 'new_follower' | 'heart';
  /** The pet, or the card. */
  subjectId: string;
  petId: string;
  petOwnerId: string;
}

export const REACTION_LIMITS: Record<Reaction['kind'], RateLimit> = {
  new_follower: {
    name: 'follows',
    allowed: 1000,
    perSeconds: secondsInDay,
    message: 'You have followed a lot of pets today.',
  },
  heart: { name: 'hearts', allowed: 1000, perSeconds: secondsInDay, message: 'You have given a lot of hearts today.' },
};

/** The caller has locked the pet's owner, which gives its reactions strictly rising times and one window. */
export async function announceReaction(
  services: Services,
  member: Viewer,
  { kind, subjectId, petId, petOwnerId }: Reaction,
): Promise<void> {
  const first = await services.db.first<{ at: Date; joinsWindow: boolean }>(sql`
    insert into reactions as r (subject_id, owner_id, pet_id, kind, created_at)
    select ${subjectId}, ${member.id}, ${petId}, ${kind}, greatest(${member.now}, max(created_at) + interval '1 ms')
    from reactions where pet_id = ${petId} and kind = ${kind}
    on conflict do nothing
    returning created_at as at, exists (
      select from notifications n
      where n.pet_id = r.pet_id and n.owner_id = ${petOwnerId} and n.kind = r.kind
        and n.created_at > r.created_at - ${WINDOW}) as "joinsWindow"`);
  if (!first) return;
  await services.rateLimiter.spend(REACTION_LIMITS[kind], member.id);
  if (!first.joinsWindow) await notify(services, { kind, refId: petId, petId, at: first.at }, toOwners([petOwnerId]));
}
