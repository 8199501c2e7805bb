import { Argument, program } from 'commander';
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { readSettings } from '../server/src/lib/settings';
import { run } from './lib/run.js';

program
  .name('npm run phone --')
  .description('Starts the server on your local network, and shows a QR code that opens the app on a phone.')
  .addArgument(new Argument('[server]', 'your own data, or made-up data').choices(['serve', 'demo']).default('serve'))
  .parse();

function localAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address;
  return address ?? program.error('This computer is on no network that a phone could reach.');
}

/** Returns its address. */
function startServer(): string {
  const env = { ...process.env, HOST: process.env.HOST ?? localAddress(), LOG_LEVEL: 'warn' };
  const { HOST, PORT, PUBLIC_URL } = readSettings(env);
  const command = ['server/dist/main.js', ...program.processedArgs];
  const server = spawn(process.execPath, command, { env, stdio: ['ignore', 'inherit', 'inherit'] });
  process.once('exit', () => server.kill());
  // Expo stops with this process, since it is of no use without the server.
  server.once('exit', () => process.kill(process.pid)).unref();
  return PUBLIC_URL ?? `http://${HOST}:${PORT}`;
}

const EXPO_PUBLIC_SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? startServer();
const sdk = parseInt(createRequire(import.meta.url)('expo/package.json').version);
console.log(`
In a phone's browser, with nothing to install:  ${EXPO_PUBLIC_SERVER_URL}/app

The QR code below needs Expo Go for SDK ${sdk}. The one in the stores may be for another SDK.
  Android   https://expo.dev/go
  iPhone    https://sign.expo.dev, then "npx expo login" with the account that Expo Go uses
`);
await run(['expo', 'start', '--go'], { cwd: 'mobile', env: { EXPO_PUBLIC_SERVER_URL } });
