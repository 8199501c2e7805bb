import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface DialogOptions {
  dialog: RefObject<View | null>;
  heading: RefObject<View | null>;
  visible: boolean;
  onClose: () => void;
}
