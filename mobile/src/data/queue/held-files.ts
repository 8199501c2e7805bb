// An upload's file and its poster, kept where the system will not clear them.
import type { HeldFile } from '@/lib/device/device-files';
import { deviceFiles } from '@/lib/device/files';
import type { PickedFile } from '@/lib/device/picker';

const posterOf = ({ id, posterUri }: PickedFile): HeldFile | undefined =>
  posterUri ? { id: `${id}-poster`, uri: posterUri } : undefined;

async function withAddresses(file: PickedFile, address: (file: HeldFile) => Promise<string>): Promise<PickedFile> {
  const poster = posterOf(file);
  return { ...file, uri: await address(file), posterUri: poster && (await address(poster)) };
}

export const holdFile = (account: string, file: PickedFile): Promise<PickedFile> =>
  withAddresses(file, (each) => deviceFiles.hold(account, each));

export const locateFile = (account: string, file: PickedFile): Promise<PickedFile> =>
  withAddresses(file, (each) => deviceFiles.locate(account, each));

export async function releaseFile(account: string, file: PickedFile): Promise<void> {
  for (const each of [file, posterOf(file)]) if (each) await deviceFiles.release(account, each);
}
