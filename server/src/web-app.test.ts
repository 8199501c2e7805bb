import { expect, test } from 'vitest';
import { serverForSuite } from './testing/suite';

const server = serverForSuite();

test('the root leads to the app', async () => {
  const { headers } = await fetch(server.url, { redirect: 'manual' });
  expect(headers.get('location')).toBe('/app/');
});

test.each(['/app/', '/app/pet/some-id', '/app/magic'])(
  '%s runs only its own scripts, and no other site can frame it',
  async (path) => {
    const { headers } = await fetch(server.url + path);
    const policy = headers.get('content-security-policy').split(';');
    expect(policy).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self'",
        "object-src 'none'",
        "frame-ancestors 'self'",
      ]),
    );
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  },
);

test.each(['../package.json', '..%2fpackage.json', '%2e%2e/package.json', '%00', '%'])(
  '/app/%s reaches nothing outside the web build',
  async (path) => {
    const { statusCode, body } = await server.app.inject(`/app/${path}`);
    expect(statusCode).toBeLessThan(500);
    expect(body).not.toContain('"dependencies"');
  },
);
