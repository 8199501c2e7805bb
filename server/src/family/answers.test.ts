import { api } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();
const at = ({ id }) => ({ params: { id } });
const linking = (pet, relation, relative) => ({ ...at(pet), body: { petId: relative.id, relation } });

async function twoOwners() {
  const [ann, bob] = await Promise.all([server.member(), server.member()]);
  return { ann, bob, ash: await ann.addPet({ name: 'Ash' }), birch: await bob.addPet({ name: 'Birch' }) };
}

test('no sibling is an ancestor or a descendant, whichever link comes last', async () => {
  const owner = await server.member();
  const [gran, mum, pup, aunt, cousin] = await Promise.all(Array.from({ length: 5 }, () => owner.addPet()));
  const codeOf = async (...link) => (await owner.callForError(api.addLink, linking(...link))).code;
  await owner.call(api.addLink, linking(pup, 'parent', mum));
  await owner.call(api.addLink, linking(mum, 'parent', gran));
  await owner.call(api.addLink, linking(gran, 'sibling', cousin));
  await owner.call(api.addLink, linking(aunt, 'offspring', cousin));

  expect(await codeOf(pup, 'sibling', mum)).toBe('sibling_in_line');
  expect(await codeOf(gran, 'sibling', pup)).toBe('sibling_in_line');
  expect(await codeOf(cousin, 'parent', gran)).toBe('sibling_in_line');
  expect(await codeOf(pup, 'offspring', aunt)).toBe('sibling_in_line');
  expect((await owner.call(api.addLink, linking(mum, 'sibling', aunt))).state).toBe('accepted');
});

test('the sibling rule is checked again when a request is accepted', async () => {
  const { ann, bob, ash, birch } = await twoOwners();
  const asParent = await ann.call(api.addLink, linking(ash, 'parent', birch));
  const asSibling = await ann.call(api.addLink, linking(ash, 'sibling', birch));
  await bob.call(api.acceptLink, at(asParent));
  expect((await bob.callForError(api.acceptLink, at(asSibling))).detail).toMatch(/cannot be siblings/);
});

test.each([
  ['acceptLink', 'accepted'],
  ['declineLink', 'declined'],
])('after %s the requester is notified once, and the request is no longer unread', async (route, word) => {
  const { ann, bob, ash, birch } = await twoOwners();
  const link = await ann.call(api.addLink, linking(ash, 'sibling', birch));
  await bob.call(api[route], at(link));
  await bob.call(api[route], at(link));
  expect(await ann.call(api.listNotifications)).toMatchObject({
    items: [{ kind: 'link_answered', text: `@${bob.handle} ${word} your family request for Ash` }],
    unreadCount: 1,
  });
  expect((await bob.call(api.listNotifications)).unreadCount).toBe(0);
});
