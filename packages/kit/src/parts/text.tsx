import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { scaledLength, TYPE_SCALE, type Tone } from '../tokens';
import { TEXT_TONES } from '../tones';

const VARIANTS = {
  hero: { classes: 'text-hero font-bold', tone: 'bright', type: TYPE_SCALE.hero },
  heading: { classes: 'text-heading font-bold', tone: 'bright', type: TYPE_SCALE.heading },
  subhead: { classes: 'text-subhead font-semibold', tone: 'bright', type: TYPE_SCALE.subhead },
  prose: { classes: 'text-prose', tone: 'bright', type: TYPE_SCALE.prose },
  strong: { classes: 'text-prose font-semibold', tone: 'bright', type: TYPE_SCALE.prose },
  note: { classes: 'text-note', tone: 'soft', type: TYPE_SCALE.note },
  label: { classes: 'text-label font-semibold uppercase', tone: 'soft', type: TYPE_SCALE.label },
} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Colour goes here, not in `className`, where two colour classes would compete. */
  tone?: Tone;
}

/** react-native-web ignores `maxFontSizeMultiplier`, so there the limit goes into the lengths. */
function webLimit({ size, lineHeight }: { size: number; lineHeight: number }, maxScale: number): TextStyle {
  const lengths = { fontSize: scaledLength(size, maxScale), lineHeight: scaledLength(lineHeight, maxScale) };
  return lengths as unknown as TextStyle;
}

export function Text({ variant = 'prose', tone, className, style, ...props }: TextProps): ReactElement {
  const { classes, type, ...look } = VARIANTS[variant];
  const limit = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  return (
    <NativeText
      maxFontSizeMultiplier={type.maxScale}
      className={clsx('text-block', classes, TEXT_TONES[tone ?? look.tone], className)}
      style={limit && Platform.OS === 'web' ? [webLimit(type, limit), style] : style}
      {...props}
    />
  );
}
