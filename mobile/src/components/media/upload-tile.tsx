import { Button, IconButton, ProgressBar, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUploadProgress } from '@/data/queue/store';
import { cancelUpload, retryUpload, type Upload } from '@/data/uploads';
import { Picture } from './picture';

function Progress({ upload }: { upload: Upload }): ReactElement {
  const percent = useUploadProgress((progress) => (progress.id === upload.id ? Math.round(progress.percent) : null));
  return (
    <View className="gap-1 p-2">
      <Text variant="note" tone="bright" numberOfLines={1}>
        {percent === null ? 'Waiting' : `${percent}% sent`}
      </Text>
      <ProgressBar label={`Uploading a ${upload.kind}`} percent={percent ?? 0} height={8} />
    </View>
  );
}

/** A square for a file that is not stored yet, with its progress or with Retry. */
export function UploadTile({ upload }: { upload: Upload }): ReactElement {
  const { id, kind, state } = upload;
  return (
    <View
      role="group"
      aria-label={`${state === 'pending' ? 'Pending' : 'Failed'} ${kind}`}
      className="aspect-square overflow-hidden rounded-inset"
    >
      <Picture picture={upload} icon={kind === 'photo' ? 'image-outline' : 'videocam-outline'} className="flex-1" />
      <View className="absolute inset-0 justify-between bg-page/80">
        <View className="flex-row items-center pl-2">
          <Text variant="note" tone="alarm" numberOfLines={1} className="flex-1 font-semibold">
            {state === 'pending' ? '' : 'Failed'}
          </Text>
          <IconButton
            icon="close"
            label={state === 'pending' ? 'Cancel upload' : 'Remove failed upload'}
            onPress={() => cancelUpload(id)}
          />
        </View>
        {state === 'pending' && <Progress upload={upload} />}
        {state === 'failed' && <Button compact label="Retry" className="m-1 mt-0" onPress={() => retryUpload(id)} />}
        {state === 'refused' && (
          <Text variant="note" tone="bright" className="shrink px-2 pb-2">
            {upload.reason}
          </Text>
        )}
      </View>
    </View>
  );
}
