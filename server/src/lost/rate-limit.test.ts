import { api } from '@pet-social/domain';
import { expect, it } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite({ RATE_LIMITS: 'on' });

it('limits lost reports and moved pins together, but never marking found', async () => {
  const owner = await server.member();
  const body = { lat: 0, lng: 0, lastSeenAt: new Date().toISOString() };
  const marking = { params: { id: (await owner.addPet()).id }, body };
  const params = { id: (await owner.call(api.markLost, marking)).id };
  for (let lat = 1; lat < 20; lat++) await owner.call(api.updateLostReport, { params, body: { lat, lng: 0 } });

  expect((await owner.callForError(api.updateLostReport, { params, body })).status).toBe(429);
  expect((await owner.call(api.markFound, { params })).state).toBe('found');
  expect((await owner.callForError(api.markLost, marking)).status).toBe(429);
});
