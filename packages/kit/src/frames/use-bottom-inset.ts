import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardIsOpen } from '../use-keyboard-is-open';

/** The room to leave for the home bar. An open keyboard covers it, and `AppFrame` makes room for that. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardIsOpen() ? 0 : bottom;
}
