import { palette, spacing, TINT_OPACITY } from './tokens';

export default {
  theme: {
    extend: {
      colors: palette,
      opacity: { tint: String(TINT_OPACITY) },
      spacing: { gutter: `${spacing.gutter}px` },
      maxWidth: { column: `${spacing.column}px` },
      borderRadius: { control: '8px', inset: '12px', card: '16px', sheet: '24px' },
      fontSize: {
        hero: ['48px', { lineHeight: '54px', letterSpacing: '-1.2px' }],
        heading: ['24px', { lineHeight: '30px', letterSpacing: '-0.4px' }],
        subhead: ['18px', { lineHeight: '24px' }],
        prose: ['16px', { lineHeight: '23px' }],
        note: ['13px', { lineHeight: '18px' }],
        label: ['12px', { lineHeight: '16px', letterSpacing: '0.9px' }],
      },
    },
  },
};
