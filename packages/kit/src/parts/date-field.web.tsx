import { formatISO } from 'date-fns/formatISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toDateValue, type DateFieldProps } from './date-value';
import { Field, inputBox } from './field';

const INPUTS = {
  date: { type: 'date', length: 'YYYY-MM-DD'.length },
  datetime: { type: 'datetime-local', length: 'YYYY-MM-DDThh:mm'.length },
};

export function DateField(props: DateFieldProps): ReactElement {
  const { mode = 'date', value, onChange, latest, optional, ...field } = props;
  const { type, length } = INPUTS[mode];
  const local = (date: Date): string => formatISO(date).slice(0, length);
  const fromInput = (typed: string): string => (mode === 'date' ? typed : toDateValue(new Date(typed), mode));
  return (
    <Field {...field}>
      <View className={inputBox(field.error)}>
        <input
          type={type}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          required={!optional}
          // Without a limit, browsers take six-digit years.
          max={local(latest ?? new Date(9999, 0))}
          value={value && mode === 'datetime' ? local(new Date(value)) : (value ?? '')}
          onChange={({ target }) => onChange(target.value ? fromInput(target.value) : null)}
          className="min-w-0 flex-1 self-stretch rounded-control bg-transparent px-3 text-prose text-bright"
          // The input cannot wrap, so large text stops growing where the time would be cut off.
          style={mode === 'datetime' ? { fontSize: 'min(1rem, 6vw)' } : undefined}
        />
      </View>
    </Field>
  );
}
