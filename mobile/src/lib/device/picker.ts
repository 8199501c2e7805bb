import type { Media } from '@pet-social/domain';
import * as ImagePicker from 'expo-image-picker';
import { deviceFiles } from './files';
import { openLibrary } from './library';
import { kindOf, prepareFile, type PickedFile } from './prepare-file';
import { MAX_RECORDING_SECONDS } from './recording-limit';

export type { PickedFile };

export interface PickRequest {
  from: 'library' | 'camera';
  kinds: Media['kind'][];
  several?: boolean;
}

export interface PickResult {
  files: PickedFile[];
  /** Why each of the other files cannot be used. */
  errors: string[];
  denied?: PickRequest['from'];
}

const SOURCES = {
  library: {
    ask: ImagePicker.requestMediaLibraryPermissionsAsync,
    launch: openLibrary,
    failure: 'What you chose couldn’t be opened. If it is kept in the cloud, check your connection and try again.',
  },
  camera: {
    ask: ImagePicker.requestCameraPermissionsAsync,
    launch: ImagePicker.launchCameraAsync,
    failure: 'The camera couldn’t be used. Try again, or choose from your library.',
  },
};

const VIDEO_OPTIONS: ImagePicker.ImagePickerOptions = {
  videoMaxDuration: MAX_RECORDING_SECONDS,
  // The rest are for iOS. Left alone, it hands over HEVC, which many browsers cannot show, and fails on a video
  // that is kept in iCloud.
  videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  shouldDownloadFromNetwork: true,
  // The best recording quality at which a full minute fits: the larger ones keep every frame whole, or are 1080p.
  videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
};

async function prepareAll(assets: ImagePicker.ImagePickerAsset[], kinds: Media['kind'][]): Promise<PickResult> {
  const result: PickResult = { files: [], errors: [] };
  for (const asset of assets) {
    const prepared = await prepareFile(asset, kinds);
    if (typeof prepared !== 'string') result.files.push(prepared);
    else result.errors.push(asset.fileName ? `${asset.fileName}: ${prepared}` : prepared);
    // The picker's copy of the original still says where it was taken.
    if (typeof prepared === 'string' || prepared.uri !== asset.uri) deviceFiles.erasePicked(asset.uri);
  }
  return result;
}

export async function pickFiles({ from, kinds, several }: PickRequest): Promise<PickResult> {
  const { ask, launch, failure } = SOURCES[from];
  if (!(await ask()).granted) return { files: [], errors: [], denied: from };
  const { assets } = await launch({
    mediaTypes: kinds.map((kind) => (kind === 'photo' ? 'images' : 'videos')),
    allowsMultipleSelection: several,
    ...VIDEO_OPTIONS,
  }).catch((cause: unknown) => {
    throw new Error(failure, { cause });
  });
  return prepareAll(assets ?? [], kinds);
}

/** What was picked while Android, short of memory, had closed the app. */
export async function recoverFiles(): Promise<PickedFile[]> {
  const pending = await ImagePicker.getPendingResultAsync();
  const assets = (pending && 'assets' in pending && pending.assets) || [];
  return (await prepareAll(assets, assets.map(kindOf))).files;
}
