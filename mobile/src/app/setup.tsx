import { ownerSetup } from '@pet-social/domain';
import { Button, Screen } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { FormSubmit } from '@/components/common/form-parts';
import { ProfileFields } from '@/components/owners/profile-fields';
import { HomeAreaField } from '@/components/settings/home-area-field';
import { finishSetup } from '@/data/account';
import { logOut } from '@/data/leaving';
import { useValidatedForm } from '@/lib/forms/use-validated-form';

export default function OwnerSetupScreen(): ReactElement {
  const form = useValidatedForm({
    schema: ownerSetup,
    defaultValues: { displayName: '', handle: '', bio: '', homeLat: null, homeLng: null },
    guarded: false,
    save: finishSetup,
  });
  return (
    <Screen
      title="Set up your profile"
      caption="This is how other owners will know you."
      actions={<Button variant="plain" compact label="Log out" onPress={logOut} />}
      footer={<FormSubmit form={form} label="Continue" />}
    >
      <ProfileFields form={form} />
      <HomeAreaField form={form} />
    </Screen>
  );
}
