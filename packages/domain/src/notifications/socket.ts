import * as z from 'zod';
import { reportState } from '../lost/report';
import { ownerNotification } from './notification';

/** The server closes a socket with this code when its session is missing or has ended. */
export const SESSION_ENDED_CLOSE_CODE = 4401;

export const HEARTBEAT_MS = 20_000;

/** A request header. It holds the `clientId` of the sender's socket, which is then spared the `changed` event. */
export const CLIENT_ID_HEADER = 'x-client-id';
export const socketClientId = z.string().max(64);

/** Only a socket that gives a `clientId` is sent `heartbeat` and `changed`, which older clients do not know. */
export const socketGreeting = z.object({ token: z.string(), clientId: socketClientId.optional() });
export type SocketGreeting = z.infer<typeof socketGreeting>;

export const socketEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  /** The member wrote something from another device. */
  z.object({ type: z.literal('changed') }),
  z.object({ type: z.literal('notification.created'), data: ownerNotification }),
  z.object({ type: z.literal('notification.read'), data: z.object({ unreadCount: z.number() }) }),
  z.object({ type: z.literal('lost.created'), data: z.object({ id: z.string(), petId: z.string() }) }),
  z.object({
    type: z.literal('lost.closed'),
    data: z.object({ id: z.string(), petId: z.string(), state: reportState }),
  }),
  z.object({ type: z.literal('sighting.created'), data: z.object({ id: z.string(), reportId: z.string() }) }),
]);
export type SocketEvent = z.infer<typeof socketEvent>;
