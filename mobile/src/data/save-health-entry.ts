import type { healthEntryFields } from '@pet-social/domain';
import type * as z from 'zod';
import { patchFrom, type FormChanges } from '@/lib/forms/changed-fields';
import { createHealthEntry, updateHealthEntry } from './health';
import type { Outcome } from './queue/outcomes';
import { fillSlot, type PhotoValue } from './uploads';

export type EntryValues = Omit<z.output<typeof healthEntryFields>, 'beforeMediaId' | 'afterMediaId'> & {
  before: PhotoValue;
  after: PhotoValue;
};

const UNCHANGED: Outcome = { state: 'saved', response: undefined };

/** Saves an entry's form. `changes` is left out for a new entry. A replaced photo stays until the new one is stored. */
export async function saveHealthEntry(
  petId: string,
  id: string,
  { before, after, ...fields }: EntryValues,
  changes?: FormChanges,
): Promise<Outcome> {
  const params = { id };
  const removals = {
    ...(before === null && changes?.changed.includes('before') && { beforeMediaId: null }),
    ...(after === null && changes?.changed.includes('after') && { afterMediaId: null }),
  };
  const onTheirWay = [before, after].flatMap((photo) => (photo && 'uri' in photo ? photo.id : []));
  // Going public waits for new photos, or the ones that they replace would be published meanwhile.
  const publishesLater = fields.isPublic && changes?.changed.includes('isPublic') && onTheirWay.length > 0;
  const now = publishesLater ? { ...fields, isPublic: false } : fields;

  const patch = changes && { ...patchFrom(changes, now), ...removals };
  let outcome = UNCHANGED;
  if (!patch) outcome = await createHealthEntry.submit({ params: { id: petId }, body: { id, ...fields } });
  else if (Object.keys(patch).length > 0) outcome = await updateHealthEntry.submit({ params, body: patch });

  const base = now.isPublic ? undefined : { isPublic: false };
  await fillSlot(petId, { field: 'beforeMediaId', recordId: id, base }, before);
  await fillSlot(petId, { field: 'afterMediaId', recordId: id, base }, after);
  if (!publishesLater) return outcome;
  const label = `Make the health entry “${fields.title}” public`;
  void updateHealthEntry.queue({ params, body: { isPublic: true } }, { label, after: onTheirWay });
  return { state: 'waiting' };
}
