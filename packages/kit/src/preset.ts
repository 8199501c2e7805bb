import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';
import { palette, REM, scaledLength, spacing, TINT_OPACITY, TYPE_SCALE } from './tokens';

// NativeWind sets this. Phones scale their text by themselves.
const isWeb = process.env.NATIVEWIND_OS === 'web';

const fontSize = Object.entries(TYPE_SCALE).map(([name, { size, lineHeight, letterSpacing, maxScale }]) => {
  const length = (points: number): string => (isWeb ? scaledLength(points, maxScale) : `${points}px`);
  return [name, [length(size), { lineHeight: length(lineHeight), letterSpacing: `${letterSpacing}px` }]];
});

// Tailwind's steps are in rem. As on a phone, a larger font must not also widen every gap.
const steps = Object.entries(defaultTheme.spacing).map(([name, length]) => [
  name,
  length.endsWith('rem') ? `${parseFloat(length) * REM}px` : length,
]);

export default {
  theme: {
    extend: {
      colors: palette,
      opacity: { tint: String(TINT_OPACITY) },
      spacing: { ...Object.fromEntries(steps), gutter: `${spacing.gutter}px` },
      maxWidth: { column: `${spacing.column}px` },
      borderRadius: { control: '8px', inset: '12px', card: '16px', sheet: '24px' },
      fontSize: Object.fromEntries(fontSize),
    },
  },
  plugins: [
    // Lays out a browser's text as a phone's: it shrinks only when told to, and a long word breaks at the edge.
    plugin(({ addComponents }) =>
      addComponents({ '.text-block': { minWidth: '0', maxWidth: '100%', flexShrink: '0' } }),
    ),
  ],
};
