import { api, type ChangeKind } from '@pet-social/domain';
import type { Member } from '../client/client';
import type { TestServer } from './server';

interface OwnedPet {
  owner: Member;
  petId: string;
  params: { id: string };
}

export async function ownerWithPet(server: TestServer): Promise<OwnedPet> {
  const owner = await server.member();
  const { id } = await owner.addPet();
  return { owner, petId: id, params: { id } };
}

/** What the media store holds once every sweep has run. */
export async function storedKeys(server: TestServer): Promise<string[]> {
  await server.jobsDone();
  const keys: string[] = [];
  for await (const key of server.services.media.list()) keys.push(key);
  return keys.sort();
}

/** The kinds of change that a new follower's Home shows of a pet, apart from its joining. */
export async function changesShown(server: TestServer, petId: string): Promise<ChangeKind[]> {
  const follower = await server.member();
  await follower.call(api.followPet, { params: { id: petId } });
  const { items } = await follower.call(api.listFeed);
  return items.flatMap(({ changes }) => changes.map(({ kind }) => kind)).filter((kind) => kind !== 'joined');
}
