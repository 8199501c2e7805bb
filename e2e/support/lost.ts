import { api, type GeoPoint } from '@pet-social/domain';
import type { TestServer } from '../../server/src/testing/server';

export const northOf = ({ lat, lng }: GeoPoint, km: number) => ({ lat: lat + km / 111.195, lng });
export const livingAt = (server: TestServer, { lat, lng }: GeoPoint) => server.member({ homeLat: lat, homeLng: lng });
export const locatedAt = ({ lat, lng }: GeoPoint) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
});

/** Tests share a server, so each has a latitude of its own. */
export async function petAt(server: TestServer, lat: number) {
  const pin = { lat, lng: 6 };
  const owner = await livingAt(server, pin);
  const pet = await owner.addPet({ name: 'Quill' });
  const body = { ...pin, lastSeenAt: new Date().toISOString(), description: 'Shy', contactNote: 'Ring 555 0100' };
  return { pin, owner, pet, markLost: () => owner.call(api.markLost, { params: { id: pet.id }, body }) };
}
