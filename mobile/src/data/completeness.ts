import { checklistOf, completenessFacts, nextStepOf, type ChecklistRow, type PetProfile } from '@pet-social/domain';
import { useIsWaiting } from './records/use-held';
import { useGalleryUploads, type Upload } from './uploads';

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
  const waiting = useIsWaiting('pet', pet.id);
  const photos = useGalleryUploads(pet.id).filter(({ kind }) => kind === 'photo' && !pet.coverMediaId);
  const facts = completenessFacts(pet);
  if (!facts) return { rows: [], waiting: false };

  const underWay = photos.find(({ state }) => state === 'pending') ?? photos.find(({ state }) => state === 'failed');
  const next = nextStepOf(facts, underWay && 'cover');
  return { rows: checklistOf(facts), next, waiting, coverUpload: underWay ?? photos[0] };
}
