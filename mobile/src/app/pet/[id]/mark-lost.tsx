import type { PetProfile } from '@pet-social/domain';
import { Notice, Screen, showToast } from '@pet-social/kit';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { FormSubmit } from '@/components/common/form-parts';
import { ReportFields, reportSchema } from '@/components/lost/report-fields';
import { OwnPet } from '@/components/pets/own-pet';
import { NO_PLACE } from '@/components/places/place-field';
import { markLost } from '@/data/lost';
import { useConnection } from '@/lib/connection';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';

const TITLE = 'Mark lost';

function MarkLostForm({ pet }: { pet: PetProfile }): ReactElement {
  const [{ id, openedAt }] = useState(() => ({ id: newId(), openedAt: new Date().toISOString() }));
  const isOffline = useConnection() !== 'online';
  const form = useValidatedForm({
    schema: reportSchema,
    defaultValues: { ...NO_PLACE, lastSeenAt: openedAt, description: '', contactNote: '' },
    async save(fields) {
      await markLost(pet.id, { ...fields, id });
      showToast('Members nearby are being alerted.');
      router.dismissTo(`/pet/${pet.id}?show=${id}`);
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  const otherReport = pet.activeReport?.id === id ? null : pet.activeReport;
  if (otherReport && !isDirty) return <Redirect href={`/lost/${otherReport.id}/edit`} />;

  const footer = (
    <>
      {isOffline && <Notice tone="caution" message="Marking a pet lost needs a connection." />}
      {otherReport && <Notice tone="caution" message={`${pet.name} has been marked lost on another device.`} />}
      <FormSubmit form={form} variant="alarm" label="Send alerts" />
    </>
  );
  return (
    <Screen back title={TITLE} caption={pet.name} footer={footer}>
      <ReportFields form={form} pinHint="Members near this pin are alerted." />
    </Screen>
  );
}

export default function MarkLostScreen(): ReactElement {
  return <OwnPet title={TITLE}>{(pet) => <MarkLostForm pet={pet} />}</OwnPet>;
}
