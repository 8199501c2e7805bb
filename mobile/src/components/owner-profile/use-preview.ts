import { showToast } from '@pet-social/kit';
import { useIsFocused } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

/** Whether an owner sees their profile as others do. Screens opened from it show their own view, and they are told. */
export function usePreview(): [previewing: boolean, setPreviewing: (previewing: boolean) => void] {
  const [previewing, setPreviewing] = useState(false);
  const hasLeft = !useIsFocused() && previewing;
  useEffect(() => {
    if (hasLeft) showToast('You left the preview. This is your own view, and others see less.', { tone: 'caution' });
  }, [hasLeft]);
  return [previewing, setPreviewing];
}
