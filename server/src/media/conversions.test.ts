import { setImmediate as settled } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createConversionQueue, MAX_CONVERSIONS, MAX_CONVERSIONS_PER_MEMBER } from './conversions';

function queueWithLog() {
  const queue = createConversionQueue();
  const [started, running] = [[], []];
  const add = (member) =>
    queue(member, () => new Promise((resolve, reject) => started.push(member) && running.push({ resolve, reject })));
  return { add, started, running };
}

test('two run at once, and members take turns however many files each has sent', async () => {
  const { add, started, running } = queueWithLog();
  const results = Promise.allSettled([...'aaaabbbbc'].map(add));
  for (let turn = 0; turn < 9; turn++) {
    await settled();
    expect(running.length).toBeLessThanOrEqual(2);
    running.shift()[turn === 1 ? 'reject' : 'resolve']();
  }
  expect(started.join('')).toBe('abcababab');
  expect((await results).filter(({ status }) => status === 'rejected')).toHaveLength(1);
});

test('a full queue refuses at once, says when to come back, and takes more when there is room', async () => {
  const { add, running } = queueWithLog();
  for (let count = 0; count < MAX_CONVERSIONS_PER_MEMBER; count++) void add('busy');
  await expect(add('busy')).rejects.toMatchObject({ status: 429, extras: { retryAfterSeconds: 30 } });
  for (let count = MAX_CONVERSIONS_PER_MEMBER; count < MAX_CONVERSIONS; count++) void add(`member ${count}`);
  await expect(add('late')).rejects.toMatchObject({ status: 503, extras: { retryAfterSeconds: 30 } });

  await settled();
  running.shift().resolve();
  await settled();
  expect(await Promise.race([add('busy'), settled('waiting')])).toBe('waiting');
});
