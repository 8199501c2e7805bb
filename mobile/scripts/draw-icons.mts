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
  icon: { drawing: coloured, size: 1024, scale: 1, ground: palette.page },
  favicon: { drawing: coloured, size: 48, scale: 1.2, ground: palette.page },
  splash: { drawing: coloured, size: 512, scale: 0.85, ground: 'none' },
  // Android crops an adaptive icon to its middle.
  'android-foreground': { drawing: coloured, size: 1024, scale: 0.68, ground: 'none' },
  'android-monochrome': { drawing: mark('white', 'white'), size: 1024, scale: 0.68, ground: 'none' },
};

for (const [name, { drawing, size, scale, ground }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
    <g transform="scale(${scale})">${drawing}</g></svg>`;
  await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(`assets/${name}.png`);
}
