import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { palette } from '../../packages/kit/src/tokens';

/** A paw inside a ring that is nearly full, like a profile's completeness. */
function mark(paw: string, ring: string): string {
  const toe = (x: number, y: number, tilt: number): string =>
    `<ellipse rx="46" ry="64" transform="translate(${x} ${y}) rotate(${tilt})"/>`;
  return `
    <circle r="360" fill="none" stroke="${ring}" stroke-width="56" stroke-linecap="round"
      stroke-dasharray="1923 2262" transform="rotate(-90)"/>
    <g fill="${paw}">
      ${toe(-168, -36, -26)} ${toe(-62, -138, -9)} ${toe(62, -138, 9)} ${toe(168, -36, 26)}
      <path d="M0-24C62-24 78 34 118 74C166 122 138 192 76 192C46 192 28 178 0 178
        C-28 178-46 192-76 192C-138 192-166 122-118 74C-78 34-62-24 0-24Z"/>
    </g>`;
}

const coloured = mark(palette.bright, palette.action);

const ICONS = {
  'assets/icon': { drawing: coloured, size: 1024, scale: 1, ground: palette.page },
  'assets/favicon': { drawing: coloured, size: 48, scale: 1.2, ground: palette.page },
  'assets/splash': { drawing: coloured, size: 512, scale: 0.85, ground: 'none' },
  // Android crops an adaptive icon to its middle.
  'assets/android-foreground': { drawing: coloured, size: 1024, scale: 0.68, ground: 'none' },
  'assets/android-monochrome': { drawing: mark('white', 'white'), size: 1024, scale: 0.68, ground: 'none' },
  // The ring lies inside the circle that a maskable icon must keep to.
  'public/icon-192': { drawing: coloured, size: 192, scale: 0.9, ground: palette.page },
  'public/icon-512': { drawing: coloured, size: 512, scale: 0.9, ground: palette.page },
};

for (const [name, { drawing, size, scale, ground }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
    <g transform="scale(${scale})">${drawing}</g></svg>`;
  await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(`${name}.png`);
}

// What lets a browser put the web build on a home screen.
const manifest = {
  id: '/app',
  name: 'Pet Social Profile',
  short_name: 'Pet Social',
  start_url: '/app/',
  scope: '/app',
  display: 'standalone',
  background_color: palette.page,
  theme_color: palette.page,
  icons: [192, 512].map((size) => ({
    src: `icon-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
};
await writeFile('public/manifest.webmanifest', `${JSON.stringify(manifest, null, 2)}\n`);
