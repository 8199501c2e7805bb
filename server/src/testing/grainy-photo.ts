// Drawn pictures compress to almost nothing. These have a photo's mix of broad colour, detail and sensor grain, so
// that they cost what a phone's pictures cost to convert and to fetch.
import { createCipheriv, hash } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';

/** How many random spots lie across the picture in each layer, and how strongly the layer shows. */
const LAYERS = [
  { across: 24, opacity: 0.35 },
  { across: 110, opacity: 0.22 },
  { across: 450, opacity: 0.18 },
  { across: Infinity, opacity: 0.1 },
];

function noise(seed: string, width: number, height: number, channels: 1 | 3): Sharp {
  const stream = createCipheriv('aes-256-ctr', hash('sha256', seed, 'buffer'), Buffer.alloc(16));
  return sharp(stream.update(Buffer.alloc(width * height * channels)), { raw: { width, height, channels } });
}

/** A JPEG that is the same for the same seed. The default size is what the app uploads. */
export async function makeGrainyPhoto(seed: number, { width = 2048, height = 1536 } = {}): Promise<Buffer> {
  const layers = LAYERS.map(async ({ across, opacity }) => {
    const spots = Math.min(across, width);
    const layer = noise(`${seed} ${across}`, spots, Math.ceil((spots * height) / width), 1);
    const input = await layer.resize(width, height).toColourspace('srgb').ensureAlpha(opacity).raw().toBuffer();
    return { input, raw: { width, height, channels: 4 as const } };
  });
  return noise(`${seed}`, 5, 4, 3)
    .resize(width, height, { fit: 'fill' })
    .composite(await Promise.all(layers))
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** A GIF of grainy frames, which is the slowest kind of picture to convert. Each frame adds about 0.25 MB. */
export async function makeGrainyGif(frameCount: number): Promise<Buffer> {
  const frames = Array.from({ length: frameCount }, (_, seed) => makeGrainyPhoto(seed, { width: 640, height: 480 }));
  return sharp(await Promise.all(frames), { join: { animated: true } })
    .gif({ effort: 1 })
    .toBuffer();
}
