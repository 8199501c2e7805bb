import { api, endpointPath, problemDetails } from '@pet-social/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { ENDPOINTS, populate, validRequest } from './testing/every-route';
import { fileForm } from './client/uploads';
import { makeClip, makePhoto } from './testing/media';
import { mixedChanges, ODD_CURSORS, oddValues } from './testing/odd-values';
import { serverForSuite } from './testing/suite';

// A request that hangs fails its test at the runner's time limit.
const server = serverForSuite({ IN_MEMORY: '0' });
const SEED = 20_270_106;
const PARTS = ['params', 'query', 'body', 'form'];

const fieldsOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties ?? {};

/** An address or a form holds only well-formed text, and Node refuses a very long address before any route sees it. */
const asText = (value) =>
  (typeof value === 'string' ? value : `${JSON.stringify(value)}`).slice(0, 1500).toWellFormed();

function changed(world, valid, part, changes) {
  if (part === 'body') return { ...valid, body: { ...valid.body, ...changes } };
  const texts = Object.fromEntries(Object.entries(changes).map(([name, value]) => [name, asText(value)]));
  return part === 'form'
    ? { ...valid, body: fileForm(world.photo, texts) }
    : { ...valid, [part]: { ...valid[part], ...texts } };
}

async function expectHandled(response, what) {
  const text = await response.text();
  expect(response.status, `${JSON.stringify(what).slice(0, 300)} got ${text.slice(0, 200)}`).toBeLessThan(500);
  if (!response.ok) expect(problemDetails.parse(JSON.parse(text)).detail).not.toBe('');
}

describe('wrong and odd values never cause a server error', () => {
  test.each(ENDPOINTS.filter(([, endpoint]) => PARTS.some((part) => endpoint[part])))('%s', async (name, endpoint) => {
    const world = await populate(server.url);
    const ids = [...Object.values(world.ids), world.sparePetId, world.owner.id];
    const { caller, ...valid } = validRequest(world, name);

    for (const part of PARTS.filter((each) => endpoint[each]).reverse()) {
      const fields = fieldsOf(endpoint[part]);
      const oneAtATime = Object.entries(fields).flatMap(([field, schema]) =>
        [...oddValues(schema), ...(field === 'cursor' ? ODD_CURSORS : ids)].map((value) => ({ [field]: value })),
      );
      for (const changes of [...oneAtATime, ...fc.sample(mixedChanges(fields, ids), { seed: SEED, numRuns: 15 })]) {
        await expectHandled(await caller.send(endpoint, changed(world, valid, part, changes)), { part, changes });
      }
    }
    // Whatever was accepted can be read back.
    await server.jobsDone();
    for (const [read, each] of ENDPOINTS.filter(([, { method, response }]) => method === 'GET' && response)) {
      await expectHandled(await world.friend.send(each, validRequest(world, read)), { read });
    }
    expect(server.logLines.filter((line) => line.startsWith('{"level":50'))).toEqual([]);
  });
});

const JSON_TYPE = 'application/json';
const BROKEN_BODIES = [
  [JSON_TYPE, '{"name":'],
  [JSON_TYPE, '"text"'],
  [JSON_TYPE, '[1]'],
  [JSON_TYPE, '{"__proto__":{"admin":true}}'],
  [JSON_TYPE, `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
  [JSON_TYPE, Uint8Array.of(0xff, 0xfe, 0x7b)],
  ['text/plain', 'text'],
  ['application/xml', '<pet/>'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=edge',
    '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
  ],
];

test('broken and oversize bodies are refused on every route that takes one', async () => {
  const world = await populate(server.url);
  for (const [name, endpoint] of ENDPOINTS.filter(([, { body, form }]) => body || form)) {
    const { caller, params } = validRequest(world, name);
    const request = (type) => ({
      method: endpoint.method,
      headers: { authorization: `Bearer ${caller.token}`, 'content-type': type },
    });
    const url = endpointPath(endpoint, params);
    for (const [type, body] of BROKEN_BODIES) {
      await expectHandled(await fetch(server.url + url, { ...request(type), body }), { name, type });
    }
    // Not over a socket, whose closing could overtake the response.
    const oversize = await server.app.inject({ ...request(JSON_TYPE), url, payload: `"${'x'.repeat(300_000)}"` });
    expect(oversize.statusCode, name).toBe(413);
  }
});

const MEDIA = [
  ...['jpeg', 'png', 'webp', 'gif', 'avif'].map((format) => [
    format,
    () => makePhoto({ format, width: 64, height: 48 }),
  ]),
  ...['mp4', 'mov', 'webm'].map((container) => [container, () => makeClip({ container, seconds: 1 })]),
];

test.each(MEDIA)('a cut-off or corrupted %s is refused, or served as a fixed type', async (_, make) => {
  const member = await server.member();
  const params = { id: (await member.addPet()).id };
  const whole = await make();
  const places = fc.sample(fc.nat(whole.length - 1), { seed: SEED, numRuns: 15, unbiased: true });
  const cutOff = [0, 12, ...places].map((length) => whole.subarray(0, length));
  const corrupted = places.map((place) => Buffer.from(whole).fill(0xff, place, Math.min(place + 4, whole.length)));

  for (const [index, file] of [whole, ...cutOff, ...corrupted].entries()) {
    const response = await member.send(api.uploadMedia, { params, body: fileForm(file) });
    await expectHandled(response, { index });
  }
  const { items } = await member.call(api.listGallery, { params });
  expect(items.length).toBeGreaterThan(0);
  for (const address of items.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl])) {
    const response = await fetch(server.url + address);
    await response.arrayBuffer();
    expect(response.headers.get('content-type')).toMatch(/^(image\/(jpeg|png|webp|gif|avif)|video\/\w+)$/);
    expect(response.headers.get('x-content-type-options')).toBe('nosniff');
  }
});
