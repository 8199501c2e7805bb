import type { Endpoint, EndpointResponse, ParsedInput } from '@pet-social/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { FindSession, Session } from './session';
import type { AdminCommand } from '../admin-command';
import type { Backfill } from '../database/backfills';
import type { Job } from '../jobs';
import type { Services } from '../services';
import type { Viewer } from '../viewer';
import { createWriteAnnouncer } from './announce-writes';
import { requireRoom } from './disk-guard';
import { parseInput } from './problems';
import { HttpError, signedOut } from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

type Caller<E extends Endpoint> = E extends { access: 'visitor' }
  ? unknown
  : E extends { access: 'account' }
    ? { session: Session }
    : { session: Session; viewer: Viewer };

type Call<E extends Endpoint> = ParsedInput<E> & Caller<E> & { request: FastifyRequest; reply: FastifyReply };

export type Serve = <E extends Endpoint>(endpoint: E, handler: (call: Call<E>) => Promise<EndpointResponse<E>>) => void;

export interface RouteContext {
  serve: Serve;
  services: Services;
  app: FastifyInstance;
  findSession: FindSession;
}

/** One part of the product. */
export interface Area {
  routes?(context: RouteContext): void;
  jobs?: Job[];
  backfills?: Backfill[];
  commands?: AdminCommand[];
}

/** Binds handlers to endpoints: the caller and the request are checked first, and the response is shaped last. */
export function createServe(app: FastifyInstance, services: Services, findSession: FindSession): Serve {
  const { clock, disk } = services;
  const announceWrite = createWriteAnnouncer(app, services);
  app.decorateRequest('session', null);

  async function requireSession(request: FastifyRequest, { access }: Endpoint): Promise<void> {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await findSession(token));
    if (!session) throw signedOut();
    if (!access && !session.ownerId)
      throw new HttpError(403, 'setup_required', 'Finish setting up your profile first.');
    request.session = session;
  }

  return (endpoint, handler) => {
    const responseSchema = endpoint.response && z.compile(endpoint.response);
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      // Before the body is read, so that a visitor cannot make the server take an upload.
      async onRequest(request, reply) {
        if (endpoint.access !== 'visitor') await requireSession(request, endpoint);
        requireRoom(disk, endpoint, request, reply);
      },
      async handler(request, reply) {
        const { session } = request;
        const response = await handler({
          request,
          reply,
          session,
          viewer: { id: session?.ownerId, now: clock() },
          params: endpoint.params && parseInput(endpoint.params, request.params),
          query: endpoint.query && parseInput(endpoint.query, request.query),
          body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
        } as unknown as Call<typeof endpoint>);
        if (endpoint.method !== 'GET' && session?.ownerId) announceWrite(request, session.ownerId);
        // A handler that streams a file has sent its own response.
        if (reply.raw.headersSent) return reply;
        reply.header('cache-control', 'no-store');
        if (!responseSchema) return reply.code(204).send();
        return reply.code(endpoint.status ?? 200).send(responseSchema.parse(response));
      },
    });
  };
}
