import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { DAY } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { crowd, loggedInAgain } from '../testing/trust';
import { cleanDisplayNames } from './backfill';

const server = serverForSuite();

const to = (handle) => ({ body: { handle } });
const check = (member, handle) => member.call(api.checkHandle, { params: { handle } });
const store = ({ id }, change) => server.services.db.run(sql`update owners set ${change} where id = ${id}`);

test('a former handle leads to its owner, and is theirs alone, for a year', async () => {
  const [owner, stranger] = [await server.member({ handle: 'fern' }), await server.member()];
  await owner.call(api.updateMe, to('moss'));
  await owner.call(api.updateMe, to('fern'));
  await owner.call(api.updateMe, to('bracken'));

  server.skip(364 * DAY);
  const other = await loggedInAgain(stranger);
  const fern = { params: { id: '@Fern' } };
  expect(await other.call(api.getOwner, fern)).toMatchObject({ id: owner.id, handle: 'bracken' });
  expect((await other.call(api.giveVouch, fern)).id).toBe(owner.id);
  expect(await other.callForError(api.updateMe, to('fern'))).toMatchObject({ status: 409, code: 'handle_taken' });
  await expect(server.member({ handle: 'moss' })).rejects.toThrow('handle_taken');
  await server.member({ handle: 'fern2' });
  expect(await check(other, 'fern')).toEqual({ available: false, reserved: false, suggestion: 'fern3' });
  expect((await check(await loggedInAgain(owner), 'fern')).available).toBe(true);

  server.skip(2 * DAY);
  expect((await other.callForError(api.getOwner, fern)).status).toBe(404);
  expect((await other.call(api.updateMe, to('fern'))).handle).toBe('fern');
});

test('nobody gets a handle at the moment that it is given up', async () => {
  for (let round = 0; round < 5; round++) {
    const [owner, other] = await crowd(server, 2);
    const [, grab] = await Promise.all([
      owner.call(api.updateMe, to(`moved${round}`)),
      other.send(api.updateMe, to(owner.handle)),
    ]);
    expect(grab.status).toBe(409);
  }
});

test('a staff handle cannot be newly taken, and whoever already has one keeps it', async () => {
  const [holder, other] = await crowd(server, 2);
  await expect(server.member({ handle: 'Moderator' })).rejects.toThrow('handle_reserved');
  expect(await other.callForError(api.updateMe, to('support'))).toMatchObject({ status: 409, code: 'handle_reserved' });
  expect(await check(other, 'support')).toEqual({ available: false, reserved: true, suggestion: null });

  await store(holder, sql`handle = 'admin'`);
  expect(await holder.call(api.updateMe, { body: { handle: 'admin', bio: 'Here first' } })).toMatchObject({
    handle: 'admin',
  });
  expect((await check(holder, 'admin')).available).toBe(true);
});

test('a display name must be visible and cannot turn text round, whether new or already stored', async () => {
  const [blank, turned] = await crowd(server, 2);
  const { errors } = await blank.callForError(api.updateMe, { body: { displayName: '\u200d' } });
  expect(errors).toEqual({ displayName: 'Display name is required.' });
  expect((await turned.call(api.updateMe, { body: { displayName: 'Jo\u202e Ng' } })).displayName).toBe('Jo Ng');

  await store(blank, sql`display_name = ${'\u200d'}`);
  await store(turned, sql`display_name = ${'Al\u202e Ng'}`);
  await cleanDisplayNames.run(server.services.db);
  expect((await blank.call(api.getMe)).displayName).toBe(blank.handle);
  expect((await turned.call(api.getMe)).displayName).toBe('Al Ng');
});
