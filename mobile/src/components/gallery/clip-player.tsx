import type { Media } from '@pet-social/domain';
import { EmptyState, ErrorState } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { Platform, ScrollView } from 'react-native';
import { ClipView } from '@/lib/device/clip-view';
import { serverUrl } from '@/lib/server-address';

const UNDECODABLE =
  Platform.OS === 'web'
    ? { title: 'This browser can’t play this video', message: 'Try another browser, or the app on a phone.' }
    : { title: 'This phone can’t play this video', message: 'It was recorded in a format that this phone lacks.' };

/** Players report a lost connection and an unknown format alike. If the file can be fetched, it is the format. */
async function diagnose(uri: string): Promise<'undecodable' | 'unreachable'> {
  const response = await fetch(uri, { headers: { Range: 'bytes=0-0' }, cache: 'no-store' }).catch(() => undefined);
  return response?.ok ? 'undecodable' : 'unreachable';
}

export function ClipPlayer({ clip }: { clip: Media }): ReactElement {
  // A refetch can sign the address afresh, and that must not restart the clip.
  const [uri, setUri] = useState(serverUrl(clip.url));
  const [failure, setFailure] = useState<Awaited<ReturnType<typeof diagnose>>>();

  function retry(): void {
    setUri(serverUrl(clip.url));
    setFailure(undefined);
  }

  if (failure) {
    return (
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center">
        {failure === 'undecodable' ? (
          <EmptyState icon="videocam-off-outline" tone="caution" {...UNDECODABLE} />
        ) : (
          <ErrorState title="This video didn’t load" message="Check your connection." onRetry={retry} />
        )}
      </ScrollView>
    );
  }
  return <ClipView uri={uri} posterUri={serverUrl(clip.thumbnailUrl)} onError={() => diagnose(uri).then(setFailure)} />;
}
