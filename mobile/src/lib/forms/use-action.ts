import { useMutation } from '@tanstack/react-query';

export interface Action {
  submit: () => void;
  busy: boolean;
  refusal: string | undefined;
}

/** The state of a button whose work can take a while and be refused. It suits `FormSubmit`. */
export function useAction(act: () => Promise<unknown>): Action {
  const { mutate, isPending, error } = useMutation({ mutationFn: act, networkMode: 'always' });
  return { submit: () => mutate(), busy: isPending, refusal: error?.message };
}
