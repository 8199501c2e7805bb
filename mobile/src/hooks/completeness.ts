import { checklistOf, completenessFacts, nextStepOf, type ChecklistRow, type PetProfile } from '@pet-social/domain';
import { useEdits } from '@/lib/edits/define-edit';
import type { Upload } from '@/lib/uploads/upload-queue';
import { useGalleryUploads } from './uploads';

/** What an owner is told about a pet's percent. For anyone else it is empty. */
interface Guide {
  rows: ChecklistRow[];
  next?: ChecklistRow;
  /** The percent includes edits that the server does not have yet. */
  waiting: boolean;
  /** The photo that would earn the cover, had it arrived. */
  coverUpload?: Upload;
}

export function useGuide(pet: PetProfile): Guide {
  const waiting = useEdits(
    ({ edits, patches }) =>
      edits.some(({ name, refusal }) => !refusal && name !== 'celebratePet') &&
      patches.some(({ name, where }) => name === 'getPet' && where.params?.id === pet.id),
  );
  const photos = useGalleryUploads(pet.id).filter(({ kind }) => kind === 'photo' && !pet.coverMediaId);
  const facts = completenessFacts(pet);
  if (!facts) return { rows: [], waiting: false };

  const underWay = photos.find(({ state }) => state === 'pending') ?? photos.find(({ state }) => state === 'failed');
  const next = nextStepOf(facts, underWay && 'cover');
  return { rows: checklistOf(facts), next, waiting, coverUpload: underWay ?? photos[0] };
}
