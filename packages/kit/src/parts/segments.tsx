import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '../taps/pressable';
import { Text } from './text';

interface SegmentsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `radio` for a value in a form, `tab` for what the screen shows. */
  role?: 'tab' | 'radio';
}

export function Segments<Value extends string>(props: SegmentsProps<Value>): ReactElement {
  const { label, options, value, onChange, role = 'tab' } = props;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap gap-0.5 rounded-inset border border-hairline bg-card p-0.5"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 grow items-center justify-center rounded-control border px-2',
              chosen ? 'border-outline bg-chosen' : 'border-transparent active:bg-pressed',
            )}
          >
            <Text variant="note" tone={chosen ? 'action' : 'soft'} className="text-center font-semibold">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
