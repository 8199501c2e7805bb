import { checklistOf, completenessFacts, stepsLeft, type ChecklistRow, type PetProfile } from '@pet-social/domain';
import { useRecords } from './records/store';
import { useGalleryUploads, type Upload } from './uploads';

/** What an owner is told about a pet's percent. For anyone else it is empty. */
export interface Guide {
  rows: ChecklistRow[];
  /** What the guided run would ask. A cover whose photo is on its way is left out. */
  steps: ChecklistRow[];
  /** The percent includes edits that the server does not have yet. */
  waiting: boolean;
  /** The photo that would earn the cover, had it arrived. */
  coverUpload?: Upload;
}

export function stepsFor(pet: PetProfile): ChecklistRow[] {
  const facts = completenessFacts(pet);
  return facts ? stepsLeft(facts) : [];
}

export function useGuide(pet: PetProfile): Guide {
  const savedPercent = useRecords(({ saved }) => saved.pet.get(pet.id)?.fields.completeness);
  const photos = useGalleryUploads(pet.id).filter(({ kind }) => kind === 'photo' && !pet.coverMediaId);
  const facts = completenessFacts(pet);
  if (!facts) return { rows: [], steps: [], waiting: false };

  const underWay = photos.find(({ state }) => state === 'pending') ?? photos.find(({ state }) => state === 'failed');
  return {
    rows: checklistOf(facts),
    steps: stepsLeft(facts).filter(({ part }) => !(part === 'cover' && underWay)),
    waiting: savedPercent !== pet.completeness,
    coverUpload: underWay ?? photos[0],
  };
}
