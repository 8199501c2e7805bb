// Release 1.0.0 kept all of an account's edits in one row of AsyncStorage, and its uploads in another.
import type { Media } from '@pet-social/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Rows } from '@/lib/device/storage-api';
import type { EditRequest, Failure, QueuedEdit } from './queued-edit';

interface OldEdit extends EditRequest {
  id: string;
  refusal?: Pick<Failure, 'message' | 'errors'>;
}

const SLOT_EDITS = {
  coverMediaId: 'updatePet',
  mediaId: 'updateAchievement',
  beforeMediaId: 'updateHealthEntry',
  afterMediaId: 'updateHealthEntry',
} as const;

interface OldUpload extends Pick<Media, 'id' | 'kind' | 'petId' | 'purpose'> {
  uri: string;
  slot?: { field: keyof typeof SLOT_EDITS; recordId: string; name: string };
  state: 'pending' | 'failed' | 'refused';
  reason?: string;
}

type Upgraded = Omit<QueuedEdit, 'queuedAt'>;

function fromEdit({ id, name, input, label, refusal }: OldEdit): Upgraded {
  return { id, name, input, label, failure: refusal && { ...refusal, state: 'refused' } };
}

function fromUpload({ id, kind, uri, petId, purpose, slot, state, reason = '' }: OldUpload): Upgraded {
  return {
    id,
    name: 'uploadMedia',
    input: { params: { id: petId }, body: { id, purpose } },
    label: `Add a ${kind}`,
    file: { id, kind, uri },
    hasStarted: true,
    next: slot && {
      name: SLOT_EDITS[slot.field],
      input: { params: { id: slot.recordId }, body: { [slot.field]: id } },
      label: `Use a new photo for “${slot.name}”`,
    },
    failure: state === 'pending' ? undefined : { state, message: reason, errors: {} },
  };
}

/** The old rows are removed last, so an upgrade that is cut short is made again. */
export async function upgradeQueue(account: string, rows: Rows<QueuedEdit>): Promise<void> {
  const oldKeys = [`${account}/edits`, `${account}/uploads`];
  const [edits, uploads] = await Promise.all(oldKeys.map((key) => AsyncStorage.getItem(key)));
  const upgraded = [
    ...(edits ? (JSON.parse(edits).state.edits as OldEdit[]).map(fromEdit) : []),
    ...(uploads ? (JSON.parse(uploads) as OldUpload[]).map(fromUpload) : []),
  ];
  const start = Date.now() - upgraded.length;
  await rows.write(upgraded.map((edit, index) => [edit.id, { ...edit, queuedAt: start + index }]));
  await AsyncStorage.multiRemove([...oldKeys, `${account}/cache`, `${account}/asked-for-push`]);
}
