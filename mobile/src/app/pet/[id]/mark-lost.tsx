import { LOST_LIMITS, newLostReport, type NewLostReport, type PetProfile } from '@pet-social/domain';
import { goBack, Notice, Screen, showToast } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { FormDate, FormSubmit, FormText } from '@/components/common/form-parts';
import { OwnPet } from '@/components/pets/own-pet';
import { NO_PLACE, PlaceField } from '@/components/places/place-field';
import { correctReport, markLost } from '@/data/lost';
import { useConnection } from '@/lib/connection';
import { patchFrom, type FormChanges } from '@/lib/forms/changed-fields';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';

const reportFields = newLostReport.omit({ id: true });

/** Marks the pet lost, or corrects its report if it already is. */
function ReportForm({ pet }: { pet: PetProfile }): ReactElement {
  const [{ id, openedAt, report }] = useState(() => ({ id: newId(), openedAt: new Date(), report: pet.activeReport }));
  const isOffline = useConnection() !== 'online';

  async function send(fields: NewLostReport, changes: FormChanges): Promise<void> {
    if (report) {
      const { base: _notMerged, ...body } = patchFrom(changes, fields, [['lat', 'lng']]) ?? {};
      await correctReport.submit({ params: { id: report.id }, body });
    } else {
      await markLost(pet.id, { ...fields, id });
      showToast('Members nearby are being alerted.');
    }
    goBack();
  }

  const form = useValidatedForm({
    schema: reportFields,
    defaultValues: report ?? { ...NO_PLACE, lastSeenAt: openedAt.toISOString(), description: '', contactNote: '' },
    save: send,
  });
  const footer = (
    <>
      {isOffline && !report && <Notice tone="caution" message="Marking a pet lost needs a connection." />}
      <FormSubmit form={form} variant={report ? 'filled' : 'alarm'} label={report ? 'Save' : 'Send alerts'} />
    </>
  );
  return (
    <Screen back title={report ? 'Edit report' : 'Mark lost'} caption={pet.name} footer={footer}>
      <Notice
        icon="eye-outline"
        message="This report is public: every member can see the exact pin, the description and the contact note."
      />
      <PlaceField
        form={form}
        names={{ lat: 'lat', lng: 'lng' }}
        label="Where last seen"
        hint={report ? 'Moving the pin alerts members who are newly in range.' : 'Members near this pin are alerted.'}
      />
      <FormDate form={form} name="lastSeenAt" label="When last seen" mode="datetime" />
      <FormText
        form={form}
        name="description"
        label="Description"
        hint="Markings, collar, and how to approach them."
        multiline
        max={LOST_LIMITS.description}
      />
      <FormText
        form={form}
        name="contactNote"
        label="Contact note"
        hint="How to reach you. Sightings also reach you in the app."
        multiline
        max={LOST_LIMITS.contactNote}
      />
    </Screen>
  );
}

export default function MarkLostScreen(): ReactElement {
  return <OwnPet title="Mark lost">{(pet) => <ReportForm pet={pet} />}</OwnPet>;
}
