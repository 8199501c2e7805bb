import { dropWarning, petFields, type PetProfile } from '@pet-social/domain';
import { askToConfirm, Button, showToast } from '@pet-social/kit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PetEditor } from '@/components/pet-editor/pet-editor';
import { draftFacts, typedFields, type ParsedPet } from '@/components/pet-editor/pet-form';
import { OwnPet } from '@/components/pets/own-pet';
import { deletePet, updatePet } from '@/hooks/pets';
import { changedFields } from '@/lib/forms/changed-fields';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { discardUploads } from '@/lib/uploads/upload-queue';

async function acceptsDrop(pet: PetProfile, changes: Partial<ParsedPet>): Promise<boolean> {
  const saved = typedFields(pet);
  const message = dropWarning(draftFacts(pet, saved), draftFacts(pet, { ...saved, ...changes }));
  if (!message) return true;
  return askToConfirm({
    title: 'Save with a lower percent?',
    message,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });
}

function EditPet({ pet, focus }: { pet: PetProfile; focus?: string }): ReactElement {
  // Changes are measured from what the form opened with, so that they never undo another device's.
  const [opened] = useState(pet);
  const params = { id: pet.id };
  const form = useValidatedForm({
    schema: petFields,
    defaultValues: typedFields(opened),
    mode: 'onChange',
    confirm: (fields) => acceptsDrop(pet, changedFields(opened, fields)),
    async save(fields) {
      const body = changedFields(opened, fields);
      if (Object.keys(body).length > 0) await updatePet.submit({ params, body }, pet);
      if (router.canGoBack()) router.back();
      else router.replace(`/pet/${pet.id}`);
    },
  });

  async function remove(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Delete ${pet.name}?`,
      message: 'The profile goes for good, with its photos, milestones, health entries, family links and followers.',
      confirmLabel: 'Delete for good',
      destructive: true,
    });
    if (!agreed) return;
    form.reset();
    discardUploads(({ petId }) => petId === pet.id);
    deletePet.queue({ params }, pet.name);
    showToast(`${pet.name} was deleted.`);
    router.dismissTo('/me');
  }

  return (
    <PetEditor title={`Edit ${pet.name}`} form={form} pet={pet} focus={focus}>
      <Button variant="alarm-outlined" icon="trash-outline" label="Delete this pet" onPress={remove} />
    </PetEditor>
  );
}

export default function EditPetScreen(): ReactElement {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  return <OwnPet title="Edit pet">{(pet) => <EditPet pet={pet} focus={focus} />}</OwnPet>;
}
