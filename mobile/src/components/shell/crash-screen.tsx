import { Button, EmptyState, goBack, Screen } from '@pet-social/kit';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { reportCrash } from '@/lib/device/crashes';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        tone="caution"
        title="Something went wrong"
        message="This screen ran into a problem. What you have saved is safe."
      />
      <Button label="Try again" onPress={retry} />
      <Button label="Go back" variant="outlined" onPress={goBack} />
    </Screen>
  );
}
