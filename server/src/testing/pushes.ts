import { vi } from 'vitest';
import type { TestServer } from './server';

/** Watches the server's `PushChannel`, and returns how many pushes an owner has been sent since. */
export function countPushes(server: TestServer): (owner: { id: string }) => number {
  const send = vi.spyOn(server.services.push, 'send');
  return ({ id }) => send.mock.calls.flatMap(([, pushes]) => pushes).filter(({ ownerId }) => ownerId === id).length;
}
