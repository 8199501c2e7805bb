import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { ValidatedForm } from '@/lib/forms/use-validated-form';
import { PlaceField } from '../places/place-field';

interface HomeArea {
  homeLat?: number | null;
  homeLng?: number | null;
}

export function HomeAreaField<Typed extends HomeArea, Checked extends FieldValues>(props: {
  form: ValidatedForm<Typed, Checked>;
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
