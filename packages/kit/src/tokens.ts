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
