import { Screen } from '@pet-social/kit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Brand } from '@/components/entry/brand';
import { SessionEndedNotice } from '@/components/entry/session-ended';
import { SignInForm } from '@/components/entry/sign-in-form';

export default function SignInScreen(): ReactElement {
  const { by } = useLocalSearchParams<{ by?: string }>();
  return (
    <Screen>
      <Brand caption="A profile for every animal, and neighbours who help when one is lost." />
      <SessionEndedNotice />
      <SignInForm startsWith={by === 'link' || by === 'reset' ? by : 'logIn'} />
    </Screen>
  );
}
