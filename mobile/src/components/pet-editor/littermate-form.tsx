import { formatAge, isolate, newLittermate, PET_LIMITS, type PetProfile } from '@pet-social/domain';
import { Button, Screen, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FormText } from '@/components/common/form-parts';
import { MyPetRow } from '@/components/completeness/my-pet-row';
import { leaveForProfile } from '@/components/pets/leave-for-profile';
import { PetAvatar } from '@/components/pets/pet-avatar';
import { speciesAndBreed } from '@/components/pets/pet-words';
import { addLittermate, usePet } from '@/data/pets';
import { uploadCover } from '@/data/uploads';
import type { PickedFile } from '@/lib/device/picker';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';
import { PhotoRow } from './photo-row';
import { SexField } from './sex-field';

function AddedPet({ id }: { id: string }): ReactElement | null {
  const pet = usePet(id).data;
  return pet ? <MyPetRow pet={pet} /> : null;
}

function SharedFacts({ pet }: { pet: PetProfile }): ReactElement {
  const facts = [speciesAndBreed(pet), !pet.diedOn && formatAge(pet, new Date())].filter(Boolean).join(' · ');
  return (
    <View className="flex-row gap-3 rounded-inset bg-raised p-3">
      <PetAvatar pet={pet} />
      <View className="flex-1">
        <Text variant="note" tone="bright" className="font-semibold">
          {facts}
        </Text>
        <Text variant="note">
          Copied from {isolate(pet.name)}, with the parents. If a parent is someone else’s, its owner is asked.
        </Text>
      </View>
    </View>
  );
}

/** Stays open after each one, so that a whole litter is a list of names. */
export function LittermateForm({ pet }: { pet: PetProfile }): ReactElement {
  const [added, setAdded] = useState<string[]>([]);
  const [photo, setPhoto] = useState<PickedFile | null>(null);
  const form = useValidatedForm({
    schema: newLittermate,
    defaultValues: { name: '', sex: 'unknown' },
    async save(fields) {
      const id = newId();
      // Queued, so that the next name can be typed at once. Its row says when it is still waiting.
      void addLittermate.queue({ params: { id: pet.id }, body: { ...fields, id } });
      setAdded([id, ...added]);
      setPhoto(null);
      form.reset({ name: '', sex: 'unknown' });
      if (photo) await uploadCover({ id, coverMediaId: null }, photo);
    },
  });
  const sex = useController({ control: form.control, name: 'sex' }).field;

  return (
    <Screen
      back
      title="Add a littermate"
      caption={
        added.length > 0 ? `${added.length} added to ${isolate(pet.name)}’s litter` : `To ${isolate(pet.name)}’s litter`
      }
      footer={
        <View className="flex-row gap-3">
          {added.length > 0 && (
            <Button variant="outlined" label="Done" className="grow" onPress={() => leaveForProfile(pet.id)} />
          )}
          <Button label="Add" aria-label="Add to the litter" className="grow-[4]" onPress={form.submit} />
        </View>
      }
    >
      <FormText
        form={form}
        name="name"
        label="Name"
        max={PET_LIMITS.name}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={form.submit}
      />
      <SexField value={sex.value} onChange={sex.onChange} />
      <PhotoRow photo={photo} onChange={setPhoto} />
      <SharedFacts pet={pet} />
      {added.length > 0 && (
        <View className="gap-1.5">
          <Text variant="label" role="heading" aria-level={2}>
            New in the litter
          </Text>
          {added.map((id) => (
            <AddedPet key={id} id={id} />
          ))}
        </View>
      )}
    </Screen>
  );
}
