import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { CheckedForm } from '@/lib/forms/use-checked-form';
import { PlaceField } from '../places/place-field';

interface HomeArea {
  homeLat?: number | null;
  homeLng?: number | null;
}

export function HomeAreaField<Typed extends HomeArea, Checked extends FieldValues>(props: {
  form: CheckedForm<Typed, Checked>;
}): ReactElement {
  return (
    <PlaceField
      form={props.form}
      names={{ lat: 'homeLat' as Path<Typed>, lng: 'homeLng' as Path<Typed> }}
      label="Home area"
      hint="Optional. You hear about pets lost near it, and nobody else ever sees it."
    />
  );
}
