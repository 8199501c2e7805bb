import * as z from 'zod';
import { reportState } from '../lost/report';
import { ownerNotification } from './notification';

/** The server closes a socket with this code when its session is missing or has ended. */
export const SESSION_ENDED_CLOSE_CODE = 4401;

export const socketGreeting = z.object({ token: z.string() });

export const socketEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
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
