import { ACHIEVEMENT_TITLE_LIMIT, achievementFields, type Achievement, type PetProfile } from '@pet-social/domain';
import { goBack, IconButton, Screen, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormDate, FormSubmit, FormText } from '@/components/common/form-parts';
import { showPartAdded } from '@/components/completeness/show-part-added';
import { AudienceNote } from '@/components/follows/audience-note';
import { PhotoField, photoValue } from '@/components/media/photo-field';
import { confirmRemoval } from '@/components/pets/confirm-removal';
import { createAchievement, deleteAchievement, updateAchievement } from '@/data/achievements';
import { fillSlot, useSlotUpload } from '@/data/uploads';
import { patchFrom } from '@/lib/forms/changed-fields';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';
import { today } from '@/lib/timeline';
import { Suggestions } from './suggestions';

const schema = achievementFields.omit({ mediaId: true }).extend({ photo: photoValue });

interface MilestoneFormProps {
  pet: PetProfile;
  /** Left out for a new one. */
  saved?: Achievement;
  suggestedTitle?: string;
}

export function MilestoneForm({ pet, saved, suggestedTitle = '' }: MilestoneFormProps): ReactElement {
  const [id] = useState(() => saved?.id ?? newId());
  const upload = useSlotUpload(id, 'mediaId');
  const form = useValidatedForm({
    schema,
    defaultValues: {
      title: saved?.title ?? suggestedTitle,
      date: saved?.date ?? today(),
      photo: upload ?? saved?.media ?? null,
    },
    live: saved !== undefined,
    async save({ photo, ...fields }, changes) {
      if (saved) {
        const isPhotoRemoved = photo === null && changes.changed.includes('photo');
        const body = { ...patchFrom(changes, fields), ...(isPhotoRemoved && { mediaId: null }) };
        if (Object.keys(body).length > 0) await updateAchievement.submit({ params: { id }, body });
      } else {
        const outcome = await createAchievement.submit({ params: { id: pet.id }, body: { id, ...fields } });
        showPartAdded(outcome, pet, 'achievements');
      }
      await fillSlot(pet.id, { field: 'mediaId', recordId: id }, photo);
      goBack();
    },
  });

  async function remove(): Promise<void> {
    if (!(await confirmRemoval(pet, 'milestone', 'achievement'))) return;
    void deleteAchievement.queue({ params: { id } });
    form.reset();
    goBack();
  }

  return (
    <Screen
      back
      title={saved ? 'Edit milestone' : 'New milestone'}
      caption={pet.name}
      actions={saved && <IconButton icon="trash-outline" label="Delete milestone" tone="alarm" onPress={remove} />}
      footer={
        <>
          <AudienceNote pet={pet} />
          <FormSubmit form={form} label="Save" />
        </>
      }
    >
      <FormText form={form} name="title" label="Title" max={ACHIEVEMENT_TITLE_LIMIT} />
      {!saved && (
        <Suggestions
          pet={pet}
          onChoose={(title) => form.setValue('title', title, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <FormDate form={form} name="date" label="Date" latest={new Date()} />
      <View className="flex-row items-center gap-3">
        <PhotoField control={form.control} name="photo" label="Photo" />
        <Text variant="note" className="flex-1">
          Optional. It is added to the gallery too.
        </Text>
      </View>
    </Screen>
  );
}
