import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ApiError } from '../api-error';
import { EditQueue, FORM_TIMEOUT_MS } from './edit-queue';

const edit = (id) => ({ id, name: 'updateMe', input: { body: { bio: id } }, label: id });
const failure = (status) => new ApiError({ status, code: 'test', detail: 'No.', errors: { bio: 'Too long.' } });
const waiting = (queue) => queue.store.getState().edits.map(({ id }) => id);

async function open({ disk = new Map(), ...options } = {}) {
  const saved = [];
  const queue = new EditQueue({
    storage: { getItem: (key) => disk.get(key) ?? null, setItem: (key, value) => disk.set(key, value) },
    key: 'edits',
    canSend: () => true,
    send: async () => 'answer',
    onSaved: ({ id }) => saved.push(id),
    ...options,
  });
  await queue.restore();
  return { queue, saved, disk };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('saves every edit once and in order, through outages and restarts', async () => {
  const events = fc.array(fc.constantFrom('edit', 'edit', 'outage', 'restart', 'wait'), { maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(events, async (steps) => {
      const [made, saved, disk] = [[], [], new Map()];
      let outages = 0;
      async function send() {
        await new Promise((resolve) => setTimeout(resolve, 700));
        if (outages > 0) throw failure(outages-- % 2 ? 0 : 503);
      }
      const start = async () => (await open({ disk, send, onSaved: ({ id }) => saved.push(id) })).queue;
      let queue = await start();
      for (const [index, step] of steps.entries()) {
        if (step === 'outage') outages++;
        if (step === 'wait') await vi.advanceTimersByTimeAsync(1000);
        if (step === 'edit') made.push(`edit ${index}`);
        if (step === 'edit') await queue.put(edit(`edit ${index}`));
        if (step !== 'restart') continue;
        queue.close();
        queue = await start();
        void queue.flush();
      }
      await vi.runAllTimersAsync();
      expect(saved).toEqual(made);
      expect(waiting(queue)).toEqual([]);
    }),
    { seed: 8, numRuns: 200 },
  );
});

it('stores an edit before sending it', async () => {
  const disk = new Map();
  const { queue } = await open({ disk, send: async () => disk.get('edits') });
  expect(await queue.submit(edit('first'))).toContain('first');
});

it('keeps a refused edit with its reason, sends the rest, and takes a fix', async () => {
  const send = vi.fn().mockRejectedValueOnce(failure(409));
  const { queue, saved } = await open({ send });
  await Promise.all([queue.put(edit('refused')), queue.put(edit('fine'))]);
  await vi.runAllTimersAsync();
  expect(saved).toEqual(['fine']);
  expect(queue.store.getState().edits).toMatchObject([{ refusal: { message: 'No.', errors: { bio: 'Too long.' } } }]);

  await queue.put(edit('refused'));
  await vi.runAllTimersAsync();
  expect(saved).toEqual(['fine', 'refused']);
});

it('hands a prompt refusal to the form instead of keeping it', async () => {
  const { queue } = await open({ send: () => Promise.reject(failure(400)) });
  await expect(queue.submit(edit('typed'))).rejects.toMatchObject({ errors: { bio: 'Too long.' } });
  expect(waiting(queue)).toEqual([]);
});

it('lets a form go at once when offline', async () => {
  const { queue } = await open({ canSend: () => false });
  expect(await queue.submit(edit('typed'))).toBeUndefined();
  expect(waiting(queue)).toEqual(['typed']);
});

it('lets a form go when the server is slow, and keeps a late refusal', async () => {
  const send = () => new Promise((_, reject) => setTimeout(reject, FORM_TIMEOUT_MS * 2, failure(409)));
  const { queue } = await open({ send });
  const outcome = queue.submit(edit('typed'));
  await vi.runAllTimersAsync();
  expect(await outcome).toBeUndefined();
  expect(queue.store.getState().edits[0].refusal.message).toBe('No.');
});

it('holds edits through a 401 for the next session', async () => {
  const ended = await open({ send: () => Promise.reject(failure(401)) });
  await ended.queue.submit(edit('kept'));
  const next = await open({ disk: ended.disk });
  await next.queue.flush();
  expect(next.saved).toEqual(['kept']);
});
