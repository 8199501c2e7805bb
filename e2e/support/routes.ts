// The app's routes, read from its folder, so that the tests that walk them cover a new screen without being told.
import { readdirSync } from 'node:fs';

/** These need a device on which no member is signed in. */
const ENTRY_ROUTES = ['/sign-in', '/magic', '/setup'];

type Read = (path: string) => Promise<{ items: { id: string }[] }>;

export function memberRoutes(appFolder: string): string[] {
  return readdirSync(appFolder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?\bindex\.tsx$|\.tsx$/g, '')}`)
    .filter((route) => !ENTRY_ROUTES.includes(route));
}

/** Resolves to a function that fills a route's parameters with records of the demo. */
export async function demoAddresses(read: Read): Promise<(route: string) => string> {
  const firstId = async (path: string): Promise<string> => (await read(path)).items[0]!.id;
  const petId = await firstId('/search?q=Waffles&scope=name');
  const samples = Object.entries({
    'pet/[id]': `pet/${petId}`,
    'lost/[id]': `lost/${await firstId('/lost-reports')}`,
    '[handle]': 'old_orchard',
    '[mediaId]': await firstId(`/pets/${petId}/media`),
    '[cardId]': await firstId(`/pets/${petId}/updates`),
  });
  return (route) => {
    const address = samples.reduce((path, sample) => path.replace(...sample), route);
    if (address.includes('[')) throw new Error(`Give the parameters of ${route} a sample in e2e/support/routes.ts.`);
    return address;
  };
}
