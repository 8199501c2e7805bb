import { MEDIA_LIMITS, mediaPatch, type Media, type PetProfile } from '@pet-social/domain';
import { Sheet } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { FormSubmit, FormText } from '@/components/common/form-parts';
import { AudienceNote } from '@/components/follows/audience-note';
import { updateMedia } from '@/data/gallery';
import { useValidatedForm } from '@/lib/forms/use-validated-form';

interface CaptionSheetProps {
  pet: PetProfile;
  media: Media;
  onClose: () => void;
}

export function CaptionSheet({ pet, media, onClose }: CaptionSheetProps): ReactElement {
  const form = useValidatedForm({
    schema: mediaPatch,
    defaultValues: { caption: media.caption ?? '' },
    guarded: false,
    save: (body) => updateMedia.submit({ params: { id: media.id }, body }).then(onClose),
  });
  return (
    <Sheet open title="Caption" onClose={onClose}>
      <FormText form={form} name="caption" label="Caption" hideLabel autoFocus multiline max={MEDIA_LIMITS.caption} />
      <AudienceNote pet={pet} />
      <FormSubmit form={form} label="Save" />
    </Sheet>
  );
}
