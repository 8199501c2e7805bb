import { EmptyState, Screen } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="compass-outline"
        title="This link leads nowhere"
        message="Check that you have the whole address."
        action={{ label: 'Go home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
