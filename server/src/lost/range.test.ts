import { api, type GeoPoint } from '@pet-social/domain';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { serverForSuite } from '../testing/suite';
import { membersInRange } from './range';

const server = serverForSuite();
const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

/** From the straight chord between the points, so that it shares no formula with the server. */
function greatCircleKm(...points: [GeoPoint, GeoPoint]) {
  const [one, other] = points.map(({ lat, lng }) => [
    Math.cos(lat * RADIANS) * Math.cos(lng * RADIANS),
    Math.cos(lat * RADIANS) * Math.sin(lng * RADIANS),
    Math.sin(lat * RADIANS),
  ]);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.hypot(...one!.map((axis, i) => axis - other![i]!)) / 2));
}

function travel({ lat, lng }: GeoPoint, { km, bearing }: { km: number; bearing: number }): GeoPoint {
  const [from, angle, course] = [lat * RADIANS, km / EARTH_RADIUS_KM, bearing * RADIANS];
  const sine = Math.sin(from) * Math.cos(angle) + Math.cos(from) * Math.sin(angle) * Math.cos(course);
  const turn = Math.atan2(
    Math.sin(course) * Math.sin(angle),
    Math.cos(from) * Math.cos(angle) - Math.sin(from) * Math.sin(angle) * Math.cos(course),
  );
  return { lat: Math.asin(Math.max(-1, Math.min(1, sine))) / RADIANS, lng: ((lng + turn / RADIANS + 540) % 360) - 180 };
}

const between = (min: number, max: number) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((step) => step / 1e4);
const anywhere = fc.record({
  lat: fc.oneof(between(-90, 90), between(89, 90), between(-90, -89), fc.constantFrom(90, -90, 0, 5e-324)),
  lng: fc.oneof(between(-180, 180), between(179, 180), between(-180, -179), fc.constantFrom(180, -180, 1e-200)),
});
/** Mostly just inside or just outside a radius. */
const trip = fc.record({
  share: fc.oneof(between(0, 0.99), fc.constantFrom(0.9999, 1.0001, 1.4)),
  bearing: between(0, 360),
});
const radiusKm = fc.oneof(fc.constant(50), fc.integer({ min: 1, max: 50 }));
const neighbour = fc.record({ radius: radiusKm, home: fc.option(trip), last: fc.option(trip) });

it('finds by index exactly the members that great-circle distance finds, anywhere on the globe', async () => {
  const { db } = server.services;
  const property = fc.asyncProperty(
    anywhere,
    fc.array(neighbour, { minLength: 30, maxLength: 40 }),
    async (pin, all) => {
      const members = all.map(({ radius, home, last }) => {
        const [homeAt, lastAt] = [home, last].map((each) => each && travel(pin, { ...each, km: each.share * radius }));
        return { id: randomUUID(), radius, home: homeAt, last: lastAt };
      });
      await db.run(sql`delete from owners where account_id is null`);
      await db.run(sql`
      insert into owners (id, handle, display_name, alert_radius_km, home_lat, home_lng, last_lat, last_lng, created_at)
      select id, left(md5(id::text), 20), 'Neighbour', radius, (home ->> 'lat')::float, (home ->> 'lng')::float,
             (last ->> 'lat')::float, (last ->> 'lng')::float, now()
      from json_to_recordset(${JSON.stringify(members)}) as member (id uuid, radius integer, home json, last json)`);

      const found = await db.all<{ id: string }>(membersInRange({ id: randomUUID(), now: new Date() }, pin));
      const expected = members.filter(({ radius, home, last }) =>
        [home, last].some((place) => place && greatCircleKm(pin, place) <= radius),
      );
      expect(found.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 150 });
});

it('lists a report exactly when it is within the radius, with its distance, anywhere on the globe', async () => {
  const [owner, member] = await Promise.all([server.member(), server.member()]);
  const pet = await owner.addPet();
  const body = { lat: 0, lng: 0, lastSeenAt: new Date().toISOString() };
  const { id } = await owner.call(api.markLost, { params: { id: pet.id }, body });

  const property = fc.asyncProperty(anywhere, trip, radiusKm, async (pin, { share, bearing }, radius) => {
    await server.services.db.run(sql`update lost_reports set lat = ${pin.lat}, lng = ${pin.lng} where id = ${id}`);
    await member.call(api.updateMe, { body: { alertRadiusKm: radius } });
    const place = travel(pin, { km: share * radius, bearing });
    const km = greatCircleKm(pin, place);
    const { items } = await member.call(api.listLostReports, { query: { ...place } });
    expect(items).toMatchObject(km <= radius ? [{ id, distanceKm: expect.closeTo(km, 5) }] : []);
  });
  await fc.assert(property, { seed: 7, numRuns: 100 });
});
