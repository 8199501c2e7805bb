import { api } from '@pet-social/domain';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { signUpMember } from '../testing/members';
import { runAdmin, spawnServer } from '../testing/process';
import { about, loggedInAgain, vouchFor } from '../testing/trust';

test('the operator lists reports, suspends and restores while the server runs on its embedded database', async () => {
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), 'pet-social-')), RATE_LIMITS: 'off' };
  const server = await spawnServer(env);
  onTestFinished(() => server.stop().then(() => rm(env.DATA_DIR, { recursive: true })));
  const admin = (...args) => runAdmin(env, ...args);
  const says = (code, text) => ({ code, output: expect.stringContaining(text) });

  const [owner, reporter] = [await signUpMember(server.url), await signUpMember(server.url)];
  const puppets = await Promise.all([1, 2, 3, 4, 5].map((n) => signUpMember(server.url, { handle: `puppet_${n}` })));
  await vouchFor(owner, puppets);
  await reporter.call(api.reportAbuse, { body: { subject: 'owner', subjectId: owner.id, reason: 'fake_vouches' } });
  const badges = async () => (await reporter.call(api.getOwner, about(owner))).badges;

  const { output } = await admin('reports');
  expect(output).toContain(`@${owner.handle}: Fake account or vouches, reported by @${reporter.handle}`);
  expect(output).toContain(`@${owner.handle}: 5 vouches in 24 hours`);

  expect(await admin('suspend', '@Puppet_1')).toEqual(says(0, 'Suspended @puppet_1.'));
  expect(await badges()).toEqual([]);
  await expect(loggedInAgain(puppets[0])).rejects.toThrow('suspended');

  expect(await admin('unsuspend', puppets[0].id)).toEqual(says(0, 'Restored @puppet_1.'));
  expect(await badges()).toEqual(['vouched']);

  expect(await admin('moderator', 'add', reporter.handle)).toEqual(says(0, 'is now a moderator'));
  expect((await reporter.call(api.listOpenReports)).items).toHaveLength(1);

  expect(await admin('unsuspend', 'puppet_1')).toEqual(says(0, 'is not suspended'));
  expect(await admin('suspend', 'nobody_here')).toEqual(says(1, 'No member has the handle or id nobody_here.'));
  expect(await admin('reports', 'soon')).toEqual(says(1, 'Days must be a whole number'));
});
