import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { notificationTexts } from '../testing/followers';
import { uploadPhoto } from '../testing/media';
import { DAY, HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { about, crowd, vouchFor } from '../testing/trust';
import { hideMember } from '../trust/hiding';
import { describeReports } from './operator-reports';

const server = serverForSuite();

const listing = (days = 30) => describeReports(server.services, days);
const reportOf = (subject, { id }, fields = {}) => ({ body: { subject, subjectId: id, reason: 'scam', ...fields } });

describe('an abuse report', () => {
  test('of an owner, a pet or a photo reaches the operator, and not the owner', async () => {
    const [reporter, owner] = await crowd(server, 2);
    const pet = await owner.addPet();
    const photo = await uploadPhoto(owner, pet.id);
    await reporter.call(api.reportAbuse, reportOf('owner', owner, { note: 'Asked for a deposit.' }));
    await reporter.call(api.reportAbuse, reportOf('pet', pet, { reason: 'animal_harm' }));
    await reporter.call(api.reportAbuse, reportOf('media', photo));

    const text = await listing();
    expect(text).toContain(`@${owner.handle}: Harm to an animal, reported by @${reporter.handle}`);
    expect(text).toContain(`owner /app/owner/${owner.handle}\n    "Asked for a deposit."`);
    expect(text).toContain(`pet /app/pet/${pet.id}\n`);
    expect(text).toContain(`media /app/pet/${pet.id}/media/${photo.id}`);
    expect(await notificationTexts(owner)).toEqual([]);
  });

  test('can be replayed, can follow a block, is never overwritten, and outlives its subject', async () => {
    const [reporter, owner] = await crowd(server, 2);
    const pet = await owner.addPet();
    await reporter.call(api.blockOwner, about(owner));
    const input = reportOf('pet', pet, { id: randomUUID() });
    expect(await reporter.call(api.reportAbuse, input)).toEqual(await reporter.call(api.reportAbuse, input));
    server.skip(1000);
    await reporter.call(api.reportAbuse, reportOf('pet', pet, { reason: 'other' }));
    await owner.call(api.deletePet, about(pet));

    expect((await listing()).match(new RegExp(`@${owner.handle}: [^,]+`, 'g'))).toEqual([
      `@${owner.handle}: Something else`,
      `@${owner.handle}: Scam or spam`,
    ]);
    expect((await reporter.callForError(api.reportAbuse, reportOf('owner', owner, { id: input.body.id }))).code).toBe(
      'id_taken',
    );
  });

  test('keeps the reported words, outlives its reporter without their name, and goes with the reported member', async () => {
    const [reporter, owner] = await crowd(server, 2);
    await owner.call(api.updateMe, { body: { bio: 'Puppies by post' } });
    await owner.call(api.blockOwner, about(reporter));
    await reporter.call(api.reportAbuse, reportOf('owner', { id: `@${owner.handle}` }));
    await owner.call(api.updateMe, { body: { bio: 'Nothing to see' } });

    await reporter.call(api.deleteMe);
    for (let look = 0; look < 2; look++) {
      expect(await listing()).toContain(`@${owner.handle}: Scam or spam, reported by a former member`);
      expect(await listing()).toContain('Puppies by post');
      await server.jobsDone();
    }
    await owner.call(api.deleteMe);
    await server.jobsDone();
    expect(await server.services.db.run(sql`select from abuse_reports where owner_id = ${owner.id}`)).toBe(0);
  });

  test('is refused for oneself, for what is missing or private, and without a reason', async () => {
    const [reporter, owner] = await crowd(server, 2);
    const privatePhoto = await uploadPhoto(owner, (await owner.addPet()).id, { purpose: 'health' });
    const statusOf = async (input) => (await reporter.callForError(api.reportAbuse, input)).status;

    expect(await statusOf(reportOf('owner', reporter))).toBe(409);
    expect(await statusOf(reportOf('pet', owner))).toBe(404);
    expect(await statusOf(reportOf('media', privatePhoto))).toBe(404);
    expect(await statusOf(reportOf('owner', owner, { reason: undefined }))).toBe(400);
  });

  test("has a note that stays on one line of the operator's terminal", async () => {
    const [reporter, owner] = await crowd(server, 2);
    const { id } = await reporter.call(api.reportAbuse, reportOf('owner', owner));
    // New text loses these marks on its way in, but a note that 1.0.0 stored can hold them.
    const note = 'one\ntwo\u009b31m\u202eend';
    await server.services.db.run(sql`update abuse_reports set note = ${note} where id = ${id}`);
    expect(await listing()).toContain('"one\\ntwo\\u{9b}31m\\u{202e}end"');
  });
});

test('a burst is five vouches from new accounts within 24 hours', async () => {
  const [sudden, gradual, popular, ...settled] = await crowd(server, 8);
  server.skip(8 * DAY);
  const newcomers = await crowd(server, 5);
  await vouchFor(popular, settled);
  await vouchFor(sudden, newcomers);
  for (const newcomer of newcomers) {
    server.skip(7 * HOUR);
    await vouchFor(gradual, [newcomer]);
  }

  const text = await listing();
  expect(text).toContain(`7 days old: 1\n`);
  expect(text).toContain(`@${sudden.handle}: 5 vouches in 24 hours`);
  for (const { handle } of newcomers) expect(text).toContain(`@${handle}`);
  expect(await listing(1)).not.toContain(sudden.handle);

  await hideMember(server.services, newcomers[0].id, 'suspension');
  expect(await listing()).not.toContain(sudden.handle);
});
