import pino, { type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** A write for each request would cost a good part of what the request does. */
const BUFFERED = { sync: false, minLength: 8192, periodicFlush: 250 };

export function createLog(settings: Settings, to: DestinationStream = pino.destination(BUFFERED)): Logger {
  // A database error's detail quotes the row, and its client holds the connection's password.
  return pino({ level: settings.LOG_LEVEL, base: null, redact: ['err.detail', 'err.client'] }, to);
}
