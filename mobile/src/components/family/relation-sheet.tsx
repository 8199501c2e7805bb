import { newLink, type PetProfile, type PetSummary } from '@pet-social/domain';
import { Choices, goBack, Sheet, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormSubmit } from '@/components/common/form-parts';
import { addLink } from '@/data/family';
import { showOutcome } from '@/data/queue/show-outcome';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';

const RELATIONS = { parent: 'Parent', sibling: 'Sibling', offspring: 'Offspring' };

interface RelationSheetProps {
  pet: PetProfile;
  relative: PetSummary;
  onClose: () => void;
}

export function RelationSheet({ pet, relative, onClose }: RelationSheetProps): ReactElement {
  const [id] = useState(newId);
  const isOwn = relative.ownerId === pet.ownerId;
  const form = useValidatedForm({
    schema: newLink,
    defaultValues: { id, petId: relative.id },
    guarded: false,
    async save(body) {
      const outcome = await addLink.submit({ params: { id: pet.id }, body });
      void showOutcome(outcome, {
        saved: isOwn ? `${relative.name} is linked.` : `Request sent to @${relative.ownerHandle}.`,
      });
      onClose();
      goBack();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'relation' });
  return (
    <Sheet open title={`Link ${relative.name}`} onClose={onClose}>
      <Choices
        label={`${relative.name} is ${pet.name}’s…`}
        titles={RELATIONS}
        value={field.value}
        error={fieldState.error?.message}
        onChange={(relation) => {
          form.clearErrors();
          field.onChange(relation);
        }}
      />
      {!isOwn && <Text variant="note">The link shows once @{relative.ownerHandle} accepts it.</Text>}
      <FormSubmit form={form} label={isOwn ? 'Link them' : 'Send request'} />
    </Sheet>
  );
}
