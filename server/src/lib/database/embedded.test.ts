import { api } from '@pet-social/domain';
import fs from 'node:fs';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { folderForTest } from '../../testing/storage';
import { serverForTest } from '../../testing/suite';
import { openDurably } from './pglite';
import { tidyDatabase } from './upkeep';

describe.skipIf(process.env.TEST_DATABASE_URL)('the embedded database', () => {
  test('flushes its log to disk before each commit returns', async () => {
    const folder = join(await folderForTest(), 'database');
    const postgres = await openDurably(folder, []);
    onTestFinished(() => postgres.close());
    await postgres.exec('create table notes (text text)');
    const logFiles = fs
      .readdirSync(join(folder, 'pg_wal'))
      .map((name) => fs.statSync(join(folder, 'pg_wal', name)).ino);
    const fsync = vi.spyOn(fs, 'fsyncSync');

    for (let commit = 0; commit < 10; commit++) {
      fsync.mockClear();
      await postgres.exec(`insert into notes values ('kept')`);
      expect(logFiles).toContain(fs.fstatSync(fsync.mock.lastCall[0]).ino);
    }
  });

  test('is vacuumed on a schedule, so that edits reuse the space of old rows', async () => {
    const { services, member } = await serverForTest();
    const { db } = services;
    await expect.poll(() => db.run(sql`select from recurring_jobs where name = ${tidyDatabase.name}`)).toBe(1);
    const owner = await member();
    await owner.addPet();
    await db.query({ text: `do $$ begin for n in 1..2000 loop update pets set bio = n; end loop; end $$` });
    const size = async () => (await db.one(sql`select pg_relation_size('pets') as bytes`)).bytes;
    const bloated = await size();

    await tidyDatabase.run(services, {});
    await db.query({ text: `do $$ begin for n in 1..1000 loop update pets set bio = n; end loop; end $$` });
    expect(await size()).toBeLessThanOrEqual(bloated);
    expect(await db.one(sql`select reltuples from pg_class where relname = 'pets'`)).toEqual({ reltuples: 1 });
    expect((await owner.call(api.listMyPets)).items).toHaveLength(1);
  });

  // A data folder opens only under the catalogue version that made it. A release that changes this must convert the folder.
  test('is the PostgreSQL version that existing data folders were made by', async () => {
    const { db } = (await serverForTest()).services;
    const { version } = await db.one(sql`select catalog_version_no as version from pg_control_system()`);
    expect(version).toBe(202_610_061);
  });
});
