import '../app.css';
import { AppFrame } from '@pet-social/kit';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function RootLayout(): ReactElement {
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </AppFrame>
  );
}
