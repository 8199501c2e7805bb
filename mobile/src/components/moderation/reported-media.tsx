import type { OpenReport } from '@pet-social/domain';
import { Button } from '@pet-social/kit';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Picture } from '@/components/media/picture';
import { serverUrl } from '@/lib/server-address';

/** The file opens by its own address, because a block or a suspension can hide the gallery that holds it. */
export function ReportedMedia({ media }: { media: NonNullable<OpenReport['media']> }): ReactElement {
  const { kind, url } = media;
  return (
    <>
      <Picture
        picture={media}
        label={`The reported ${kind}`}
        fit="contain"
        className="aspect-[4/3] rounded-inset bg-page"
      />
      <Button
        variant="plain"
        compact
        icon="open-outline"
        label={kind === 'video' ? 'Play video' : 'Open full size'}
        onPress={() => openURL(serverUrl(url))}
      />
    </>
  );
}
