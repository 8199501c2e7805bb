// The values that a form measures the member's changes from. While a field is untouched it follows the record.
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { changedNames, pick, type FormChanges } from './changed-fields';

export interface FormBase {
  changes: () => FormChanges;
  /** Starts again from `base`, with `typed` entered over it. */
  restart: (base: FieldValues, typed?: FieldValues) => void;
}

export function useFormBase<Typed extends FieldValues, Checked>(
  form: UseFormReturn<Typed, unknown, Checked>,
  defaultValues: FieldValues,
  { live = false, guards = [] }: { live?: boolean; guards?: string[] },
): FormBase {
  const base = useRef(defaultValues);
  const changes = (): FormChanges => ({
    base: base.current,
    changed: changedNames(base.current, form.getValues()),
    guards,
  });

  function enter(values: FieldValues, shouldDirty: boolean): void {
    for (const [name, value] of Object.entries(values)) form.setValue(name as Path<Typed>, value, { shouldDirty });
  }

  const takeFreshValues = useEffectEvent(() => {
    const { changed } = changes();
    // A guard holds still once anything is typed: a note begun as private must not turn public under the fingers.
    const held = changed.length > 0 ? [...changed, ...guards] : [];
    const names = changedNames(base.current, defaultValues).filter((name) => !held.includes(name));
    if (names.length === 0) return;
    base.current = { ...base.current, ...pick(defaultValues, names) };
    form.reset(base.current as Typed, { keepValues: true, keepDirty: true, keepErrors: true, keepIsSubmitted: true });
    enter(pick(defaultValues, names), false);
  });
  const latest = live && JSON.stringify(defaultValues);
  useEffect(() => {
    if (latest) takeFreshValues();
  }, [latest]);

  return {
    changes,
    restart(values, typed = {}) {
      base.current = values;
      form.reset(values as Typed);
      enter(typed, true);
    },
  };
}
