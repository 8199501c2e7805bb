// Decodes one HEIC photo and ends. The decoder is WebAssembly, which would block the server and never return memory.
import libheif from 'libheif-js/wasm-bundle.js';
import { readFileSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';

const images = new libheif.HeifDecoder().decode(readFileSync(workerData as string));
const image = images.find((each) => each.is_primary());
if (!image) throw new Error('The file holds no picture');

const [width, height] = [image.get_width(), image.get_height()];
const data = new Uint8ClampedArray(width * height * 4);
image.display({ data, width, height }, (pixels) => {
  if (!pixels) throw new Error('The picture could not be decoded');
  parentPort?.postMessage(pixels, [data.buffer]);
});
