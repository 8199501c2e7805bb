import { goBack, Screen } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { PasswordForm } from '@/components/entry/password-form';
import { useMe } from '@/data/me';

export default function PasswordScreen(): ReactElement {
  const me = useMe();
  return (
    <Screen
      back
      title={me.data?.hasPassword === false ? 'Set a password' : 'Change password'}
      caption="Your other devices will be logged out."
    >
      {me.data ? <PasswordForm asksCurrent={me.data.hasPassword} onSaved={goBack} /> : <ReadState read={me} />}
    </Screen>
  );
}
