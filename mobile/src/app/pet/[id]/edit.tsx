import { dropWarning, petFields, type PetProfile } from '@pet-social/domain';
import { askToConfirm, Button, MenuGroup, MenuRow } from '@pet-social/kit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PetEditor } from '@/components/pet-editor/pet-editor';
import { draftFacts, petChanges, typedFields, type ParsedPet } from '@/components/pet-editor/pet-form';
import { leaveForProfile } from '@/components/pets/leave-for-profile';
import { OwnPet } from '@/components/pets/own-pet';
import { deletePet, updatePet } from '@/data/pets';
import { showOutcome } from '@/data/queue/show-outcome';
import { useValidatedForm } from '@/lib/forms/use-validated-form';

async function acceptsDrop(pet: PetProfile, changes: Partial<ParsedPet>): Promise<boolean> {
  const saved = typedFields(pet);
  const message = dropWarning(draftFacts(pet, saved), draftFacts(pet, { ...saved, ...changes }));
  if (!message || pet.diedOn) return true;
  return askToConfirm({
    title: 'Save with a lower percent?',
    message,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });
}

function EditPet({ pet, focus }: { pet: PetProfile; focus?: string }): ReactElement {
  const params = { id: pet.id };
  const form = useValidatedForm({
    schema: petFields,
    defaultValues: typedFields(pet),
    live: true,
    mode: 'onChange',
    confirm: (fields) => acceptsDrop(pet, fields),
    async save(fields, changes) {
      const body = petChanges(changes, fields);
      if (body) await updatePet.submit({ params, body });
      leaveForProfile(pet.id);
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
    const waiting = `${pet.name} will be deleted as soon as this can be sent. Until then, others still see the profile.`;
    void showOutcome(deletePet.queue({ params }), { saved: `${pet.name} was deleted.`, waiting });
    router.dismissTo('/me');
  }

  return (
    <PetEditor title={`Edit ${pet.name}`} form={form} pet={pet} focus={focus}>
      <MenuGroup>
        <MenuRow
          icon="leaf-outline"
          tone="soft"
          label={pet.diedOn ? 'Memorial' : 'Make this a memorial'}
          caption={pet.diedOn ? 'Change the date, or undo it' : 'For a pet that has died'}
          // The editor closes first, so it asks about unsaved changes before the memorial is made and not after.
          onPress={() => router.replace(`/pet/${pet.id}/memorial`)}
        />
      </MenuGroup>
      <Button variant="alarm-outlined" icon="trash-outline" label="Delete this pet" onPress={remove} />
    </PetEditor>
  );
}

export default function EditPetScreen(): ReactElement {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  return <OwnPet title="Edit pet">{(pet) => <EditPet pet={pet} focus={focus} />}</OwnPet>;
}
