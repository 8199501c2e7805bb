import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import type { Services } from '../lib/services';
import { StartupError } from '../lib/startup-error';
import { runCommand, type CommandCall, type Outcome } from './run-command';

// Only one process can open the embedded database, so while the server runs, commands are sent to it.
// It listens on loopback, and obeys only whoever can read the key that it leaves in DATA_DIR.

const KEY_BYTES = 32;
const KEY_TIMEOUT_MS = 5000;
const doorFile = (dataDir: string): string => join(dataDir, 'admin.json');

async function obey(services: Services, key: Buffer, socket: Socket): Promise<void> {
  await once(socket, 'readable', { signal: AbortSignal.timeout(KEY_TIMEOUT_MS) });
  const shown: Buffer | null = socket.read(KEY_BYTES);
  if (shown?.length !== KEY_BYTES || !timingSafeEqual(shown, key)) throw new Error('The key is wrong');
  const call = (await json(socket.iterator({ destroyOnReturn: false }))) as CommandCall;
  socket.end(JSON.stringify(await runCommand(services, call)));
}

/** Returns the function that closes the channel. */
export async function openAdminChannel(services: Services): Promise<() => Promise<void>> {
  const key = randomBytes(KEY_BYTES);
  const listener = createServer({ allowHalfOpen: true }, (socket) => {
    socket.on('error', (err) => services.log.warn({ err }, 'An admin command was dropped'));
    obey(services, key, socket).catch((error) => socket.destroy(error));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const file = doorFile(services.settings.DATA_DIR);
  const { port } = listener.address() as AddressInfo;
  await writeFile(file, JSON.stringify({ port, key: key.toString('hex') }), { mode: 0o600 });
  return async () => {
    await rm(file, { force: true });
    await once(listener.close(), 'close');
  };
}

export async function sendToServer(dataDir: string, call: CommandCall): Promise<Outcome> {
  try {
    const { port, key } = JSON.parse(await readFile(doorFile(dataDir), 'utf8'));
    const socket = connect(port, '127.0.0.1');
    socket.end(Buffer.concat([Buffer.from(key, 'hex'), Buffer.from(JSON.stringify(call))]));
    return JSON.parse(await text(socket));
  } catch (cause) {
    throw new StartupError(`Another process is using ${dataDir}, and did not respond. Try again in a moment.`, {
      cause,
    });
  }
}
