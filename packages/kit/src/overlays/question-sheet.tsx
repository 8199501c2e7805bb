import type { ReactElement } from 'react';
import { Button } from '../parts/button';
import { Text } from '../parts/text';
import { closeQuestion, useQuestion } from './question';
import { SheetPortal } from './sheet-stack';

/** Draws what `askToConfirm` asks. The system's own dialog is not used, because a double tap could land on it. */
export function QuestionSheet(): ReactElement | null {
  const question = useQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
  return (
    <SheetPortal title={title} onClose={() => closeQuestion(false)}>
      <Text tone="soft">{message}</Text>
      <Button label={confirmLabel} variant={destructive ? 'alarm' : 'filled'} onPress={() => closeQuestion(true)} />
      <Button label={cancelLabel} variant="outlined" onPress={() => closeQuestion(false)} />
    </SheetPortal>
  );
}
