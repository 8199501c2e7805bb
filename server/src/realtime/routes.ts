import websocket from '@fastify/websocket';
import {
  HEARTBEAT_MS,
  SESSION_ENDED_CLOSE_CODE,
  socketGreeting,
  type SocketEvent,
  type SocketGreeting,
} from '@pet-social/domain';
import type { RawData, WebSocket } from 'ws';
import type { Area } from '../lib/http/serve';
import { askToReconnect, Hub } from './hub';

export const MAX_MESSAGE_BYTES = 1024;
const GREETING_TIMEOUT_MS = 5000;
const POLICY_CLOSE_CODE = 1008;

function parseGreeting(message: RawData): SocketGreeting | undefined {
  try {
    return socketGreeting.parse(JSON.parse(String(message)));
  } catch {
    return undefined;
  }
}

/** Drops a socket that has not replied to one ping by the time of the next. */
function keepAlive(socket: WebSocket): void {
  let gotPong = true;
  const heartbeat = setInterval(() => {
    if (!gotPong) return socket.terminate();
    gotPong = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('pong', () => (gotPong = true)).once('close', () => clearInterval(heartbeat));
}

/** An app cannot see pings, so it needs a message by which to notice a dead socket. */
function sendHeartbeats(socket: WebSocket): void {
  const heartbeat = setInterval(
    () => socket.send(JSON.stringify({ type: 'heartbeat' } satisfies SocketEvent)),
    HEARTBEAT_MS,
  );
  socket.once('close', () => clearInterval(heartbeat));
}

export const realtime: Area = {
  routes({ app, services, findSession }) {
    const hub = new Hub(services, findSession);

    function greet(socket: WebSocket): void {
      const silence = setTimeout(() => socket.close(POLICY_CLOSE_CODE, 'No token was sent.'), GREETING_TIMEOUT_MS);
      socket.once('close', () => clearTimeout(silence));
      socket.once('message', (message) => {
        clearTimeout(silence);
        const greeting = parseGreeting(message);
        if (!greeting?.token)
          return socket.close(SESSION_ENDED_CLOSE_CODE, 'The first message must be {"token": "…"}.');
        if (greeting.clientId) sendHeartbeats(socket);
        hub.admit(socket, greeting).catch((err) => {
          services.log.warn({ err }, 'A socket could not be checked');
          askToReconnect(socket);
        });
      });
      keepAlive(socket);
    }

    app.register(async (sockets) => {
      await sockets.register(websocket, {
        options: { maxPayload: MAX_MESSAGE_BYTES },
        // ws has already begun to close the socket, with a code that names the client's fault.
        errorHandler: (err) => services.log.debug({ err }, 'A socket broke the protocol'),
        preClose(done) {
          for (const socket of sockets.websocketServer.clients) socket.terminate();
          sockets.websocketServer.close(() => done());
        },
      });
      sockets.get('/ws', { websocket: true }, greet);
    });
  },
};
