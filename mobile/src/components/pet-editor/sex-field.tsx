import type { PetValues } from '@pet-social/domain';
import { Field, Segments } from '@pet-social/kit';
import type { ReactElement } from 'react';

const SEXES = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'unknown', label: 'Unknown' },
] as const;

interface SexFieldProps {
  value: PetValues['sex'] | undefined;
  onChange: (sex: PetValues['sex']) => void;
}

export function SexField({ value = 'unknown', onChange }: SexFieldProps): ReactElement {
  return (
    <Field label="Sex">
      <Segments role="radio" label="Sex" options={SEXES} value={value} onChange={onChange} />
    </Field>
  );
}
