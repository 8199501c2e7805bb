import pino, { type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

export function createLog(settings: Settings, to: DestinationStream = pino.destination({ sync: false })): Logger {
  // A database error's detail quotes the row, and its client holds the connection's password.
  return pino({ level: settings.LOG_LEVEL, base: null, redact: ['err.detail', 'err.client'] }, to);
}
