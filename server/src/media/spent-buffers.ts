import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const BYTES_BETWEEN_COLLECTIONS = 4_000_000;

setFlagsFromString('--expose-gc');
const collect = runInNewContext('gc') as NodeJS.GCFunction;

/**
 * A function to call with each buffer that is done with. However well a file is streamed, V8 lets some 60 MB of
 * them pile up before it frees any, so this asks it sooner. Buffers that live only a moment need only a minor sweep.
 */
export function freeSpentBuffers(sweep: 'minor' | 'full'): (buffer: Uint8Array) => void {
  let spentBytes = 0;
  return ({ length }) => {
    spentBytes += length;
    if (spentBytes < BYTES_BETWEEN_COLLECTIONS) return;
    spentBytes = 0;
    if (sweep === 'minor') collect({ type: 'minor' });
    else collect();
  };
}
