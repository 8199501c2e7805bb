import { api, HEARTBEAT_MS, SESSION_ENDED_CLOSE_CODE, type SocketEvent } from '@pet-social/domain';
import { once } from 'node:events';
import { afterEach, expect, test, vi } from 'vitest';
import type { ServerEvent } from '../lib/events';
import { TEST_PASSWORD } from '../testing/members';
import { Client, type Member } from '../client/client';
import { listenAs, openSocket } from '../testing/socket';
import { serverForSuite } from '../testing/suite';
import { MAX_MESSAGE_BYTES } from './routes';

const server = serverForSuite();
afterEach(() => vi.useRealTimers());

const news = (id: string): SocketEvent => ({ type: 'lost.created', data: { id, petId: 'pet' } });
const to = (member: Member, event: SocketEvent): ServerEvent => ({ type: 'send', ownerIds: [member.id], event });
const publish = (...events: ServerEvent[]) => server.services.events.publish(server.services.db, events);

test('a token in the first message gets ready in reply, and nothing comes before it', async () => {
  const member = await server.member();
  const [witness, { socket, events }] = [await listenAs(member), await openSocket(server.url)];
  await publish(to(member, news('early')));
  await expect.poll(() => witness.events).toHaveLength(1);
  socket.send(JSON.stringify({ token: member.token }));
  await expect.poll(() => events).toEqual([{ type: 'ready' }]);
});

test('a socket hears only what is meant for its member, whatever it sends later', async () => {
  const [member, other] = await Promise.all([server.member(), server.member()]);
  const { socket, events } = await listenAs(member);
  socket.send(JSON.stringify({ token: other.token }));
  await publish(to(other, news('theirs')), to(member, news('mine')));
  await expect.poll(() => events).toEqual([news('mine')]);
});

test('an event of a transaction that rolls back is never sent', async () => {
  const member = await server.member();
  const { events } = await listenAs(member);
  const failing = server.services.db.transaction(async (tx) => {
    await server.services.events.publish(tx, [to(member, news('undone'))]);
    throw new Error('Rolled back');
  });
  await expect(failing).rejects.toThrow('Rolled back');
  await publish(to(member, news('kept')));
  await expect.poll(() => events).toEqual([news('kept')]);
});

test('events arrive in the order in which they happened, even behind one that must first be read', async () => {
  const [member, voucher] = await Promise.all([server.member(), server.member()]);
  await voucher.call(api.giveVouch, { params: { id: member.id } });
  const { items } = await member.call(api.listNotifications);
  const { events } = await listenAs(member);
  await publish({ type: 'push', pushes: [[member.id, items[0].id]] }, to(member, news('later')));
  await expect.poll(() => events.at(-1)).toEqual(news('later'));
  expect(events.at(-2)).toEqual({ type: 'notification.created', data: items[0] });
});

test.each(['hello', 'null', '{}', '{"token":7}', '{"token":""}', '{"token":"unknown"}'])(
  'the first message %s closes the socket',
  async (greeting) => {
    const { socket, events, closed } = await openSocket(server.url);
    socket.send(greeting);
    expect(await closed).toBe(SESSION_ENDED_CLOSE_CODE);
    expect(events).toEqual([]);
  },
);

test('an oversize message closes the socket', async () => {
  const { socket, closed } = await listenAs(await server.member());
  socket.send('x'.repeat(MAX_MESSAGE_BYTES + 1));
  expect(await closed).toBe(1009);
});

test('a socket that never sends a token is closed', async () => {
  const { closed } = await openSocket(server.url);
  expect(await closed).toBe(1008);
});

test('a socket that replies to pings is kept, and one that stops is dropped', async () => {
  const member = await server.member();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { socket, closed } = await listenAs(member);
  for (let beat = 0; beat < 3; beat++) {
    vi.advanceTimersByTime(HEARTBEAT_MS);
    await once(socket, 'ping');
    // Frames keep their order, so once this gets its reply the server has had the pong.
    socket.ping();
    await once(socket, 'pong');
  }
  vi.advanceTimersByTime(2 * HEARTBEAT_MS);
  expect(await closed).toBe(1006);
});

test('a reader that falls far behind is dropped, and holds up nobody else', async () => {
  const [slow, quick] = await Promise.all([server.member(), server.member()]);
  const [stalled, reading] = [await listenAs(slow), await listenAs(quick)];
  stalled.socket.pause();
  const flood = Array.from({ length: 3000 }, (_, index) => to(slow, news(String(index).padEnd(7000, '.'))));
  await publish(...flood, to(quick, news('last')));
  await expect.poll(() => reading.events, { timeout: 60_000 }).toEqual([news('last')]);

  stalled.socket.resume();
  expect(await stalled.closed).toBe(1006);
  expect(stalled.events.length).toBeLessThan(flood.length);
});

test("logging out closes that session's socket, and not another device's", async () => {
  const member = await server.member();
  const { token } = await server.visitor.call(api.logIn, { body: { email: member.email, password: TEST_PASSWORD } });
  const [leaving, staying] = [await listenAs(member), await listenAs(new Client(server.url, token))];
  await member.call(api.logOut);
  expect(await leaving.closed).toBe(SESSION_ENDED_CLOSE_CODE);

  await publish(to(member, news('after')));
  await expect.poll(() => staying.events).toEqual([news('after')]);
});

test('an event that cannot be read disturbs only the member whom it was for', async () => {
  const [member, bystander] = await Promise.all([server.member(), server.member()]);
  const [missing, other] = [await listenAs(member), await listenAs(bystander)];
  vi.spyOn(console, 'error').mockReturnValueOnce();
  await publish({ type: 'push', pushes: [[member.id, 'not an id']] });
  expect(await missing.closed).toBe(1013);
  await publish(to(bystander, news('after')));
  await expect.poll(() => other.events, { timeout: 10_000 }).toEqual([news('after')]);
});

test('when the server may have missed events, sockets are asked to reconnect and refetch', async () => {
  const { closed } = await listenAs(await server.member());
  await publish({ type: 'eventsMissed' });
  expect(await closed).toBe(1013);
});
