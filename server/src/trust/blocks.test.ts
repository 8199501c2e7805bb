import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { notificationTexts } from '../testing/followers';
import { serverForSuite } from '../testing/suite';
import { about, crowd, vouchFor } from '../testing/trust';
import { hideMember } from './hiding';

const server = serverForSuite();

const askForLink = (member, own, other) =>
  member.send(api.addLink, { ...about(own), body: { petId: other.id, relation: 'sibling' } });

async function twoOwners() {
  const [ada, ben, onlooker] = await crowd(server, 3);
  return { ada, ben, onlooker, adasPet: await ada.addPet(), bensPet: await ben.addPet() };
}

test('a block hides two members and their pets from each other, and from nobody else', async () => {
  const { ada, ben, onlooker, adasPet, bensPet } = await twoOwners();
  await ada.call(api.blockOwner, about(ben));

  for (const [viewer, owner, pet] of [
    [ada, ben, bensPet],
    [ben, ada, adasPet],
  ]) {
    for (const endpoint of [api.getOwner, api.listOwnerPets, api.listVouches, api.giveVouch]) {
      expect((await viewer.callForError(endpoint, about(owner))).status).toBe(404);
    }
    expect((await viewer.callForError(api.getPet, about(pet))).status).toBe(404);
    expect(await onlooker.call(api.getOwner, about(owner))).toMatchObject({ petCount: 1, vouchCount: 0 });
  }
  expect(await notificationTexts(ben)).toEqual([]);
});

test('it ends the vouches, follows and pending links between them, and unblocking brings none back', async () => {
  const { ada, ben, onlooker, adasPet, bensPet } = await twoOwners();
  await vouchFor(ada, [ben, onlooker, ...(await crowd(server, 3))]);
  await vouchFor(ben, [ada]);
  await Promise.all([ben, onlooker].map((member) => member.call(api.followPet, about(adasPet))));
  await ada.call(api.followPet, about(bensPet));
  await askForLink(ada, adasPet, bensPet);
  await askForLink(ben, await ben.addPet(), adasPet);
  await askForLink(onlooker, await onlooker.addPet(), adasPet);

  await ada.call(api.blockOwner, about(ben));
  await ada.call(api.unblockOwner, about(ben));

  expect(await ben.call(api.getOwner, about(ada))).toMatchObject({ vouchCount: 4, badges: [], yourVouch: null });
  expect(await ada.call(api.getOwner, about(ben))).toMatchObject({ vouchCount: 0, yourVouch: null });
  expect(await ben.call(api.getPet, about(adasPet))).toMatchObject({ following: false, followerCount: 1 });
  expect(await ada.call(api.getPet, about(bensPet))).toMatchObject({ following: false, followerCount: 0 });
  expect((await ada.call(api.listLinkRequests)).items).toMatchObject([{ requestedBy: onlooker.id }]);
});

test('nothing sent at the moment of a block outlives it', async () => {
  for (let round = 0; round < 10; round++) {
    const { ada, ben, onlooker, adasPet, bensPet } = await twoOwners();
    await Promise.all([
      askForLink(ben, bensPet, adasPet),
      ben.send(api.followPet, about(adasPet)),
      ben.send(api.giveVouch, about(ada)),
      ada.call(api.blockOwner, about(ben)),
    ]);
    expect((await onlooker.call(api.getOwner, about(ada))).vouchCount).toBe(0);
    expect((await onlooker.call(api.getPet, about(adasPet))).followerCount).toBe(0);
    expect(await server.services.db.run(sql`select from family_links where requested_by = ${ben.id}`)).toBe(0);
  }
});

test('blocking and unblocking can be repeated, and each member lifts only their own block', async () => {
  const [ada, ben] = await crowd(server, 2);
  for (let time = 0; time < 2; time++) await ada.call(api.blockOwner, { params: { id: ben.handle } });
  expect((await ada.call(api.listBlocked)).items).toMatchObject([{ id: ben.id, handle: ben.handle }]);
  expect((await ben.call(api.listBlocked)).items).toEqual([]);

  await ben.call(api.unblockOwner, about(ada));
  expect((await ben.callForError(api.getOwner, about(ada))).status).toBe(404);

  await ben.call(api.blockOwner, about(ada));
  for (let time = 0; time < 2; time++) await ada.call(api.unblockOwner, about(ben));
  expect((await ada.call(api.listBlocked)).items).toEqual([]);
  expect((await ada.callForError(api.getOwner, about(ben))).status).toBe(404);
});

test('nobody can block themselves', async () => {
  const member = await server.member();
  expect(await member.callForError(api.blockOwner, about(member))).toMatchObject({ status: 409, code: 'own_profile' });
});

test('a blocked member stays on the list while suspended, and can still be reported', async () => {
  const [ada, ben] = await crowd(server, 2);
  await ada.call(api.blockOwner, about(ben));
  await hideMember(server.services, ben.id, 'suspension');
  expect((await ada.call(api.listBlocked)).items).toMatchObject([{ id: ben.id }]);
  await ada.call(api.reportAbuse, { body: { subject: 'owner', subjectId: ben.id, reason: 'harassment' } });
});

test.each(['ada', 'ben'])('an accepted link stays as a nameless relative, which %s can remove', async (who) => {
  const { onlooker, adasPet, bensPet, ...owners } = await twoOwners();
  const { ada, ben } = owners;
  const link = await ada.call(api.addLink, { ...about(adasPet), body: { petId: bensPet.id, relation: 'parent' } });
  await ben.call(api.acceptLink, about(link));
  await ada.call(api.blockOwner, about(ben));

  const adasView = await ada.call(api.getFamily, about(adasPet));
  expect(adasView).toMatchObject({
    pets: [{ id: adasPet.id }],
    links: [],
    hiddenRelatives: [{ linkId: link.id, relation: 'parent' }],
  });
  expect(JSON.stringify(adasView)).not.toContain(bensPet.id);
  expect((await ben.call(api.getFamily, about(bensPet))).hiddenRelatives).toEqual([
    { linkId: link.id, relation: 'offspring' },
  ]);
  expect((await onlooker.call(api.getFamily, about(adasPet))).hiddenRelatives).toEqual([]);

  await owners[who].call(api.removeLink, about(link));
  expect((await onlooker.call(api.getFamily, about(adasPet))).links).toEqual([]);
});
