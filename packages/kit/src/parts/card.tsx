import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Accent } from '../tokens';
import { TINTS } from '../tones';
import { Text } from './text';

interface CardProps extends ViewProps {
  label?: string;
  /** Sits opposite the label: usually a `Tag`. */
  badge?: ReactNode;
  /** Washes the card in a colour, for a hero figure or an urgent item. */
  tint?: Accent;
}

export function Card({ label, badge, tint, className, children, ...props }: CardProps): ReactElement {
  return (
    <View
      className={clsx('gap-3 rounded-card border border-hairline p-4', tint ? TINTS[tint] : 'bg-card', className)}
      {...props}
    >
      {label !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="label" role="heading" aria-level={2} className="shrink">
            {label}
          </Text>
          {badge}
        </View>
      )}
      {children}
    </View>
  );
}
