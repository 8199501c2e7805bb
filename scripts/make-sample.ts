// Stores a backup of a few made-up records under this release's number, and what each route returned for them.
// Every later release is tested against both.
import { api } from '@pet-social/domain';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { version } from '../package.json';
import { backUp } from '../server/src/backups/backup';
import { populate, validRequest } from '../server/src/testing/every-route';
import { recordRequests } from '../server/src/testing/recorded-requests';
import { startTestServer } from '../server/src/testing/server';
import buildServer from './build-server';
import { ROOT } from './lib/run.js';

await buildServer();
const server = await startTestServer();
const world = await populate(server.url);
const { owner, friend, ids } = world;
for (const name of ['updatePet', 'addLink', 'reportAbuse'] as const) {
  await owner.call(api[name], validRequest(world, name));
}
await server.jobsDone();

const folder = join(ROOT, 'server', 'samples', version);
await rm(folder, { recursive: true, force: true });
console.log(await backUp(server.services, folder));
const members = { owner: owner.email, friend: friend.email, ids };
await writeFile(join(folder, 'made-up-members.json'), `${JSON.stringify(members, null, 2)}\n`);
const requests = await recordRequests(world);
await writeFile(
  `${folder}.requests.jsonl`,
  requests.map((request) => `${JSON.stringify(request)}\n`),
);
await server.stop();
