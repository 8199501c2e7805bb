import { profileFields, type PrivateOwner } from '@pet-social/domain';
import { goBack, MenuGroup, MenuRow, Screen } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormSubmit } from '@/components/common/form-parts';
import { ReadState } from '@/components/common/read-state';
import { OwnerAvatar } from '@/components/owners/owner-avatar';
import { ProfileFields } from '@/components/owners/profile-fields';
import { updateMe, useMe } from '@/data/me';
import { patchFrom } from '@/lib/forms/changed-fields';
import { useValidatedForm } from '@/lib/forms/use-validated-form';

function ProfileForm({ me }: { me: PrivateOwner }): ReactElement {
  const form = useValidatedForm({
    schema: profileFields,
    defaultValues: { displayName: me.displayName, handle: me.handle, bio: me.bio },
    live: true,
    async save(values, changes) {
      const body = patchFrom(changes, values);
      if (body) await updateMe.submit({ body }, { label: 'Edit your profile' });
      goBack();
    },
  });
  return (
    <Screen
      back
      title="Edit profile"
      caption="Every member can see this."
      footer={<FormSubmit form={form} label="Save" />}
    >
      <MenuGroup>
        <MenuRow
          leading={<OwnerAvatar owner={me} size={56} />}
          label={me.avatarUrl ? 'Change photo' : 'Add a photo'}
          caption="It helps neighbours to know you"
          onPress={() => router.push('/settings/photo')}
        />
      </MenuGroup>
      <ProfileFields form={form} currentHandle={me.handle} />
    </Screen>
  );
}

export default function EditProfileScreen(): ReactElement {
  const read = useMe();
  if (read.data) return <ProfileForm me={read.data} />;
  return (
    <Screen back title="Edit profile">
      <ReadState read={read} />
    </Screen>
  );
}
