import { Notice } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cancelUpload, retryUpload, type Upload } from '@/data/uploads';

const FIRST = {
  pending: 'The cover photo counts once it has uploaded.',
  failed: 'The cover photo hasn’t counted, because its upload failed.',
  refused: 'The cover photo hasn’t counted.',
};
const REPLACEMENT = {
  pending: 'The new cover shows once it has uploaded.',
  failed: 'The cover hasn’t changed, because the upload failed.',
  refused: 'The cover hasn’t changed.',
};

interface CoverUploadNoticeProps {
  upload: Upload;
  /** No points are at stake. */
  isReplacement?: boolean;
  className?: string;
}

/** Says why a photo that the owner picked is not the cover yet. */
export function CoverUploadNotice({ upload, isReplacement, className }: CoverUploadNoticeProps): ReactElement {
  const { id, state, reason } = upload;
  const message = (isReplacement ? REPLACEMENT : FIRST)[state];
  const notices = {
    pending: { message, icon: 'cloud-upload-outline' },
    failed: { message, tone: 'caution', action: { label: 'Try again', onPress: () => retryUpload(id) } },
    refused: {
      message: `${message} ${reason}`,
      tone: 'alarm',
      action: { label: 'OK', onPress: () => cancelUpload(id) },
    },
  } as const;
  return (
    <View className={className}>
      <View className="rounded-inset bg-card">
        <Notice {...notices[state]} />
      </View>
    </View>
  );
}
