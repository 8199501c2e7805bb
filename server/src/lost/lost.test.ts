import { api, type GeoPoint } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import type { Member } from '../client/client';
import { DAY, HOUR } from '../testing/server';
import { listenAs } from '../testing/socket';
import { serverForSuite } from '../testing/suite';
import { alertNeighbours, NEIGHBOURS_PER_BATCH } from './alerts';
import { expireReports } from './closing';

const server = serverForSuite();
const at = ({ id }: { id: string }, body?: unknown) => ({ params: { id }, body });
const northOf = ({ lat, lng }: GeoPoint, km: number) => ({ lat: lat + km / 111.195, lng });
const livingAt = ({ lat, lng }: GeoPoint) => server.member({ homeLat: lat, homeLng: lng });
let towns = 0;

/** An owner and a neighbour 5 km away, in a town that no other test uses. */
async function town() {
  const pin = { lat: 48, lng: (towns += 3) };
  const [owner, neighbour] = await Promise.all([livingAt(pin), livingAt(northOf(pin, 5))]);
  const pet = await owner.addPet();
  const fields = { ...pin, lastSeenAt: new Date().toISOString(), description: 'Shy', contactNote: 'Ring twice' };
  return { pin, owner, neighbour, pet, fields, markLost: () => owner.call(api.markLost, at(pet, fields)) };
}

async function toldOf(member: Member, kind: string) {
  await server.jobsDone();
  const { items } = await member.call(api.listNotifications);
  return items.filter((each) => each.kind === kind).map(({ text }) => text);
}

describe('marking lost', () => {
  it('alerts each member in their own range once, and neither the owner nor anyone further', async () => {
    const { pin, owner, neighbour, pet, markLost } = await town();
    const far = northOf(pin, 30);
    const [distant, watchful, visiting] = await Promise.all([livingAt(far), livingAt(far), livingAt(far)]);
    await watchful.call(api.updateMe, { body: { alertRadiusKm: 31 } });
    for (const member of [neighbour, visiting]) await member.call(api.shareLocation, { body: pin });
    await distant.call(api.followPet, at(pet));
    const { events } = await listenAs(neighbour);

    const report = await markLost();
    await server.jobsDone();
    await alertNeighbours.run(server.services, { reportId: report.id });
    for (const member of [neighbour, watchful, visiting]) {
      expect(await toldOf(member, 'lost_nearby')).toEqual(['Quill is lost near you']);
    }
    for (const member of [owner, distant]) expect(await toldOf(member, 'lost_nearby')).toEqual([]);
    expect(await toldOf(distant, 'pet_lost')).toEqual(['Quill is lost']);
    await expect.poll(() => events.map(({ type }) => type).sort()).toEqual(['lost.created', 'notification.created']);
    expect(await distant.call(api.getPet, at(pet))).toMatchObject({ status: 'lost', activeReport: report });
  });

  it('reaches a crowd larger than one batch', async () => {
    const { pin, markLost } = await town();
    const { db } = server.services;
    await db.run(sql`
      insert into owners (handle, display_name, home_lat, home_lng, created_at)
      select 'crowd' || n, 'Crowd', ${pin.lat}, ${pin.lng}, now() from generate_series(1, ${NEIGHBOURS_PER_BATCH}) n`);
    const { id } = await markLost();
    await server.jobsDone();
    expect(await db.run(sql`select from notifications where report_id = ${id}`)).toBe(NEIGHBOURS_PER_BATCH + 1);
  });

  it('keeps one active report per pet, and returns the same one for a repeated id', async () => {
    const { owner, neighbour, pet, fields } = await town();
    const tries = [randomUUID(), randomUUID(), randomUUID()].map((id) => at(pet, { ...fields, id }));
    const statuses = await Promise.all(tries.map(async (each) => (await owner.send(api.markLost, each)).status));
    expect([...statuses].sort()).toEqual([201, 409, 409]);
    const { activeReport } = await owner.call(api.getPet, at(pet));
    expect(await owner.call(api.markLost, tries[statuses.indexOf(201)])).toEqual(activeReport);
    expect((await neighbour.callForError(api.markLost, at(pet, fields))).status).toBe(403);
  });

  it.each([
    [{ lat: 91 }, 'Latitude must be a number between -90 and 90.'],
    [{ lng: -181 }, 'Longitude must be a number between -180 and 180.'],
    [{ lastSeenAt: new Date(Date.now() + HOUR).toISOString() }, 'Last seen cannot be in the future.'],
    [{ lastSeenAt: 'yesterday' }, 'Last seen must be a real date and time.'],
  ])('refuses bad input with a clear message (%#)', async (wrong, detail) => {
    const { owner, pet, fields } = await town();
    expect(await owner.callForError(api.markLost, at(pet, { ...fields, ...wrong }))).toMatchObject({
      status: 400,
      detail,
    });
  });
});

describe('an active report', () => {
  it('is listed for its owner and for those in range of a point, a home or a last location', async () => {
    const { pin, owner, neighbour, markLost } = await town();
    const { id } = await markLost();
    const traveller = await server.member();
    await owner.call(api.updateMe, { body: { homeLat: null, homeLng: null } });
    const listed = async (member: Member, query = {}) => (await member.call(api.listLostReports, { query })).items;
    expect(await listed(owner)).toMatchObject([{ id, distanceKm: null }]);
    expect(await listed(neighbour)).toMatchObject([{ id, pet: { name: 'Quill' }, distanceKm: expect.closeTo(5) }]);
    expect(await listed(traveller)).toEqual([]);
    expect(await listed(traveller, northOf(pin, 2))).toMatchObject([{ id, distanceKm: expect.closeTo(2) }]);
    await traveller.call(api.shareLocation, { body: pin });
    expect(await listed(traveller)).toMatchObject([{ id }]);
    for (const query of [{ lat: 1 }, { lat: '', lng: '' }, { lat: 95, lng: 0 }] as Record<string, string | number>[]) {
      expect((await traveller.callForError(api.listLostReports, { query })).status).toBe(400);
    }
  });

  it('alerts only those newly in range when its pin moves, and the same values are no change', async () => {
    const { pin, owner, neighbour, pet, fields, markLost } = await town();
    const further = await livingAt(northOf(pin, 18));
    const report = await markLost();
    await server.jobsDone();
    const { updatedAt } = await owner.call(api.getPet, at(pet));
    await owner.call(api.updateLostReport, at(report, fields));
    expect(await owner.call(api.getPet, at(pet))).toMatchObject({ updatedAt });

    const moved = await owner.call(api.updateLostReport, at(report, northOf(pin, 10)));
    expect(moved).toEqual({ ...report, ...northOf(pin, 10) });
    for (const member of [neighbour, further]) expect(await toldOf(member, 'lost_nearby')).toHaveLength(1);
    for (const route of [api.updateLostReport, api.renewLostReport, api.markFound]) {
      expect((await neighbour.callForError(route, at(report))).status).toBe(403);
    }
  });

  it('shows a sighting only to the owner, who is notified at once, and to its reporter', async () => {
    const { pin, owner, neighbour, markLost } = await town();
    const report = await markLost();
    const { events } = await listenAs(owner);
    const input = at(report, { ...pin, id: randomUUID(), note: 'Under the hedge' });
    const sighting = await neighbour.call(api.reportSighting, input);
    expect(await neighbour.call(api.reportSighting, input)).toEqual(sighting);

    const data = { id: sighting.id, reportId: report.id };
    await expect.poll(() => events).toContainEqual({ type: 'sighting.created', data });
    expect(await toldOf(owner, 'sighting')).toEqual([`@${neighbour.handle} reported a sighting of Quill`]);
    for (const member of [owner, neighbour]) {
      expect((await member.call(api.listSightings, at(report))).items).toEqual([sighting]);
    }
    expect((await (await server.member()).call(api.listSightings, at(report))).items).toEqual([]);
    expect((await owner.callForError(api.reportSighting, at(report, pin))).code).toBe('own_pet');
  });

  it('is hidden, with its alerts and sightings, by a block or a suspension', async () => {
    const { pin, owner, neighbour, markLost } = await town();
    const [blocked, suspended] = await Promise.all([livingAt(pin), livingAt(pin)]);
    const { db } = server.services;
    await db.run(sql`insert into blocks values (${blocked.id}, ${owner.id}, now())`);
    const report = await markLost();
    await server.jobsDone();
    expect(await db.run(sql`select from notifications where owner_id = ${blocked.id}`)).toBe(0);
    expect((await blocked.call(api.listLostReports)).items).toEqual([]);
    expect((await blocked.callForError(api.reportSighting, at(report, pin))).status).toBe(404);

    await suspended.call(api.reportSighting, at(report, pin));
    await db.run(sql`update owners set suspended_at = now() where id = ${suspended.id}`);
    expect((await owner.call(api.listSightings, at(report))).items).toEqual([]);
    await db.run(sql`update owners set suspended_at = now() where id = ${owner.id}`);
    expect((await neighbour.callForError(api.getLostReport, at(report))).status).toBe(404);
    expect(await toldOf(neighbour, 'lost_nearby')).toEqual([]);
  });
});

describe('closing', () => {
  it('as found notifies the alerted and every reporter, and awards Helper', async () => {
    const { pin, owner, neighbour, pet, markLost } = await town();
    const report = await markLost();
    const passerBy = await server.member();
    for (const note of ['Here', 'Still here']) await passerBy.call(api.reportSighting, at(report, { ...pin, note }));
    await server.jobsDone();
    const { events } = await listenAs(neighbour);

    const closed = await owner.call(api.markFound, at(report));
    expect(closed).toMatchObject({ state: 'found', closedAt: expect.any(String) });
    expect(await owner.call(api.markFound, at(report))).toEqual(closed);
    expect(await owner.call(api.getPet, at(pet))).toMatchObject({ status: 'normal', activeReport: null });
    const data = { id: report.id, petId: pet.id, state: 'found' };
    await expect.poll(() => events).toMatchObject([{ type: 'lost.closed', data }, { data: { kind: 'pet_found' } }]);
    expect(await toldOf(neighbour, 'lost_nearby')).toEqual(['Quill was lost near you, and has been found']);
    expect(await toldOf(passerBy, 'pet_found')).toHaveLength(1);
    expect((await passerBy.call(api.getMe)).badges).toEqual(['helper']);
    expect((await neighbour.call(api.getMe)).badges).toEqual([]);
    expect((await owner.call(api.getLostReport, at(report))).contactNote).not.toBe('');
    expect((await neighbour.call(api.getLostReport, at(report))).contactNote).toBe('');
    expect((await neighbour.callForError(api.reportSighting, at(report, pin))).code).toBe('report_closed');
    expect((await owner.callForError(api.renewLostReport, at(report))).code).toBe('report_closed');
    expect((await markLost()).state).toBe('active');
  });

  it('by expiry comes 30 days after the last renewal, is silent and earns nothing', async () => {
    const { pin, owner, neighbour, pet, markLost } = await town();
    const report = await markLost();
    await neighbour.call(api.reportSighting, at(report, pin));
    const { updatedAt } = await owner.call(api.getPet, at(pet));
    async function stateAfter(days: number) {
      server.skip(days * DAY);
      await expireReports.run(server.services, {});
      return (await owner.call(api.getLostReport, at(report))).state;
    }

    expect(await stateAfter(29)).toBe('active');
    await owner.call(api.renewLostReport, at(report));
    expect(await stateAfter(29.9)).toBe('active');
    expect(await stateAfter(0.2)).toBe('expired');
    expect(await owner.call(api.getPet, at(pet))).toMatchObject({ status: 'normal', activeReport: null, updatedAt });
    expect(await toldOf(neighbour, 'lost_nearby')).toEqual(['Quill was lost near you. The report has ended']);
    expect((await owner.callForError(api.markFound, at(report))).code).toBe('report_closed');
    expect((await neighbour.call(api.getMe)).badges).toEqual([]);
  });
});
