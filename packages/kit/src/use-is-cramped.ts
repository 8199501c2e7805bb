import { useKeyboardIsOpen } from './use-keyboard-is-open';
import { useLargeText } from './use-large-text';

/** Whether the keyboard and large text leave so little room that anything pinned must give way to the field. */
export function useIsCramped(): boolean {
  const largeText = useLargeText();
  return useKeyboardIsOpen() && largeText;
}
