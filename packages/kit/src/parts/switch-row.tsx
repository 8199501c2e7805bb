import type { ReactElement } from 'react';
import { Platform, Switch, View } from 'react-native';
import { Pressable } from '../taps/pressable';
import { palette } from '../tokens';
import { Text } from './text';

interface SwitchRowProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, caption, value, onChange, disabled }: SwitchRowProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-4">
      {/* The words widen the touch target; keyboards and screen readers get the switch alone. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="flex-1 justify-center self-stretch active:opacity-70"
      >
        <Text>{label}</Text>
        {caption !== undefined && <Text variant="note">{caption}</Text>}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: palette.outline, true: palette.action }}
        thumbColor={palette.bright}
        {...Platform.select({ web: { activeThumbColor: palette.bright } })}
      />
    </View>
  );
}
