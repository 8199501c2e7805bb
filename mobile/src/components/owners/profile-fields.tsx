import { handleFromName, OWNER_LIMITS } from '@pet-social/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { FormText } from '@/components/common/form-parts';
import type { ValidatedForm } from '@/lib/forms/use-validated-form';
import { HandleField } from './handle-field';

interface ProfileFieldsProps<Typed extends FieldValues, Checked extends FieldValues> {
  form: ValidatedForm<Typed, Checked>;
  currentHandle?: string;
}

/** The public part of Owner Setup and of Edit profile. */
export function ProfileFields<Typed extends { displayName: string; handle: string }, Checked extends FieldValues>({
  form,
  currentHandle,
}: ProfileFieldsProps<Typed, Checked>): ReactElement {
  const [displayName, handle, bio] = ['displayName' as Path<Typed>, 'handle' as Path<Typed>, 'bio' as Path<Typed>];
  const nameField = useController({ control: form.control, name: displayName }).field;
  const handleField = useController({ control: form.control, name: handle }).field;

  /** A first handle follows the name until the member types their own. */
  function changeName(name: string): void {
    const isUntouched = ['', handleFromName(nameField.value)].includes(handleField.value);
    if (!currentHandle && isUntouched) handleField.onChange(handleFromName(name) ?? '');
    nameField.onChange(name);
  }

  return (
    <>
      <FormText
        form={form}
        name={displayName}
        label="Display name"
        autoComplete="name"
        onChangeText={changeName}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus(handle)}
      />
      <HandleField form={form} current={currentHandle} onSubmitEditing={() => form.setFocus(bio)} />
      <FormText
        form={form}
        name={bio}
        label="Bio"
        hint="Optional. Leave out your address."
        multiline
        max={OWNER_LIMITS.bio}
      />
    </>
  );
}
