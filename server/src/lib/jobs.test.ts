import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { JOBS } from '../areas';
import { sweepFiles } from '../files/sweep';
import { DAY } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { retryFailedJobs } from './job-failures';
import { queueDueJobs } from './job-schedule';

const server = serverForSuite();

test('daily work that was missed for three nights is made up once, by one server', async () => {
  const { db } = server.services;
  const nightly = { name: 'nightly', cron: '17 3 * * *' };
  const queue = { enqueue: vi.fn() };
  const check = (time) => queueDueJobs(db, queue, [nightly], new Date(time));
  const noon = Date.parse('2027-03-01T12:00Z');

  await check(noon);
  await check(noon + DAY / 2);
  expect(queue.enqueue).toHaveBeenCalledTimes(0);
  await Promise.all([check(noon + 3 * DAY), check(noon + 3 * DAY)]);
  await check(noon + 3.5 * DAY);
  expect(queue.enqueue).toHaveBeenCalledTimes(1);
  await check('2027-03-05T03:17Z');
  expect(queue.enqueue).toHaveBeenCalledTimes(2);
});

test('a running server runs every recurring job that is overdue', async () => {
  const { db } = server.services;
  const recurring = JOBS.filter(({ cron }) => cron);
  const names = recurring.map(({ name }) => name);
  const runs = recurring.map((job) => vi.spyOn(job, 'run'));
  await expect.poll(() => db.run(sql`select from recurring_jobs where name = any (${names})`)).toBe(names.length);
  await db.run(sql`update recurring_jobs set due_at = now() - interval '9 hours'`);
  await expect.poll(() => runs.every((run) => run.mock.calls.length > 0)).toBe(true);
  await server.jobsDone();
});

test('a failing job waits longer each time, is reported, is given up, and runs again after a restart', async () => {
  const { db, jobs } = server.services;
  vi.spyOn(console, 'error').mockReturnValue();
  const run = vi.spyOn(sweepFiles, 'run').mockRejectedValue(new Error('The store is away'));
  const problems = async () => (await server.visitor.call(api.getHealth)).problems;
  const skipToTry = (tx, count) =>
    tx.run(sql`
      update pgboss.job set retry_count = ${count - 2}, started_on = now(), start_after = now()
      where name = ${sweepFiles.name}`);

  await db.transaction((tx) => jobs.enqueue(tx, sweepFiles, {}).then(() => skipToTry(tx, 10)));
  await expect.poll(() => db.run(sql`select from pgboss.job where start_after > now() + interval '8 minutes'`)).toBe(1);
  await expect.poll(problems).toEqual([{ code: 'job_failing', detail: expect.stringContaining('sweep-files') }]);

  await skipToTry(db, 28);
  await expect.poll(problems).toMatchObject([{ code: 'job_given_up' }]);
  expect(server.logLines.filter((line) => line.includes('A job failed and was given up'))).toHaveLength(1);

  run.mockRestore();
  await retryFailedJobs(db);
  await expect.poll(() => server.visitor.call(api.getHealth)).toEqual({ status: 'ok' });
});

test('a script that fails inside its own transaction leaves the connection usable', async () => {
  const { db } = server.services;
  await expect(db.query({ text: 'begin; select 1 / 0; commit' })).rejects.toThrow('division by zero');
  expect(await db.run(sql`select`)).toBe(1);
});
