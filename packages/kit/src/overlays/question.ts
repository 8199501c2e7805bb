import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useQuestion = create<(Question & { resolve: (agreed: boolean) => void }) | null>(() => null);

export function closeQuestion(agreed: boolean): void {
  useQuestion.getState()?.resolve(agreed);
  useQuestion.setState(null, true);
}

/** Resolves to whether the member agreed. */
export function askToConfirm(question: Question): Promise<boolean> {
  closeQuestion(false);
  return new Promise((resolve) => useQuestion.setState({ ...question, resolve }, true));
}

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}
