import { api, type NewPet, type PetPatch, type PetProfile } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Member } from '../client/client';
import type { TestServer } from './server';

export interface FollowedPetScene {
  owner: Member;
  follower: Member;
  pet: PetProfile;
  params: { id: string };
  /** Saves as the owner, and waits until followers have been notified. */
  edit(patch: PetPatch): Promise<void>;
}

/** A pet with one follower, who has not been notified of anything yet. */
export async function followedPet(server: TestServer, fields?: Partial<NewPet>): Promise<FollowedPetScene> {
  const [owner, follower] = await Promise.all([server.member(), server.member()]);
  const pet = await owner.addPet(fields);
  const params = { id: pet.id };
  await follower.call(api.followPet, { params });
  async function edit(body: PetPatch): Promise<void> {
    await owner.call(api.updatePet, { params, body });
    await server.jobsDone();
  }
  return { owner, follower, pet, params, edit };
}

export async function notificationTexts(member: Member): Promise<string[]> {
  return (await member.call(api.listNotifications)).items.map(({ text }) => text);
}

export async function feedTexts(member: Member): Promise<string[]> {
  return (await member.call(api.listFeed)).items.map(({ text }) => text);
}

/** Gives a pet more followers than could sign up in a test. */
export async function addCrowd({ services: { db, clock } }: TestServer, petId: string, size: number): Promise<void> {
  await db.run(sql`
    with joined as (
      insert into accounts (email, created_at)
      select gen_random_uuid() || '@example.test', ${clock()} from generate_series(1, ${size}) returning id),
    crowd as (
      insert into owners (account_id, handle, display_name, created_at)
      select id, left(md5(id::text), 20), 'One of a crowd', ${clock()} from joined returning id)
    insert into follows (pet_id, owner_id, created_at)
    select p.id, crowd.id, p.updated_at from crowd, pets p where p.id = ${petId}`);
}
