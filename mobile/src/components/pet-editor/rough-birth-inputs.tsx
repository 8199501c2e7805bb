import { birthFromAge, birthInPeriod, isRough, type AgeUnit, type Birth } from '@pet-social/domain';
import { Chip, ChipRow, Segments, TextField, type TextFieldProps } from '@pet-social/kit';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';

interface RoughInputProps extends Pick<TextFieldProps, 'hint' | 'error' | 'onBlur' | 'ref'> {
  birth: Birth;
  onChange: (birth: Birth) => void;
}

const UNKNOWN: Birth = { birthDate: null, birthDatePrecision: null };
/** Fails the form's check, so that text which gives no date stops the save instead of being dropped. */
const UNREADABLE: Birth = { birthDate: '', birthDatePrecision: 'year' };

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const UNITS = [
  { value: 'weeks', label: 'Weeks' },
  { value: 'months', label: 'Months' },
  { value: 'years', label: 'Years' },
] as const;

function readBirth(typed: string, pattern: RegExp, toBirth: (number: number) => Birth): Birth {
  const text = typed.normalize('NFKC').trim().replace(',', '.');
  if (text === '') return UNKNOWN;
  return pattern.test(text) ? toBirth(Number(text)) : UNREADABLE;
}

/** A year, and a month if that is known too. */
export function PeriodInput({ birth, onChange, error, ...input }: RoughInputProps): ReactElement {
  const [knownYear = '', knownMonth] = (isRough(birth.birthDatePrecision) && birth.birthDate?.split('-')) || [];
  const [typed, setTyped] = useState<{ year: string; month: number | null }>();
  const { year, month } = typed ?? {
    year: knownYear,
    month: birth.birthDatePrecision === 'month' ? Number(knownMonth) : null,
  };

  function change(period: { year: string; month: number | null }): void {
    setTyped(period);
    onChange(readBirth(period.year, /^[1-9]\d{3}$/, (number) => birthInPeriod(number, period.month, new Date())));
  }

  return (
    <>
      <TextField
        hideLabel
        label="Year of birth"
        placeholder="Year"
        inputMode="numeric"
        value={year}
        error={error && birth.birthDate === '' ? 'Write the year with four digits, such as 2021.' : error}
        onChangeText={(text) => change({ year: text, month })}
        {...input}
      />
      {year !== '' && (
        <ChipRow>
          {MONTHS.map((each) => (
            <Chip
              key={each}
              label={format(new Date(2000, each - 1), 'MMM')}
              aria-label={format(new Date(2000, each - 1), 'MMMM')}
              icon="add"
              selected={each === month}
              onPress={() => change({ year, month: each === month ? null : each })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

/** "About 4 years". */
export function AgeInput({ birth, onChange, error, ...input }: RoughInputProps): ReactElement {
  const [{ count, unit }, setAge] = useState<{ count: string; unit: AgeUnit }>({ count: '', unit: 'years' });

  function change(age: { count: string; unit: AgeUnit }): void {
    setAge(age);
    if (age.count === '' && count === '') return;
    onChange(readBirth(age.count, /^\d{1,3}(\.\d*)?$/, (number) => birthFromAge(number, age.unit, new Date())));
  }

  return (
    <>
      <TextField
        hideLabel
        label="About how old"
        placeholder="About how old?"
        inputMode="decimal"
        value={count}
        error={error && birth.birthDate === '' ? 'Write the age as a number, such as 4.' : error}
        onChangeText={(text) => change({ count: text, unit })}
        {...input}
      />
      <Segments
        role="radio"
        label="Unit of age"
        options={UNITS}
        value={unit}
        onChange={(next) => change({ count, unit: next })}
      />
    </>
  );
}
