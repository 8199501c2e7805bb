import { counted } from '@pet-social/domain';
import { Notice } from '@pet-social/kit';
import { router, usePathname } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { UNSENT_SCREEN } from '@/components/settings/clash-choice';
import { isStopped } from '@/data/queue/queued-edit';
import { useQueue } from '@/data/queue/store';
import { refreshScreen, useRefreshFailed } from '@/data/reads/refresh';
import { checkConnection, useConnection } from '@/lib/connection';

const UNSTORED = 'This device has no room to keep your changes. Leave the app open until they are sent.';

function useBanner(): ComponentProps<typeof Notice> | null {
  const connection = useConnection();
  const refreshFailed = useRefreshFailed();
  const { total, stopped, retrying, unstored } = useQueue(
    useShallow(({ edits, sending, unstored }) => ({
      total: edits.length,
      stopped: edits.filter(isStopped).length,
      retrying: edits.filter(({ failure }) => failure?.state === 'retrying').length,
      unstored: unstored.some((id) => !sending.includes(id)),
    })),
  );
  const isReviewing = usePathname() === UNSENT_SCREEN;
  const review = total > 0 && !isReviewing ? { label: 'Review', onPress: () => router.push(UNSENT_SCREEN) } : undefined;
  const waiting = total > 0 ? ` ${counted(total, 'change')} waiting.` : '';
  const caution = { tone: 'caution', icon: 'cloud-offline-outline' } as const;

  if (unstored) return { tone: 'alarm', message: UNSTORED, action: review };
  if (connection === 'offline') return { ...caution, message: `You’re offline.${waiting}`, action: review };
  if (connection === 'unreachable') {
    const retry = { label: 'Retry', onPress: checkConnection };
    return { ...caution, message: `Can’t reach the server.${waiting}`, action: retry };
  }
  if (review && stopped > 0) {
    return { tone: 'alarm', message: `${counted(stopped, 'change')} couldn’t be saved.`, action: review };
  }
  if (review && retrying > 0) {
    return {
      tone: 'caution',
      message: `${counted(retrying, 'change keeps', 'changes keep')} failing. Still trying.`,
      action: review,
    };
  }
  if (!refreshFailed) return null;
  const retry = { label: 'Retry', onPress: refreshScreen };
  return { tone: 'caution', message: 'Couldn’t refresh. This may be out of date.', action: retry };
}

/** Above every screen: whatever stands between what is shown and what the server has. */
export function ConnectionBanner(): ReactElement | null {
  const banner = useBanner();
  return (
    banner && (
      <View className="w-full max-w-column self-center px-gutter pt-2">
        <Notice {...banner} />
      </View>
    )
  );
}
