import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { ApiError } from '../api-error';
import type { FormChanges } from './changed-fields';
import { useInterruptedForm } from './interrupted-form';
import type { Action } from './use-action';
import { useFormBase } from './use-form-base';
import { useLeaveGuard } from './use-leave-guard';

interface CheckedFormOptions<Typed extends FieldValues, Checked extends FieldValues> {
  /** The domain's schema, so that the form and the server agree. */
  schema: z.ZodType<Checked, Typed>;
  defaultValues: DefaultValues<Typed>;
  /** Whether `defaultValues` come from a record, so that the fields which are not touched follow it. */
  live?: boolean;
  /** Fields whose change on another device must stop the save, though they were not touched here. */
  guards?: (keyof Typed & string)[];
  /** Gets the tidied values. An `ApiError` that it throws shows beside its fields, or else as `refusal`. */
  save: (values: Checked, changes: FormChanges) => Promise<unknown> | void;
  /** Asked before `save`. On a no, the form stays as it was typed. */
  confirm?: (values: Checked) => Promise<boolean>;
  /** Whether to ask before unsaved changes are left behind. */
  guarded?: boolean;
  /** `onChange` checks each field as it is typed in, which suits a form too long to see at once. */
  mode?: 'onChange';
}

export interface ValidatedForm<Typed extends FieldValues, Checked extends FieldValues = Typed>
  extends
    Action,
    Pick<UseFormReturn<Typed, unknown, Checked>, 'control' | 'getValues' | 'setValue' | 'setFocus' | 'reset'> {
  clearErrors: () => void;
}

export function useValidatedForm<Typed extends FieldValues, Checked extends FieldValues>(
  options: CheckedFormOptions<Typed, Checked>,
): ValidatedForm<Typed, Checked> {
  const { schema, defaultValues, save, confirm, guarded = true, mode = 'onSubmit' } = options;
  const form = useForm<Typed, unknown, Checked>({ resolver: zodResolver(schema), defaultValues, mode });
  const { control, getValues, setValue, setFocus, reset } = form;
  const base = useFormBase(form, defaultValues, options);
  const forgetInterruption = useInterruptedForm(base, getValues);
  const { isDirty, isSubmitting } = useFormState({ control });
  const [refusal, setRefusal] = useState<string>();
  const saving = useRef(false);
  useLeaveGuard(guarded && isDirty, () => saving.current);

  function showRefusal(error: unknown): void {
    saving.current = false;
    if (!(error instanceof ApiError)) throw error;
    const ours = Object.entries(error.errors).filter(([name]) => name in getValues());
    for (const [name, message] of ours) form.setError(name as Path<Typed>, { message }, { shouldFocus: true });
    if (ours.length === 0) setRefusal(error.message);
  }

  async function saveAndSettle(values: Checked): Promise<void> {
    if (!confirm || (await confirm(values))) {
      await save(values, base.changes());
      forgetInterruption();
      base.restart(getValues());
    }
    // The router acts on a navigation a moment after `save` asks for it, by when the form is clean.
    saving.current = false;
  }

  function submit(): void {
    if (saving.current) return;
    saving.current = true;
    setRefusal(undefined);
    void form.handleSubmit(
      (values) => saveAndSettle(values).catch(showRefusal),
      () => (saving.current = false),
    )();
  }

  function clearErrors(): void {
    form.clearErrors();
    setRefusal(undefined);
  }

  return { control, getValues, setValue, setFocus, reset, submit, clearErrors, busy: isSubmitting, refusal };
}
