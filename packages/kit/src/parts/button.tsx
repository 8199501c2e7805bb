import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Pressable, type PressableProps } from '../taps/pressable';
import { palette, type Tone } from '../tokens';
import { useLargeText } from '../use-large-text';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const VARIANTS = {
  filled: { classes: 'bg-action active:opacity-80', tone: 'page' },
  outlined: { classes: 'border border-outline active:bg-pressed', tone: 'bright' },
  plain: { classes: 'active:bg-pressed', tone: 'action' },
  alarm: { classes: 'bg-alarm active:opacity-80', tone: 'page' },
  'alarm-outlined': { classes: 'border border-alarm active:bg-pressed', tone: 'alarm' },
} as const;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For a button that shares a row with text. */
  compact?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'filled', icon, busy = false, compact, disabled, className, ...rest } = props;
  const { classes, tone } = VARIANTS[variant];
  const shownIcon = useLargeText() ? undefined : icon;
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-control py-2',
        compact ? 'min-h-11 px-3' : 'min-h-12 px-4',
        disabled && 'opacity-50',
        classes,
        className,
      )}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        shownIcon && <Icon name={shownIcon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone = 'bright', className, ...props }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:bg-pressed',
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Pressable>
  );
}
