import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from '../parts/button';
import { Text } from '../parts/text';
import type { Question } from './question';
import { Sheet } from './sheet';

const useAsked = create<(Question & { resolve: (agreed: boolean) => void }) | null>(() => null);

function answer(agreed: boolean): void {
  useAsked.getState()?.resolve(agreed);
  useAsked.setState(null, true);
}

export function askToConfirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ ...question, resolve }, true));
}

export function ConfirmHost(): ReactElement | null {
  const asked = useAsked();
  if (!asked) return null;
  return (
    <Sheet open title={asked.title} onClose={() => answer(false)}>
      <Text tone="soft">{asked.message}</Text>
      <Button
        label={asked.confirmLabel}
        variant={asked.destructive ? 'alarm' : 'filled'}
        onPress={() => answer(true)}
      />
      <Button label={asked.cancelLabel ?? 'Cancel'} variant="outlined" onPress={() => answer(false)} />
    </Sheet>
  );
}
