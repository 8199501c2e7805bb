import { DIED_BEFORE_BIRTH, diedBeforeBirth, isolate, pastDay, type PetProfile } from '@pet-social/domain';
import { Button, Card, Icon, Screen, Text, type IconName } from '@pet-social/kit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import * as z from 'zod';
import { FormDate, FormSubmit } from '@/components/common/form-parts';
import { PetAvatar } from '@/components/pets/pet-avatar';
import { updatePet } from '@/data/pets';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { today } from '@/lib/timeline';

function Consequence({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} />
      <Text tone="soft" className="flex-1">
        {children}
      </Text>
    </View>
  );
}

/** Marks that a pet has died, corrects the date, or undoes it. */
export function MemorialForm({ pet }: { pet: PetProfile }): ReactElement {
  const [isMemorial] = useState(pet.diedOn !== null);
  const name = isolate(pet.name);
  const params = { id: pet.id };
  const showProfile = (): void => router.dismissTo(`/pet/${pet.id}`);
  const form = useValidatedForm({
    schema: z.object({
      diedOn: pastDay('Date of death').refine((diedOn) => !diedBeforeBirth({ ...pet, diedOn }), DIED_BEFORE_BIRTH),
    }),
    defaultValues: { diedOn: pet.diedOn ?? today() },
    save: (body) => updatePet.submit({ params, body }).then(showProfile),
  });

  function undo(): void {
    form.reset();
    void updatePet.queue({ params, body: { diedOn: null } });
    showProfile();
  }

  return (
    <Screen back title="Memorial" footer={<FormSubmit form={form} label={isMemorial ? 'Save' : 'Make a memorial'} />}>
      <View className="items-center gap-3 py-2">
        <PetAvatar pet={pet} size={96} />
        <Text variant="subhead" className="text-center">
          {isMemorial ? `In memory of ${name}` : `We are sorry about ${name}`}
        </Text>
      </View>
      <FormDate
        form={form}
        name="diedOn"
        label="Date of death"
        hint="The profile shows only the year."
        latest={new Date()}
      />
      {isMemorial ? (
        <Button variant="outlined" icon="arrow-undo-outline" label="Undo the memorial" onPress={undo} />
      ) : (
        <Card>
          <Consequence icon="images-outline">
            Every photo, milestone and word stays, and you can still add more.
          </Consequence>
          <Consequence icon="moon-outline">The bar goes, and nothing more is asked of you.</Consequence>
          {pet.followerCount > 0 && (
            <Consequence icon="people-outline">{`Followers read “${name} has passed away”, once.`}</Consequence>
          )}
          {pet.activeReport && <Consequence icon="location-outline">The lost report closes.</Consequence>}
          <Consequence icon="arrow-undo-outline">You can undo this at any time.</Consequence>
        </Card>
      )}
    </Screen>
  );
}
