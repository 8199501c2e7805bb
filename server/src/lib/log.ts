import pino, { type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** A write for each request would cost a good part of what the request does. */
const BUFFERED = { sync: false, minLength: 8192, periodicFlush: 250 };

const MAX_UNWRITTEN_BYTES = 4 * 1024 * 1024;

/** When the log's own disk is full, lines wait and are then dropped. An error event with no listener would end the server. */
function standardOutput(): DestinationStream {
  return pino.destination({ ...BUFFERED, maxLength: MAX_UNWRITTEN_BYTES }).on('error', () => undefined);
}

export function createLog(settings: Settings, to: DestinationStream = standardOutput()): Logger {
  // A database error's detail quotes the row, and its client holds the connection's password.
  return pino({ level: settings.LOG_LEVEL, base: null, redact: ['err.detail', 'err.client'] }, to);
}
