// `npm run dev`: the server and Expo's development server, each reloading as its source changes. A proxy puts both on
// one port, because the web app calls the address that it was loaded from.
import { api } from '@pet-social/domain';
import getPort from 'get-port';
import { createProxyServer } from 'httpxy';
import { createServer, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { readSettings } from '../server/src/lib/settings';
import { run } from './lib/run.js';

const { HOST, PORT } = readSettings(process.env);
const address = `http://${HOST}:${PORT}`;
const [serverPort, expoPort] = [await getPort(), await getPort()];

const firstSegment = (path: string): string | undefined => path.split(/[/?]/)[1];
const SERVER_PATHS = new Set([...Object.values(api).map(({ path }) => firstSegment(path)), 'ws', 'openapi.json']);

/** In development Expo serves screens from the root, where a screen such as /me meets the route of the same name. */
function targetOf({ url = '/', headers }: IncomingMessage): { target: string } {
  const isScreen = headers['sec-fetch-dest'] === 'document' && url.split('/').length <= 2 && !url.includes('.');
  const isForServer = SERVER_PATHS.has(firstSegment(url)) && !isScreen;
  return { target: isForServer ? `http://127.0.0.1:${serverPort}` : `http://localhost:${expoPort}` };
}

const proxy = createProxyServer();
createServer((request, response) => {
  // Links in mail are written for the built app.
  const screen = request.url?.match(/^\/app(\/.*)?$/);
  if (screen) return response.writeHead(302, { location: screen[1] ?? '/' }).end();
  proxy.web(request, response, targetOf(request)).catch(() => response.destroy());
})
  .on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, targetOf(request), head).catch(() => socket.destroy());
  })
  .listen(PORT, HOST)
  .unref();

console.log(`Open ${address}, not the inner ports below. The first page takes a moment to build.`);
const server = run(['tsx', 'watch', '--clear-screen=false', 'server/src/main.ts', ...process.argv.slice(2)], {
  env: { HOST: '127.0.0.1', PORT: String(serverPort), PUBLIC_URL: address },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = run(['expo', 'start', '--localhost', '--port', String(expoPort)], {
  cwd: 'mobile',
  // Headless keeps Expo from downloading its phone debugger.
  env: { EXPO_UNSTABLE_HEADLESS: '1' },
  stdio: ['ignore', 'inherit', 'inherit'],
});
// Neither is of use without the other. The signal reaches both through `run`.
await Promise.race([server, expo]).catch((error) => console.error(error.message));
process.kill(process.pid);
