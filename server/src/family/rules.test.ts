import { api, type FamilyLink } from '@pet-social/domain';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();
const PETS = 6;

const petIndex = fc.nat(PETS - 1);
const request = fc.record({ pet: petIndex, relative: petIndex, relation: fc.constantFrom('parent', 'offspring') });
/** A round's requests are sent all at once, together with the acceptance of what is waiting, if it accepts. */
const round = fc.record({ requests: fc.array(request, { minLength: 3, maxLength: 10 }), accepts: fc.boolean() });

it('never makes a third parent or a loop, in any sequence of simultaneous requests and acceptances', async () => {
  const owners = await Promise.all([server.member(), server.member(), server.member()]);
  const ownerOf = (index: number) => owners[index % owners.length]!;
  const rejections = new Set<string>();

  async function outcome(sending: Promise<Response>) {
    const response = await sending;
    expect([200, 201, 409]).toContain(response.status);
    const result = (await response.json()) as FamilyLink & { code: string };
    if (!response.ok) rejections.add(`${response.url.endsWith('accept') ? 'accept' : 'request'} ${result.code}`);
    return result;
  }

  const property = fc.asyncProperty(fc.array(round, { minLength: 1, maxLength: 3 }), async (rounds) => {
    const pets = await Promise.all(Array.from({ length: PETS }, (_, index) => ownerOf(index).addPet()));
    let waiting: (() => Promise<unknown>)[] = [];
    for (const { requests, accepts } of [...rounds, { requests: [], accepts: true }]) {
      const due = accepts ? waiting : [];
      if (accepts) waiting = [];
      await Promise.all([
        ...due.map((accept) => accept()),
        ...requests.map(async ({ pet, relative, relation }) => {
          const input = { params: { id: pets[pet]!.id }, body: { petId: pets[relative]!.id, relation } };
          const { id, state } = await outcome(ownerOf(pet).send(api.addLink, input));
          if (state === 'pending')
            waiting.push(() => outcome(ownerOf(relative).send(api.acceptLink, { params: { id } })));
        }),
      ]);
    }

    const links = await server.services.db.all<{ parent: string; child: string }>(sql`
      select from_pet_id as parent, to_pet_id as child from family_links
      where state = 'accepted' and to_pet_id = any (${pets.map(({ id }) => id)})`);
    const parentsOf = (id: string) => links.filter(({ child }) => child === id).map(({ parent }) => parent);
    for (const { id } of pets) {
      expect(parentsOf(id).length).toBeLessThanOrEqual(2);
      const ancestors = new Set(parentsOf(id));
      for (const ancestor of ancestors) for (const parent of parentsOf(ancestor)) ancestors.add(parent);
      expect(ancestors).not.toContain(id);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 25 });

  // The sequences did press on both rules, at both moments.
  for (const moment of ['request', 'accept']) {
    expect(rejections).toContain(`${moment} too_many_parents`);
    expect(rejections).toContain(`${moment} ancestor_loop`);
  }
});
