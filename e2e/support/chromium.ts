import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The Chromium that `CHROMIUM_PATH` names, or the one on `PATH`. Undefined leaves Playwright to use its own. */
export function chromiumPath(): string | undefined {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  return process.env.CHROMIUM_PATH ?? folders.map((folder) => join(folder, 'chromium')).find(existsSync);
}
