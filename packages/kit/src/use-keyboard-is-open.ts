import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useKeyboardIsOpen = create<boolean>(() => false);

Keyboard.addListener('keyboardDidShow', () => useKeyboardIsOpen.setState(true, true));
Keyboard.addListener('keyboardDidHide', () => useKeyboardIsOpen.setState(false, true));
