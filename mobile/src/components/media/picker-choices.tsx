import { formatMegabytes, MEDIA_LIMITS } from '@pet-social/domain';
import { MenuGroup, MenuRow, Notice, Skeleton, Text } from '@pet-social/kit';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { pickFiles, type PickedFile, type PickResult } from '@/lib/device/picker';
import { MAX_RECORDING_SECONDS } from '@/lib/device/recording-limit';
import { PickedFileNotice } from './file-notices';
import { RECOVERED_LABEL, useRecoveredFiles } from './recovered-files';

export interface PickerChoicesProps {
  /** Takes videos too, and several files at once. Otherwise it takes one photo. */
  forGallery?: boolean;
  /** Runs for each file that passed the checks. */
  onPicked: (file: PickedFile) => Promise<unknown> | void;
  /** Runs once every file was handed over, unless some have an error to show. */
  onDone?: () => void;
}

const ACCESS_NAMES = { camera: 'Camera', library: 'Photo' };

async function takeRecovered(files: PickedFile[]): Promise<PickResult> {
  useRecoveredFiles.setState((kept) => ({ files: kept.files.filter((file) => !files.includes(file)) }));
  return { files, errors: [] };
}

/** The rows that open the library or the camera, under any errors from the last pick. */
export function PickerChoices({ forGallery = false, onPicked, onDone }: PickerChoicesProps): ReactElement {
  const kept = useRecoveredFiles(({ files }) => files);
  const recovered = forGallery ? kept : kept.filter(({ kind }) => kind === 'photo').slice(0, 1);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  async function handOver(picking: Promise<PickResult>): Promise<PickResult> {
    const result = await picking;
    // A video can take a while to get ready, and closing the picker meanwhile cancels it.
    if (!mounted.current) return result;
    for (const file of result.files) await onPicked(file);
    if (result.files.length > 0 && result.errors.length === 0) onDone?.();
    return result;
  }
  const { mutate: pick, data, error, isPending } = useMutation({ mutationFn: handOver, networkMode: 'always' });

  if (isPending) {
    return (
      <>
        <Skeleton count={2} className="h-14" />
        <Text variant="note">Getting it ready…</Text>
      </>
    );
  }
  return (
    <>
      {error && <Notice tone="alarm" title="Not added" message={error.message} />}
      {data?.errors.map((message, index) => (
        <Notice key={index} tone="alarm" title="Not added" message={message} />
      ))}
      {forGallery && data?.files.map((file) => <PickedFileNotice key={file.id} file={file} />)}
      {data?.denied && (
        <Notice
          tone="caution"
          title={`${ACCESS_NAMES[data.denied]} access is off`}
          message="Allow it in your phone’s settings, then try again."
          action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
        />
      )}
      <MenuGroup>
        {recovered.length > 0 && (
          <MenuRow icon="refresh-outline" label={RECOVERED_LABEL} onPress={() => pick(takeRecovered(recovered))} />
        )}
        <MenuRow
          icon="images-outline"
          label="Choose from library"
          onPress={() =>
            pick(
              pickFiles({ from: 'library', kinds: forGallery ? ['photo', 'video'] : ['photo'], several: forGallery }),
            )
          }
        />
        <MenuRow
          icon="camera-outline"
          label="Take a photo"
          onPress={() => pick(pickFiles({ from: 'camera', kinds: ['photo'] }))}
        />
        {forGallery && (
          <MenuRow
            icon="videocam-outline"
            label="Record a video"
            caption={`Up to ${MAX_RECORDING_SECONDS} seconds and ${formatMegabytes(MEDIA_LIMITS.bytes)}`}
            onPress={() => pick(pickFiles({ from: 'camera', kinds: ['video'] }))}
          />
        )}
      </MenuGroup>
    </>
  );
}
