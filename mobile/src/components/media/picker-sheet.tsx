import { formatMegabytes, MEDIA_LIMITS } from '@pet-social/domain';
import { MenuGroup, MenuRow, Notice, Sheet, Skeleton } from '@pet-social/kit';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Linking } from 'react-native';
import type { PickedFile, PickOutcome, PickRequest } from '@/lib/device/picker';

interface PickerSheetProps {
  title: string;
  /** Takes videos too, and several files at once. Otherwise it takes one photo. */
  forGallery?: boolean;
  /** Runs for each file that passed the checks. The sheet stays open if any did not. */
  onPicked: (file: PickedFile) => Promise<unknown> | void;
  onClose: () => void;
  /** Shown under the choices. */
  note?: ReactNode;
}

const NEEDED = { camera: 'Camera', library: 'Photo' };

/** Gets photos or videos from the library or the camera. Mount it to open it. */
export function PickerSheet({ title, forGallery = false, onPicked, onClose, note }: PickerSheetProps): ReactElement {
  async function pickAndHandOver(request: PickRequest): Promise<PickOutcome> {
    const { pickFiles } = await import('@/lib/device/picker');
    const outcome = await pickFiles(request);
    for (const file of outcome.files) await onPicked(file);
    if (outcome.files.length > 0 && outcome.complaints.length === 0) onClose();
    return outcome;
  }
  const { mutate: pick, data, error, isPending } = useMutation({ mutationFn: pickAndHandOver, networkMode: 'always' });

  return (
    <Sheet open title={title} onClose={onClose}>
      {error && <Notice tone="alarm" message={error.message} />}
      {data?.complaints.map((complaint, index) => (
        <Notice key={index} tone="alarm" title="Not added" message={complaint} />
      ))}
      {data?.denied && (
        <Notice
          tone="caution"
          title={`${NEEDED[data.denied]} access is off`}
          message="Allow it in your phone’s settings, then try again."
          action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
        />
      )}
      {isPending ? (
        <Skeleton count={2} className="h-14" />
      ) : (
        <MenuGroup>
          <MenuRow
            icon="images-outline"
            label="Choose from library"
            onPress={() =>
              pick({ from: 'library', kinds: forGallery ? ['photo', 'video'] : ['photo'], several: forGallery })
            }
          />
          <MenuRow
            icon="camera-outline"
            label="Take a photo"
            onPress={() => pick({ from: 'camera', kinds: ['photo'] })}
          />
          {forGallery && (
            <MenuRow
              icon="videocam-outline"
              label="Record a video"
              caption={`Up to ${MEDIA_LIMITS.seconds} seconds and ${formatMegabytes(MEDIA_LIMITS.bytes)}`}
              onPress={() => pick({ from: 'camera', kinds: ['video'] })}
            />
          )}
        </MenuGroup>
      )}
      {note}
    </Sheet>
  );
}
