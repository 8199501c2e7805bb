import { useWindowDimensions } from 'react-native';

/** The member's chosen text size, where 1 is the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
