import type { Accent, Tone } from './tokens';

// Tailwind only ships classes that it finds spelled out, hence the tables.
export const TEXT_TONES: Record<Tone, string> = {
  page: 'text-page',
  bright: 'text-bright',
  soft: 'text-soft',
  quiet: 'text-quiet',
  action: 'text-action',
  leaf: 'text-leaf',
  clay: 'text-clay',
  good: 'text-good',
  caution: 'text-caution',
  alarm: 'text-alarm',
};

export const TINTS: Record<Accent, string> = {
  soft: 'bg-soft/tint',
  action: 'bg-action/tint',
  leaf: 'bg-leaf/tint',
  clay: 'bg-clay/tint',
  good: 'bg-good/tint',
  caution: 'bg-caution/tint',
  alarm: 'bg-alarm/tint',
};
