/** The one source of colour: Tailwind classes (`bg-card`, `text-quiet`) and raw values both come from here. */
export const palette = {
  page: '#0a1720',
  card: '#0e1a26',
  raised: '#152232',
  pressed: '#1a2e3c',
  chosen: '#1e3140',
  hairline: '#1a3040',
  outline: '#437da6',
  bright: '#fdf8f2',
  soft: '#a0b4c0',
  quiet: '#7c9aaa',
  action: '#77c8d1',
  leaf: '#cbe896',
  clay: '#bc8c69',
  good: '#6ad4a0',
  caution: '#e0a458',
  alarm: '#e57878',
} as const;

/** A colour that text or an icon can take. `page` is for labels on a filled ground. */
export type Tone = Exclude<keyof typeof palette, 'card' | 'raised' | 'pressed' | 'chosen' | 'hairline' | 'outline'>;

/** A colour that can also wash a ground. */
export type Accent = Exclude<Tone, 'page' | 'bright' | 'quiet'>;

export const TINT_OPACITY = 0.12;

export const spacing = { gutter: 20, stack: 16, grid: 12, column: 672 } as const;

export const REM = 16;

/** In points at the default text size. `maxScale` limits growth, sooner for text that starts large. */
export const TYPE_SCALE = {
  hero: { size: 48, lineHeight: 54, letterSpacing: -1.2, maxScale: 1.25 },
  heading: { size: 24, lineHeight: 30, letterSpacing: -0.4, maxScale: 1.5 },
  subhead: { size: 18, lineHeight: 24, letterSpacing: 0, maxScale: 1.8 },
  prose: { size: 16, lineHeight: 23, letterSpacing: 0, maxScale: 2 },
  note: { size: 13, lineHeight: 18, letterSpacing: 0, maxScale: 2 },
  label: { size: 12, lineHeight: 16, letterSpacing: 0.9, maxScale: 2 },
} as const;

/** The limit for text that takes its room from the content, as in a title bar or over a picture. */
export const PINNED_TEXT_SCALE = 1.3;

/** A CSS length that follows a browser's font size as phones follow the system's, up to `maxScale`. */
export const scaledLength = (points: number, maxScale: number): string =>
  `min(${points / REM}rem, ${points * maxScale}px)`;
