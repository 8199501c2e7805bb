import { Notice } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { cancelUpload, useUpload, type Upload } from '@/data/uploads';
import type { PickedFile } from '@/lib/device/picker';

const withFileName = ({ fileName }: PickedFile, message = ''): string =>
  fileName ? `${fileName}: ${message}` : message;

export function RefusalNotice({ upload, canDismiss }: { upload: Upload; canDismiss?: boolean }): ReactElement {
  const action = canDismiss ? { label: 'Dismiss', onPress: () => cancelUpload(upload.id) } : undefined;
  return <Notice tone="alarm" title="Not added" message={withFileName(upload, upload.reason)} action={action} />;
}

const STATES = {
  pending: { tone: 'action', icon: 'cloud-upload-outline', words: 'On its way.' },
  failed: { tone: 'caution', words: 'Not sent yet. Retry it from the gallery.' },
  stored: { tone: 'good', words: 'Added.' },
} as const;

/** What has become of a file that was taken, in a pick of which others were not. */
export function PickedFileNotice({ file }: { file: PickedFile }): ReactElement {
  const upload = useUpload(file.id);
  if (upload?.state === 'refused') return <RefusalNotice upload={upload} />;
  const { words, ...look } = STATES[upload?.state ?? 'stored'];
  return <Notice {...look} message={withFileName(file, words)} />;
}
