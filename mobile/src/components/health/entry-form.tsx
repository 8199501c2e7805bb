import { HEALTH_LIMITS, type HealthEntry, type PetProfile } from '@pet-social/domain';
import { Card, Field, goBack, IconButton, Screen, Segments, SwitchRow, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FormDate, FormSubmit, FormText } from '@/components/common/form-parts';
import { showPartAdded } from '@/components/completeness/show-part-added';
import { AudienceNote } from '@/components/follows/audience-note';
import { PhotoField } from '@/components/media/photo-field';
import { confirmRemoval } from '@/components/pets/confirm-removal';
import { BLANK_ENTRY, deleteHealthEntry } from '@/data/health';
import { saveHealthEntry } from '@/data/save-health-entry';
import { useSlotUpload } from '@/data/uploads';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';
import { today } from '@/lib/timeline';
import { entrySchema } from './entry-schema';
import { ENTRY_TYPE_OPTIONS } from './entry-types';
import { revealEntry } from './type-filter';

interface EntryFormProps {
  pet: PetProfile;
  /** Left out for a new one. */
  saved?: HealthEntry;
}

export function EntryForm({ pet, saved }: EntryFormProps): ReactElement {
  const [id] = useState(() => saved?.id ?? newId());
  const before = useSlotUpload(id, 'beforeMediaId') ?? saved?.beforeMedia ?? null;
  const after = useSlotUpload(id, 'afterMediaId') ?? saved?.afterMedia ?? null;
  const form = useValidatedForm({
    schema: entrySchema(saved),
    defaultValues: { ...(saved ?? { ...BLANK_ENTRY, type: 'vet_visit', date: today(), title: '' }), before, after },
    live: saved !== undefined,
    guards: ['isPublic'],
    async save(values, changes) {
      const outcome = await saveHealthEntry(pet.id, id, values, saved && changes);
      if (!saved) showPartAdded(outcome, pet, 'health');
      revealEntry(values.type);
      goBack();
    },
  });
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const { field: publicField } = useController({ control: form.control, name: 'isPublic' });
  const isVaccination = typeField.value === 'vaccination';
  const vaccineField = <FormText form={form} name="vaccine" label="Vaccine name" />;
  const dueField = <FormDate form={form} name="nextDueDate" label="Next due date" optional />;

  async function remove(): Promise<void> {
    if (!(await confirmRemoval(pet, 'health entry', 'healthEntry'))) return;
    void deleteHealthEntry.queue({ params: { id } });
    form.reset();
    goBack();
  }

  return (
    <Screen
      back
      title={saved ? 'Edit health entry' : 'New health entry'}
      caption={pet.name}
      actions={saved && <IconButton icon="trash-outline" label="Delete health entry" tone="alarm" onPress={remove} />}
      footer={
        <>
          <AudienceNote pet={pet} silent={!publicField.value} />
          <FormSubmit form={form} label="Save" />
        </>
      }
    >
      <Field label="Type">
        <Segments
          role="radio"
          label="Type"
          options={ENTRY_TYPE_OPTIONS}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      </Field>
      {isVaccination && vaccineField}
      <FormText
        form={form}
        name="title"
        label="Title"
        hint={isVaccination ? 'Leave it empty to use the vaccine’s name.' : undefined}
        max={HEALTH_LIMITS.title}
      />
      <FormDate form={form} name="date" label="Date" />
      {isVaccination && dueField}
      <Card>
        <SwitchRow
          label="Make this entry public"
          caption={publicField.value ? 'On: every member can see it and its photos.' : 'Off: only you can see it.'}
          value={Boolean(publicField.value)}
          onChange={publicField.onChange}
        />
        <Text variant="note" tone="quiet">
          A private entry counts towards the completeness bar. That percent is all that others can see of it.
        </Text>
      </Card>
      <Text variant="label" role="heading" aria-level={2}>
        Optional details
      </Text>
      <FormText form={form} name="notes" label="Notes" multiline max={HEALTH_LIMITS.notes} />
      <FormText form={form} name="clinic" label="Clinic name" />
      {!isVaccination && vaccineField}
      {!isVaccination && dueField}
      <View className="flex-row gap-3">
        <PhotoField control={form.control} name="before" label="Before photo" />
        <PhotoField control={form.control} name="after" label="After photo" />
      </View>
    </Screen>
  );
}
