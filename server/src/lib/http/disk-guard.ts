import { api, MEDIA_LIMITS, type Endpoint } from '@pet-social/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Disk } from '../disk';
import { diskFull } from './errors';

/** For a moment an upload is on disk as it came, as it was cleaned and as it is stored. */
const COPIES_OF_AN_UPLOAD = 3;

/** Reading needs a session, and deleting makes room. */
function worksOnFullDisk(endpoint: Endpoint): boolean {
  return ['GET', 'DELETE'].includes(endpoint.method) || endpoint === api.logIn || endpoint === api.logOut;
}

/** Refuses a request that the disk has no room for, before its body is read. */
export function requireRoom(disk: Disk, endpoint: Endpoint, request: FastifyRequest, reply: FastifyReply): void {
  if (endpoint.form) {
    // A sender who has already left would never free the claim.
    if (reply.raw.destroyed) return;
    const bytes = Math.min(Number(request.headers['content-length'] ?? Infinity), MEDIA_LIMITS.bytes);
    reply.raw.once('close', disk.claim(COPIES_OF_AN_UPLOAD * bytes));
  } else if (!worksOnFullDisk(endpoint) && disk.level() === 'full') {
    throw diskFull('this change');
  }
}
