import { CLIENT_ID_HEADER, socketClientId } from '@pet-social/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerEvent } from '../events';
import type { Services } from '../services';

/** The writes of this long are published together, which spares each a round trip and a commit. */
const GATHER_MS = 20;

/** Returns a function that notifies a member's other devices of a write. No response waits or fails with it. */
export function createWriteAnnouncer(
  app: FastifyInstance,
  { db, events, log }: Services,
): (request: FastifyRequest, ownerId: string) => void {
  const waiting: ServerEvent[] = [];

  function publish(): Promise<void> {
    return events
      .publish(db, waiting.splice(0))
      .catch((err) => log.warn({ err }, "Members' other devices could not be notified of writes"));
  }

  app.addHook('onClose', publish);
  return ({ headers }, ownerId) => {
    const clientId = socketClientId.safeParse(headers[CLIENT_ID_HEADER]).data;
    if (waiting.push({ type: 'wrote', ownerId, clientId }) === 1) setTimeout(publish, GATHER_MS);
  };
}
