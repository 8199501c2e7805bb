import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** The system tells only through a promise, so the value is kept here for an animation's first render. */
export const useReducedMotion = create<boolean>(() => false);

/** Returns the function that stops it. */
export function watchReducedMotion(): () => void {
  const remember = (reduced: boolean): void => useReducedMotion.setState(reduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(remember);
  const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', remember);
  return () => listener.remove();
}
