import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';
import { about } from '../testing/trust';

const server = serverForSuite();

const LITTER = {
  speciesName: 'Cat',
  speciesKey: 2001,
  breed: 'Manx',
  birthDate: '2024-05-15',
  birthDatePrecision: 'month',
};

const addLittermate = (member, pet, body) => member.call(api.addLittermate, { ...about(pet), body });
const link = (member, pet, relative, relation) =>
  member.call(api.addLink, { ...about(pet), body: { petId: relative.id, relation } });

async function relativesOf(member, pet, generation) {
  const { pets } = await member.call(api.getFamily, about(pet));
  return pets.filter((each) => each.generation === generation && each.id !== pet.id).map(({ name }) => name);
}

test('a littermate gets what a litter shares and no more, and the whole litter are siblings', async () => {
  const owner = await server.member();
  const first = await owner.addPet({ name: 'Ash', ...LITTER, sex: 'male', bio: 'The bold one.', tricks: ['Sit'] });
  await link(owner, first, await owner.addPet({ name: 'Older', birthDate: '2021-01-01' }), 'sibling');
  const second = await addLittermate(owner, first, { name: 'Birch' });
  const third = await addLittermate(owner, second, { name: 'Cedar', sex: 'female' });
  await addLittermate(owner, first, { name: 'Damson' });

  expect(second).toMatchObject({ ...LITTER, sex: 'unknown', bio: '', tricks: [], completeness: 15 });
  expect(third).toMatchObject({ ...LITTER, sex: 'female' });
  expect(await relativesOf(owner, third, 0)).toEqual(['Ash', 'Birch', 'Damson']);
});

test('an own parent is linked, another owner’s gets a request, and a repeat adds nothing', async () => {
  const [owner, breeder] = await Promise.all([server.member(), server.member()]);
  const first = await owner.addPet({ name: 'Ash', ...LITTER });
  await link(owner, first, await owner.addPet({ name: 'Mum' }), 'parent');
  const dad = await breeder.addPet({ name: 'Dad' });
  await breeder.call(api.acceptLink, about(await link(owner, first, dad, 'parent')));

  const body = { id: randomUUID(), name: 'Birch' };
  const [second] = await Promise.all([1, 2].map(() => addLittermate(owner, first, body)));
  // The request for the father is still open, and is copied too.
  const third = await addLittermate(owner, second, { name: 'Cedar' });
  expect(await relativesOf(owner, third, -1)).toEqual(['Mum']);

  const { items } = await breeder.call(api.listLinkRequests);
  expect(items.map(({ fromPetId, toPet }) => [fromPetId, toPet.name]).sort()).toEqual([
    [dad.id, 'Birch'],
    [dad.id, 'Cedar'],
  ]);
  for (const request of items) await breeder.call(api.acceptLink, about(request));
  expect(await relativesOf(owner, third, -1)).toEqual(['Dad', 'Mum']);
});

test('a parent whose owner has blocked the member is left out', async () => {
  const [owner, breeder] = await Promise.all([server.member(), server.member()]);
  const first = await owner.addPet();
  await breeder.call(api.acceptLink, about(await link(owner, first, await breeder.addPet(), 'parent')));
  await breeder.call(api.blockOwner, about(owner));
  expect(await relativesOf(owner, await addLittermate(owner, first, { name: 'Birch' }), -1)).toEqual([]);
});
