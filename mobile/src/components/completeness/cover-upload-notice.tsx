import { Notice } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cancelUpload, retryUpload, type Upload } from '@/data/uploads';

const WHY = {
  pending: { tone: 'action', icon: 'cloud-upload-outline', message: 'The cover photo counts once it has uploaded.' },
  failed: { tone: 'caution', message: 'The cover photo hasn’t counted, because its upload failed.' },
  refused: { tone: 'alarm', message: 'The cover photo hasn’t counted.' },
} as const;

/** Says why a photo that the owner picked has not moved the bar. */
export function CoverUploadNotice({ upload, className }: { upload: Upload; className?: string }): ReactElement {
  const { id, state, reason } = upload;
  const why = WHY[state];
  const actions = {
    pending: undefined,
    failed: { label: 'Try again', onPress: () => retryUpload(id) },
    refused: { label: 'OK', onPress: () => cancelUpload(id) },
  };
  const message = state === 'refused' ? `${why.message} ${reason}` : why.message;
  return (
    <View className={className}>
      <View className="rounded-inset bg-card">
        <Notice {...why} message={message} action={actions[state]} />
      </View>
    </View>
  );
}
