import { formatAge, isRough, type Birth } from '@pet-social/domain';
import { DateField, Field, Segments } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { PetForm } from './pet-form';
import { AgeInput, PeriodInput } from './rough-birth-inputs';

const WAYS = [
  { value: 'day', label: 'Exact date' },
  { value: 'period', label: 'Month or year' },
  { value: 'age', label: 'Rough age' },
] as const;

/** A birth date, as exactly as the owner knows it. Switching between the three ways changes nothing until one is used. */
export function BirthField({ form: { control } }: { form: PetForm }): ReactElement {
  const { field: date, fieldState, formState } = useController({ control, name: 'birthDate' });
  const { field: precision } = useController({ control, name: 'birthDatePrecision' });
  const diedOn = useWatch({ control, name: 'diedOn' });
  const birth: Birth = { birthDate: date.value ?? null, birthDatePrecision: precision.value ?? null };
  const rough = isRough(birth.birthDatePrecision);
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>(rough ? 'period' : 'day');

  function change({ birthDate, birthDatePrecision }: Birth): void {
    precision.onChange(birthDatePrecision);
    date.onChange(birthDate);
  }

  const age = fieldState.error || diedOn ? null : formatAge(birth, new Date());
  const hint = age ? `The profile will say “${age}”.` : 'Optional. A guess will do.';
  // A year is not a date until its last digit is typed, so that error waits until the member moves on.
  const settled = way === 'day' || Boolean(birth.birthDate) || fieldState.isTouched || formState.isSubmitted;
  const error = settled ? fieldState.error?.message : undefined;
  const input = { birth, onChange: change, hint, error, onBlur: date.onBlur, ref: date.ref };

  return (
    <Field label="Birth date or age">
      <Segments role="radio" label="How well it is known" options={WAYS} value={way} onChange={setWay} />
      {way === 'day' && (
        <DateField
          optional
          hideLabel
          label="Birth date"
          hint={hint}
          error={error}
          latest={new Date()}
          value={rough ? null : birth.birthDate}
          onChange={(birthDate) => change({ birthDate, birthDatePrecision: birthDate === null ? null : 'day' })}
        />
      )}
      {way === 'period' && <PeriodInput {...input} />}
      {way === 'age' && <AgeInput {...input} />}
    </Field>
  );
}
