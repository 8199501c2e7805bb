import { api, PASSWORD_LENGTH } from '@pet-social/domain';
import { showToast } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { sendNow } from '@/data/queue/define-edit';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { FormSubmit } from '../common/form-parts';
import { PasswordField } from './password-field';

interface PasswordFormProps {
  asksCurrent: boolean;
  onSaved: () => void;
}

export function PasswordForm({ asksCurrent, onSaved }: PasswordFormProps): ReactElement {
  const form = useValidatedForm({
    schema: api.setPassword.body,
    defaultValues: { password: '', ...(asksCurrent && { currentPassword: '' }) },
    guarded: false,
    save: async ({ password, currentPassword }) => {
      // Never queued: a password must not be written to the device.
      await sendNow('setPassword', { body: { password, currentPassword: currentPassword || undefined } });
      showToast('Password saved. Your other devices are logged out.');
      onSaved();
    },
  });
  return (
    <>
      {asksCurrent && (
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          hint="Leave it empty if you have just signed in with a magic link."
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        form={form}
        name="password"
        label="New password"
        hint={`At least ${PASSWORD_LENGTH.min} characters.`}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormSubmit form={form} label="Save password" />
    </>
  );
}
