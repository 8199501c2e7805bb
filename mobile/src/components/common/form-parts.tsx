import { characterCount } from '@pet-social/domain';
import { Button, DateField, Notice, TextField, type DateFieldProps, type TextFieldProps } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import type { Action } from '@/lib/forms/use-action';
import type { ValidatedForm } from '@/lib/forms/use-validated-form';

interface Bound<Typed extends FieldValues, Checked extends FieldValues> {
  form: ValidatedForm<Typed, Checked>;
  name: Path<Typed>;
}

/** A text field of a form. With `max`, it counts characters as the server does. */
export function FormText<Typed extends FieldValues, Checked extends FieldValues>(
  props: Bound<Typed, Checked> & TextFieldProps & { max?: number },
): ReactElement {
  const { form, name, max, ...input } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const text = String(value ?? '');
  return (
    <TextField
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      counter={max === undefined ? undefined : { used: characterCount(text), max }}
      {...input}
    />
  );
}

export function FormDate<Typed extends FieldValues, Checked extends FieldValues>(
  props: Bound<Typed, Checked> & Omit<DateFieldProps, 'value' | 'onChange'>,
): ReactElement {
  const { form, name, ...input } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  return <DateField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...input} />;
}

interface FormSubmitProps {
  form: Action;
  label: string;
  variant?: 'filled' | 'outlined' | 'alarm';
}

/** A form's main button, under any refusal that belongs to no field. */
export function FormSubmit({ form, ...button }: FormSubmitProps): ReactElement {
  return (
    <>
      {form.refusal !== undefined && <Notice tone="alarm" message={form.refusal} />}
      <Button busy={form.busy} onPress={form.submit} {...button} />
    </>
  );
}
