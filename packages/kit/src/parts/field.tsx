import { clsx } from 'clsx';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../use-large-text';
import { Icon } from './icon';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** The caller counts, because it knows what a character is. */
  counter?: { used: number; max: number };
}

/** The label above a control, and its hint, error and counter below. */
export function Field(props: FieldProps & { children: ReactNode; ref?: Ref<View> }): ReactElement {
  const { label, hideLabel, hint, error, counter, children, ref } = props;
  const messageWidth = useLargeText() && (error || hint) ? 'w-full' : 'flex-1';
  return (
    <View ref={ref} collapsable={false} className="gap-1.5">
      {!hideLabel && (
        <Text variant="note" className="font-semibold">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <View className="flex-row flex-wrap justify-end gap-x-3">
          {error ? (
            <View role="alert" className={clsx('flex-row gap-1', messageWidth)}>
              <Icon name="alert-circle" size={18} tone="alarm" />
              <Text variant="note" tone="alarm" className="flex-1">
                {error}
              </Text>
            </View>
          ) : (
            <Text variant="note" tone="quiet" className={messageWidth}>
              {hint}
            </Text>
          )}
          {counter && (
            <Text variant="note" tone={counter.used > counter.max ? 'alarm' : 'quiet'}>
              {counter.used}/{counter.max}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

export function inputBox(error: string | undefined, focused = false): string {
  const border = error ? 'border-alarm' : focused ? 'border-action' : 'border-outline';
  return clsx('min-h-12 flex-row items-center rounded-control border bg-raised', border);
}
