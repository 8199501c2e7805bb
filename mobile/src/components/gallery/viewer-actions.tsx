import type { Media, PetProfile } from '@pet-social/domain';
import { goBack, IconButton } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { confirmRemoval } from '@/components/pets/confirm-removal';
import { ReportSheet } from '@/components/trust/report-sheet';
import { deleteMedia } from '@/data/gallery';
import { showOutcome } from '@/data/queue/show-outcome';
import { chooseCover } from '@/data/uploads';
import { CaptionSheet } from './caption-sheet';
import { useMilestoneWarning } from './use-milestone-warning';

export function ViewerActions({ pet, media }: { pet: PetProfile; media: Media }): ReactElement | null {
  const [sheetIsOpen, setSheetIsOpen] = useState(false);
  const open = (): void => setSheetIsOpen(true);
  const close = (): void => setSheetIsOpen(false);
  const { id, kind } = media;
  const milestoneWarning = useMilestoneWarning(pet, media);

  async function remove(): Promise<void> {
    if (!(await confirmRemoval(pet, kind, kind === 'photo' ? kind : null, milestoneWarning))) return;
    void deleteMedia.queue({ params: { id } });
    goBack();
  }

  function makeCover(): void {
    void showOutcome(chooseCover(pet.id, id), { saved: 'This photo is now the cover.' });
  }

  if (!pet.ownerOnly) {
    return (
      <>
        <IconButton icon="flag-outline" label={`Report this ${kind}`} onPress={open} />
        <ReportSheet open={sheetIsOpen} subject="media" subjectId={id} name={`this ${kind}`} onClose={close} />
      </>
    );
  }
  // A health photo is changed in its entry.
  if (media.purpose === 'health') return null;
  return (
    <>
      {kind === 'photo' && id !== pet.coverMediaId && (
        <IconButton icon="star-outline" label="Use as cover" onPress={makeCover} />
      )}
      <IconButton icon="create-outline" label="Edit caption" onPress={open} />
      <IconButton icon="trash-outline" tone="alarm" label={`Delete ${kind}`} onPress={remove} />
      {sheetIsOpen && <CaptionSheet pet={pet} media={media} onClose={close} />}
    </>
  );
}
