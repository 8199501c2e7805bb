import { HEALTH_LIMITS, healthEntryFields, type HealthEntry, type PetProfile } from '@pet-social/domain';
import { Card, Field, goBack, IconButton, Screen, Segments, SwitchRow, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type * as z from 'zod';
import { FormDate, FormSubmit, FormText } from '@/components/common/form-parts';
import { AudienceNote } from '@/components/follows/audience-note';
import { PhotoField, photoValue } from '@/components/media/photo-field';
import { confirmRemoval } from '@/components/pets/confirm-removal';
import { BLANK_ENTRY, createHealthEntry, deleteHealthEntry, updateHealthEntry } from '@/hooks/health';
import { fillSlot, useSlotUpload, wasDropped } from '@/hooks/uploads';
import { changedFields } from '@/lib/forms/changed-fields';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';
import { today } from '@/lib/timeline';
import { discardUploads } from '@/lib/uploads/upload-queue';
import { ENTRY_TYPE_OPTIONS } from './entry-types';

const schema = healthEntryFields
  .omit({ beforeMediaId: true, afterMediaId: true })
  .extend({ before: photoValue, after: photoValue });

interface EntryFormProps {
  pet: PetProfile;
  /** Left out for a new one. */
  saved?: HealthEntry;
}

type Values = z.output<typeof schema>;

async function saveEntry(pet: PetProfile, id: string, values: Values, opened?: Values): Promise<void> {
  const { before, after, ...fields } = values;
  if (opened) {
    const body = {
      ...changedFields(opened, fields),
      ...(wasDropped(opened.before, before) && { beforeMediaId: null }),
      ...(wasDropped(opened.after, after) && { afterMediaId: null }),
    };
    const context = { petId: pet.id, title: fields.title };
    if (Object.keys(body).length > 0) await updateHealthEntry.submit({ params: { id }, body }, context);
  } else {
    const context = { pet, id, createdAt: new Date().toISOString() };
    await createHealthEntry.submit({ params: { id: pet.id }, body: { id, ...fields } }, context);
  }
  await fillSlot(pet.id, { field: 'beforeMediaId', recordId: id, name: fields.title }, before);
  await fillSlot(pet.id, { field: 'afterMediaId', recordId: id, name: fields.title }, after);
}

export function EntryForm({ pet, saved }: EntryFormProps): ReactElement {
  const [id] = useState(() => saved?.id ?? newId());
  const before = useSlotUpload(id, 'beforeMediaId') ?? saved?.beforeMedia ?? null;
  const after = useSlotUpload(id, 'afterMediaId') ?? saved?.afterMedia ?? null;
  const [opened] = useState<Values>(() => ({
    ...(saved ?? { ...BLANK_ENTRY, type: 'vet_visit', date: today(), title: '' }),
    before,
    after,
  }));
  const form = useValidatedForm({
    schema,
    defaultValues: opened,
    save: (values) => saveEntry(pet, id, values, saved && opened).then(goBack),
  });
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const { field: publicField } = useController({ control: form.control, name: 'isPublic' });

  async function remove(): Promise<void> {
    if (!(await confirmRemoval(pet, 'health entry', 'healthEntry'))) return;
    discardUploads(({ slot }) => slot?.recordId === id);
    deleteHealthEntry.queue({ params: { id } }, { pet, title: opened.title });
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
      <FormText form={form} name="title" label="Title" max={HEALTH_LIMITS.title} />
      <FormDate form={form} name="date" label="Date" />
      <Card>
        <SwitchRow
          label="Public"
          caption={
            publicField.value ? 'Every member can see this entry and its photos.' : 'Only you can see this entry.'
          }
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
      <FormText form={form} name="vaccine" label="Vaccine name" />
      <FormDate form={form} name="nextDueDate" label="Next due date" optional />
      <View className="flex-row gap-3">
        <PhotoField control={form.control} name="before" label="Before photo" />
        <PhotoField control={form.control} name="after" label="After photo" />
      </View>
    </Screen>
  );
}
