import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '../tokens';
import { TEXT_TONES } from '../tones';

const VARIANTS = {
  hero: { classes: 'text-hero font-bold', tone: 'bright' },
  heading: { classes: 'text-heading font-bold', tone: 'bright' },
  subhead: { classes: 'text-subhead font-semibold', tone: 'bright' },
  prose: { classes: 'text-prose', tone: 'bright' },
  strong: { classes: 'text-prose font-semibold', tone: 'bright' },
  note: { classes: 'text-note', tone: 'soft' },
  label: { classes: 'text-label font-semibold uppercase', tone: 'soft' },
} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Colour goes here, not in `className`, where two colour classes would compete. */
  tone?: Tone;
}

export function Text({ variant = 'prose', tone, className, ...props }: TextProps): ReactElement {
  const look = VARIANTS[variant];
  return <NativeText className={clsx(look.classes, TEXT_TONES[tone ?? look.tone], className)} {...props} />;
}
