import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '../taps/pressable';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';

interface ChoicesProps<Value extends string> extends FieldProps {
  titles: Record<Value, string>;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Picks one of a few answers that are too long for `Segments`. */
export function Choices<Value extends string>({
  titles,
  value,
  onChange,
  ...field
}: ChoicesProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="overflow-hidden rounded-inset border border-hairline">
        {(Object.keys(titles) as Value[]).map((each, index) => (
          <Pressable
            key={each}
            role="radio"
            aria-checked={each === value}
            onPress={() => onChange(each)}
            className={clsx(
              'min-h-11 flex-row items-center gap-3 border-hairline px-3 py-2 active:bg-pressed',
              each === value ? 'bg-chosen' : 'bg-raised',
              index > 0 && 'border-t',
            )}
          >
            <Icon
              name={each === value ? 'radio-button-on' : 'radio-button-off'}
              tone={each === value ? 'action' : 'quiet'}
            />
            <Text className="flex-1">{titles[each]}</Text>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
