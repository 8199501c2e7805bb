import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from './settings';

const outboxOf = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'outbox');
const recipientMark = (address: string): string => hash('sha256', address).slice(0, 16);

/** A file's name holds its time and a mark of its recipient, so that it can be removed without being read. */
export async function writeToOutbox(settings: Settings, to: string, message: string): Promise<void> {
  await mkdir(outboxOf(settings), { recursive: true, mode: 0o700 });
  const name = `${Date.now()}-${recipientMark(to)}-${randomUUID().slice(0, 8)}.eml`;
  await writeFile(join(outboxOf(settings), name), message, { mode: 0o600 });
}

async function discard(settings: Settings, matches: (name: string) => boolean): Promise<void> {
  const outbox = outboxOf(settings);
  if (settings.IN_MEMORY || !existsSync(outbox)) return;
  for (const name of (await readdir(outbox)).filter(matches)) await rm(join(outbox, name), { force: true });
}

export function discardMailTo(settings: Settings, address: string): Promise<void> {
  return discard(settings, (name) => name.includes(recipientMark(address)));
}

export function discardMailBefore(settings: Settings, time: Date): Promise<void> {
  return discard(settings, (name) => parseInt(name) < time.getTime());
}
