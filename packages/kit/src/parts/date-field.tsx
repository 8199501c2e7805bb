import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Pressable } from '../taps/pressable';
import { palette } from '../tokens';
import { IconButton } from './button';
import { toDateValue, type DateFieldProps } from './date-value';
import { Field, inputBox } from './field';
import { Icon } from './icon';
import { Text } from './text';

export function DateField(props: DateFieldProps): ReactElement {
  const { mode = 'date', value, onChange, latest, optional, ...field } = props;
  const date = value ? parseISO(value) : undefined;
  const choose = (chosen: Date): void => onChange(toDateValue(chosen, mode));
  const shown = date?.toLocaleString(undefined, {
    dateStyle: 'medium',
    timeStyle: mode === 'datetime' ? 'short' : undefined,
  });

  function open(): void {
    // iOS shows its own compact picker as soon as there is a value; Android asks for the day, then the time.
    if (Platform.OS === 'ios') return choose(latest ?? new Date());
    DateTimePickerAndroid.open({
      value: date ?? new Date(),
      maximumDate: latest,
      onValueChange: (_event, day) => {
        if (mode === 'date') return choose(day);
        DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: (_timeEvent, time) => choose(time) });
      },
    });
  }

  return (
    <Field {...field}>
      <View className={inputBox(field.error)}>
        {Platform.OS === 'ios' && date ? (
          <View className="flex-1 items-start">
            <DateTimePicker
              accessibilityLabel={field.label}
              mode={mode}
              value={date}
              maximumDate={latest}
              themeVariant="dark"
              accentColor={palette.action}
              onValueChange={(_event, chosen) => choose(chosen)}
            />
          </View>
        ) : (
          <Pressable
            role="button"
            aria-label={`${field.label}: ${shown ?? 'not set'}`}
            onPress={open}
            className="flex-1 flex-row items-center gap-3 self-stretch rounded-control px-3 active:bg-pressed"
          >
            <Icon name="calendar-outline" />
            <Text tone={shown ? 'bright' : 'quiet'} className="shrink">
              {shown ?? 'Choose a date'}
            </Text>
          </Pressable>
        )}
        {optional && date && <IconButton icon="close" label={`Clear ${field.label}`} onPress={() => onChange(null)} />}
      </View>
    </Field>
  );
}
