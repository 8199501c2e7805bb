import { api, FAMILY_LIMITS } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import type { Member } from '../client/client';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

type Pet = { id: string };
const linking = (pet: Pet, relation: string, relative: Pet) => ({
  params: { id: pet.id },
  body: { petId: relative.id, relation },
});
const at = ({ id }: Pet) => ({ params: { id } });

async function namesInTree(member: Member, pet: Pet) {
  const { pets } = await member.call(api.getFamily, at(pet));
  return pets.map(({ name, generation }) => `${name} ${generation}`);
}

async function twoOwners() {
  const [ann, bob] = await Promise.all([server.member(), server.member()]);
  const [ash, birch] = await Promise.all([ann.addPet({ name: 'Ash' }), bob.addPet({ name: 'Birch' })]);
  return { ann, bob, ash, birch };
}

describe('links between your own pets', () => {
  it('stores offspring as parent_of, reversed, and accepts at once', async () => {
    const { ann, ash } = await twoOwners();
    const [mother, pup] = await Promise.all([ann.addPet(), ann.addPet()]);
    const accepted = { relation: 'parent_of', state: 'accepted' };
    const up = await ann.call(api.addLink, linking(ash, 'parent', mother));
    const down = await ann.call(api.addLink, linking(ash, 'offspring', pup));
    expect(up).toMatchObject({ ...accepted, fromPetId: mother.id, toPetId: ash.id });
    expect(down).toMatchObject({ ...accepted, fromPetId: ash.id, toPetId: pup.id });
  });

  it('refuses a third parent from either end, a self-link, a loop and a duplicate, saying why', async () => {
    const { ann, ash } = await twoOwners();
    const [mother, father, other] = await Promise.all([ann.addPet({ name: 'Fern' }), ann.addPet(), ann.addPet()]);
    await ann.call(api.addLink, linking(ash, 'parent', mother));
    await ann.call(api.addLink, linking(ash, 'parent', father));
    await ann.call(api.addLink, linking(ash, 'sibling', other));
    const why = async (input: ReturnType<typeof linking>) => {
      const { status, detail } = await ann.callForError(api.addLink, input);
      return `${status} ${detail}`;
    };
    expect(await why(linking(ash, 'parent', other))).toMatch(/^409 Ash already has two parents/);
    expect(await why(linking(other, 'offspring', ash))).toMatch(/^409 Ash already has two parents/);
    expect(await why(linking(ash, 'sibling', ash))).toBe('409 A pet cannot be linked to itself.');
    expect(await why(linking(ash, 'offspring', mother))).toBe('409 That would make Fern their own ancestor.');
    expect(await why(linking(mother, 'offspring', ash))).toMatch(/^409 .* already linked/);
    expect(await why(linking(other, 'sibling', ash))).toMatch(/^409 .* already linked/);
  });

  it('returns the same link for a repeated id', async () => {
    const { ann, bob, ash, birch } = await twoOwners();
    const id = randomUUID();
    const input = { ...at(ash), body: { id, petId: birch.id, relation: 'sibling' } };
    expect(await ann.call(api.addLink, input)).toEqual(await ann.call(api.addLink, input));
    const taken = await bob.callForError(api.addLink, {
      ...at(birch),
      body: { id, petId: ash.id, relation: 'parent' },
    });
    expect(taken.code).toBe('id_taken');
  });
});

describe('requests', () => {
  it('are known to their two owners only, and show in both trees once accepted', async () => {
    const { ann, bob, ash, birch } = await twoOwners();
    const stranger = await server.member();
    const link = await ann.call(api.addLink, linking(ash, 'sibling', birch));
    expect(link.state).toBe('pending');
    expect(await namesInTree(ann, ash)).toEqual(['Ash 0']);
    const request = { id: link.id, fromPet: { name: 'Ash' }, toPet: { name: 'Birch' }, requester: { badges: [] } };
    for (const owner of [ann, bob]) expect((await owner.call(api.listLinkRequests)).items).toMatchObject([request]);
    expect((await stranger.call(api.listLinkRequests)).items).toEqual([]);
    expect((await bob.call(api.listNotifications)).items).toMatchObject([{ kind: 'link_request', refId: link.id }]);
    expect((await stranger.callForError(api.acceptLink, at(link))).status).toBe(404);
    expect((await ann.callForError(api.acceptLink, at(link))).status).toBe(403);
    expect((await bob.callForError(api.addLink, linking(birch, 'sibling', ash))).detail).toMatch(/accept it in Alerts/);

    await bob.call(api.acceptLink, at(link));
    expect(await namesInTree(stranger, ash)).toEqual(['Ash 0', 'Birch 0']);
    expect(await namesInTree(stranger, birch)).toEqual(['Birch 0', 'Ash 0']);
    expect((await bob.call(api.listLinkRequests)).items).toEqual([]);
  });

  it('can only be made for your own pet', async () => {
    const { ann, ash, birch } = await twoOwners();
    expect((await ann.callForError(api.addLink, linking(birch, 'parent', ash))).status).toBe(403);
    expect((await ann.callForError(api.addLink, linking(ash, 'parent', { id: randomUUID() }))).status).toBe(404);
  });

  it('reserve nothing, and are checked again on acceptance', async () => {
    const { ann, bob, ash, birch } = await twoOwners();
    const waiting = await ann.call(api.addLink, linking(ash, 'parent', birch));
    const reverse = await ann.call(api.addLink, linking(ash, 'offspring', birch));
    for (const parent of [await ann.addPet(), await ann.addPet()]) {
      await ann.call(api.addLink, linking(ash, 'parent', parent));
    }
    expect((await bob.callForError(api.acceptLink, at(waiting))).code).toBe('too_many_parents');
    await bob.call(api.acceptLink, at(reverse));
    expect((await bob.callForError(api.acceptLink, at(waiting))).code).toBe('ancestor_loop');
  });

  it('stay declined, and can be made afresh', async () => {
    const { ann, bob, ash, birch } = await twoOwners();
    const link = await ann.call(api.addLink, linking(ash, 'sibling', birch));
    expect((await bob.call(api.declineLink, at(link))).state).toBe('declined');
    expect((await bob.callForError(api.acceptLink, at(link))).code).toBe('already_answered');
    expect((await ann.call(api.addLink, linking(ash, 'sibling', birch))).state).toBe('pending');
  });

  it('go away with their pet, and take the notification along', async () => {
    const { ann, bob, ash, birch } = await twoOwners();
    await ann.call(api.addLink, linking(ash, 'sibling', birch));
    await ann.call(api.deletePet, at(ash));
    expect((await bob.call(api.listLinkRequests)).items).toEqual([]);
    expect((await bob.call(api.listNotifications)).items).toEqual([]);
  });

  it('become links that either owner, and nobody else, can remove', async () => {
    const { ann, bob, ash, birch } = await twoOwners();
    for (const remover of [ann, bob]) {
      const link = await bob.call(api.acceptLink, at(await ann.call(api.addLink, linking(ash, 'parent', birch))));
      expect((await (await server.member()).callForError(api.removeLink, at(link))).status).toBe(403);
      await remover.call(api.removeLink, at(link));
      expect(await namesInTree(ann, ash)).toEqual(['Ash 0']);
    }
  });
});

describe('the tree', () => {
  it('reaches three generations up and down', async () => {
    const ann = await server.member();
    const line = await Promise.all([...'abcdefghi'].map((name) => ann.addPet({ name })));
    for (const [index, child] of line.slice(1).entries()) {
      await ann.call(api.addLink, linking(child, 'parent', line[index]!));
    }
    expect(await namesInTree(ann, line[4]!)).toEqual(['e 0', 'd -1', 'f 1', 'c -2', 'g 2', 'b -3', 'h 3']);
  });

  it('derives siblings from a shared parent, but no parents from a sibling link', async () => {
    const { ann, ash } = await twoOwners();
    const add = (name: string) => ann.addPet({ name });
    const [mother, half, named] = await Promise.all([add('Mother'), add('Half'), add('Named')]);
    await ann.call(api.addLink, linking(mother, 'offspring', ash));
    await ann.call(api.addLink, linking(mother, 'offspring', half));
    await ann.call(api.addLink, linking(ash, 'sibling', named));
    const { links } = await ann.call(api.getFamily, at(ash));
    expect(links.filter(({ relation }) => relation === 'sibling_of')).toMatchObject([
      { toPetId: named.id, derived: false },
      { toPetId: half.id, derived: true, id: null },
    ]);
    expect(await namesInTree(ann, named)).toEqual(['Named 0', 'Ash 0']);
  });

  it('keeps the nearest relatives of a very large family, and says so', async () => {
    const { ann, ash } = await twoOwners();
    await server.services.db.run(sql`
      with young as (
        insert into pets (id, owner_id, name, species_name, created_at, updated_at)
        select gen_random_uuid(), ${ann.id}, 'Fry', 'Guppy', now(), now()
        from generate_series(1, ${FAMILY_LIMITS.petsInTree}) returning id)
      insert into family_links
      select gen_random_uuid(), ${ash.id}, id, 'parent_of', 'accepted', ${ann.id}, now() from young`);
    const { pets, links, truncated } = await ann.call(api.getFamily, at(ash));
    expect([pets.length, links.length + 1, truncated]).toEqual([FAMILY_LIMITS.petsInTree, pets.length, true]);
  });

  it.each([
    ['blocked', (ann: Member, bob: Member) => sql`insert into blocks values (${bob.id}, ${ann.id}, now())`, 409],
    ['suspended', (_: Member, bob: Member) => sql`update owners set suspended_at = now() where id = ${bob.id}`, 409],
    [
      'deleted',
      (_: Member, bob: Member) => sql`update owners set deletion_requested_at = now() where id = ${bob.id}`,
      201,
    ],
  ])('hides the pets of a %s owner, and the line beyond them', async (_, hide, newParentStatus) => {
    const { ann, bob, ash, birch } = await twoOwners();
    const add = (name: string) => ann.addPet({ name });
    const [mother, grandmother, other] = await Promise.all([add('Mother'), add('Grandmother'), add('Other')]);
    await ann.call(api.addLink, linking(ash, 'parent', mother));
    await bob.call(api.acceptLink, at(await ann.call(api.addLink, linking(ash, 'parent', birch))));
    await bob.call(api.acceptLink, at(await ann.call(api.addLink, linking(grandmother, 'offspring', birch))));
    await bob.call(api.addLink, linking(birch, 'sibling', other));
    await server.services.db.run(hide(ann, bob));

    expect(await namesInTree(ann, ash)).toEqual(['Ash 0', 'Mother -1']);
    expect((await ann.call(api.listLinkRequests)).items).toEqual([]);
    expect((await ann.callForError(api.getFamily, at(birch))).status).toBe(404);
    expect((await ann.send(api.addLink, linking(ash, 'parent', other))).status).toBe(newParentStatus);
  });
});
