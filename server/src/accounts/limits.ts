import { MAGIC_LINK_MINUTES } from '@pet-social/domain';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { RateLimit } from '../lib/rate-limits';

const MINUTE = 60;

const BUSY_NETWORK = 'There were too many tries from your network.';

export const SIGN_UPS: RateLimit = { name: 'sign-up', allowed: 300, perSeconds: 60 * MINUTE, message: BUSY_NETWORK };

export const LOG_INS: RateLimit = { name: 'log-in', allowed: 200, perSeconds: 10 * MINUTE, message: BUSY_NETWORK };

/** Counted for each network and account together, so that a stranger's guesses never lock the member out. */
export const PASSWORD_TRIES: RateLimit = {
  name: 'password',
  allowed: 15,
  perSeconds: 10 * MINUTE,
  message: 'That was too many tries. You can still sign in with a magic link.',
};

export const LINK_REQUESTS: RateLimit = { name: 'link', allowed: 300, perSeconds: 60 * MINUTE, message: BUSY_NETWORK };

/** The period is a link's lifetime, so whoever uses this up has left the member links that still work. */
export const LINKS_TO_ONE_ADDRESS: RateLimit = {
  name: 'link-to',
  allowed: 5,
  perSeconds: MAGIC_LINK_MINUTES * MINUTE,
  message: 'Several links were just sent to that address, and the newest one in your inbox works.',
};

export const CONFIRMATION_LINKS: RateLimit = {
  ...LINKS_TO_ONE_ADDRESS,
  name: 'confirmation-to',
  perSeconds: 60 * MINUTE,
};

/** The caller's IPv4 address, or the /64 of an IPv6 one, since one connection is given a whole /64. */
export function networkOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
