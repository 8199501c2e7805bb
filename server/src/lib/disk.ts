// Watches the disk under DATA_DIR, so that uploads stop long before the database runs out of room.
import { existsSync, statfsSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Logger } from 'pino';
import { diskFull } from './http/errors';
import type { Settings } from './settings';

const MEGABYTE = 1_000_000;
/** Uploads and backups leave this much for the database. */
export const RESERVE_BYTES = 100 * MEGABYTE;
/** With less than two of its log files' worth, the embedded database takes no more edits. */
export const MIN_DATABASE_BYTES = 34 * MEGABYTE;

export type DiskLevel = 'ok' | 'low' | 'full';

export interface Disk {
  /** `low` stops uploads, and `full` stops edits too. A change is logged. */
  level(): DiskLevel;
  /** Sets room aside for an upload or throws a 507. Returns the function that frees it. */
  claim(bytes: number): () => void;
}

export const DISK_NOTICES: Record<DiskLevel, string> = {
  ok: 'The disk has room again.',
  low: 'The disk is nearly full, so uploads are stopped. Free some space in DATA_DIR.',
  full: 'The disk is full, so uploads and edits are stopped. Free some space in DATA_DIR.',
};

export const NO_ROOM_TO_START = 'The disk is full. Free some space in DATA_DIR, then try again.';

/** On the disk that holds `folder`, or will once it is made. */
export function freeBytes(folder: string): number {
  if (!existsSync(folder) && dirname(folder) !== folder) return freeBytes(dirname(folder));
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

export function watchDisk({ DATA_DIR, DATABASE_URL, IN_MEMORY }: Settings, log: Logger): Disk {
  if (IN_MEMORY) return { level: () => 'ok', claim: () => () => undefined };
  let lastLevel: DiskLevel = 'ok';
  let claimed = 0;

  function measure(): number {
    const free = freeBytes(DATA_DIR);
    const level = free >= RESERVE_BYTES ? 'ok' : free >= MIN_DATABASE_BYTES || DATABASE_URL ? 'low' : 'full';
    if (level !== lastLevel) log[level === 'ok' ? 'info' : 'error']({ freeBytes: free }, DISK_NOTICES[level]);
    lastLevel = level;
    return free;
  }

  return {
    level() {
      measure();
      return lastLevel;
    },
    claim(bytes) {
      if (measure() - claimed - bytes < RESERVE_BYTES) throw diskFull('this file');
      claimed += bytes;
      return () => (claimed -= bytes);
    },
  };
}
