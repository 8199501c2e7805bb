import { LOST_LIMITS, newSighting, type ReportWithPet } from '@pet-social/domain';
import { goBack, Notice, Screen } from '@pet-social/kit';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormSubmit, FormText } from '@/components/common/form-parts';
import { ReadState } from '@/components/common/read-state';
import { NO_PLACE, PlaceField } from '@/components/places/place-field';
import { reportSighting, useReport } from '@/data/lost';
import { showOutcome } from '@/data/queue/show-outcome';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';

const TITLE = 'Report a sighting';

function SightingForm({ report }: { report: ReportWithPet }): ReactElement {
  const { pet, owner } = report;
  const [id] = useState(newId);
  const form = useValidatedForm({
    schema: newSighting,
    defaultValues: { ...NO_PLACE, note: '' },
    async save(fields) {
      const outcome = await reportSighting.submit({ params: { id: report.id }, body: { ...fields, id } });
      void showOutcome(outcome, { saved: `Thank you. @${owner.handle} has been told.` });
      goBack();
    },
  });
  return (
    <Screen back title={TITLE} caption={pet.name} footer={<FormSubmit form={form} label="Send sighting" />}>
      <Notice icon="lock-closed-outline" message={`Only @${owner.handle} will see this pin and note.`} />
      <PlaceField
        form={form}
        names={{ lat: 'lat', lng: 'lng' }}
        label="Where you saw them"
        hint="Type or paste coordinates, or use your location."
      />
      <FormText
        form={form}
        name="note"
        label="Note"
        hint="When it was, and which way they went."
        multiline
        max={LOST_LIMITS.sightingNote}
      />
    </Screen>
  );
}

export default function SightingScreen(): ReactElement {
  const read = useReport(useLocalSearchParams<{ id: string }>().id);
  if (read.data) return <SightingForm report={read.data} />;
  return (
    <Screen back title={TITLE}>
      <ReadState read={read} />
    </Screen>
  );
}
