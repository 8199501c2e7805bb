import { counted } from '@pet-social/domain';
import { Notice } from '@pet-social/kit';
import { router, usePathname } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { checkConnection, useConnection } from '@/lib/connection';
import { useEdits } from '@/lib/edits/define-edit';

const WAITING_SCREEN = '/settings/waiting';

function useBanner(): ComponentProps<typeof Notice> | null {
  const connection = useConnection();
  const edits = useEdits((state) => state.edits);
  const reviewing = usePathname() === WAITING_SCREEN;
  const refused = edits.filter((edit) => edit.refusal).length;
  const waiting = edits.length > refused ? ` ${counted(edits.length - refused, 'change')} waiting.` : '';
  const review =
    edits.length > 0 && !reviewing ? { label: 'Review', onPress: () => router.push(WAITING_SCREEN) } : undefined;
  const caution = { tone: 'caution', icon: 'cloud-offline-outline' } as const;

  if (connection === 'offline') return { ...caution, message: `You’re offline.${waiting}`, action: review };
  if (connection === 'unreachable') {
    return {
      ...caution,
      message: `Can’t reach the server.${waiting}`,
      action: { label: 'Retry', onPress: checkConnection },
    };
  }
  if (refused > 0 && review)
    return { tone: 'alarm', message: `${counted(refused, 'change')} couldn’t be saved.`, action: review };
  return null;
}

/** Above every screen: no network, no server, or edits that the server refused. */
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
