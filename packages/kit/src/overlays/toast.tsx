import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Notice, type NoticeProps } from '../parts/notice';

const SHOWN_MS = 4000;
const ABOVE_TAB_BAR = 88;

const useToast = create<NoticeProps | null>(() => null);

export function showToast(message: string, options?: Pick<NoticeProps, 'tone' | 'action'>): void {
  useToast.setState({ message, tone: 'good', ...options }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

export function isToastShown(message: string): boolean {
  return useToast.getState()?.message === message;
}

export function ToastHost(): ReactElement | null {
  const toast = useToast();
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;

  useEffect(() => {
    const timer = setTimeout(() => useToast.setState(null, true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      pointerEvents={toast.action ? 'box-none' : 'none'}
      className="absolute inset-x-0 items-center px-gutter"
      style={{ bottom }}
    >
      <View className="w-full max-w-md rounded-inset border border-outline bg-card">
        <Notice {...toast} />
      </View>
    </View>
  );
}
