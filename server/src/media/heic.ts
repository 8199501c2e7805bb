import type { Pixels } from 'libheif-js/wasm-bundle.js';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Sharp } from 'sharp';
import { HEIC_THREAD_FILE } from '../paths';
import { loadSharp } from './sharp';

const TIME_LIMIT_MS = 120_000;

/** sharp reads a HEIC file's header but has no decoder for its pixels. */
export async function decodeHeic(path: string): Promise<Sharp> {
  const sharp = await loadSharp();
  // The decoder prints its complaints, which must stay out of the log.
  const thread = new Worker(HEIC_THREAD_FILE, { workerData: path, execArgv: [], stdout: true, stderr: true });
  try {
    const [pixels] = await once(thread, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
    const { data, width, height } = pixels as Pixels;
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await thread.terminate();
  }
}
