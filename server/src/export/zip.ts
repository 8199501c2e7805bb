import { addAbortSignal, type PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  content: Readable;
  mtime: Date;
  compress: boolean;
}

/**
 * Asks for each entry only when the one before has been read, so a slow client holds one file open and none in memory.
 * A failure destroys the stream, so that a part of the archive never passes for the whole.
 */
export function zipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const closed = new AbortController();
  output.once('close', () => closed.abort());
  zip.on('error', (error) => output.destroy(error));

  async function fill(): Promise<void> {
    for await (const { name, content, ...options } of entries) {
      zip.addReadStream(content, name, options);
      await finished(addAbortSignal(closed.signal, content));
    }
    zip.end();
  }

  fill().catch((error) => output.destroy(error));
  return output;
}
