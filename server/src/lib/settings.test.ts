import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with no settings, or blank ones, it serves loopback from ./data with limits on', () => {
  const defaults = { HOST: '127.0.0.1', PORT: 4000, DATA_DIR: resolve('data'), RATE_LIMITS: true, IN_MEMORY: false };
  expect(readSettings({})).toMatchObject(defaults);
  expect(readSettings({ PORT: '', DATABASE_URL: '', SMTP_URL: '' })).toEqual(readSettings({}));
});

test.each([
  [{ PORT: 'eighty' }, 'PORT: must be a port number'],
  [{ PORT: '70000' }, 'PORT: must be a port number'],
  [{ PUBLIC_URL: 'pets.example.test' }, 'PUBLIC_URL: must be an http or https address'],
  [{ PRIVACY_URL: 'javascript:alert(1)' }, 'PRIVACY_URL: must be an http or https address'],
  [{ DATABASE_URL: 'mysql://pets' }, 'DATABASE_URL: must start with postgres://'],
  [{ SMTP_URL: 'mail.example.test' }, 'SMTP_URL: must start with smtp://'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY: must be IP addresses'],
  [{ TRUST_PROXY: '1' }, 'TRUST_PROXY: must be IP addresses'],
  [{ S3_BUCKET: 'pets' }, 'set all or none of'],
  [{ IN_MEMORY: '1', DATABASE_URL: 'postgres://pets' }, 'IN_MEMORY: cannot be combined with DATABASE_URL'],
])('%j is refused', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test('every bad setting is named at once, and no value is repeated', () => {
  expect(() => readSettings({ DATABASE_URL: 'secret', SMTP_URL: 'secret' })).toThrow(
    /^DATABASE_URL: must start with postgres:\/\/\nSMTP_URL: must start with smtp:\/\/ or smtps:\/\/$/,
  );
});
