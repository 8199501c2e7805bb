import { LOST_LIMITS, newSighting, type ReportWithPet } from '@pet-social/domain';
import { goBack, Notice, Screen } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { FormDate, FormSubmit, FormText } from '@/components/common/form-parts';
import { ActiveReport } from '@/components/lost/active-report';
import { PlaceField } from '@/components/places/place-field';
import { reportSighting } from '@/data/lost';
import { showOutcome } from '@/data/queue/show-outcome';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';

const TITLE = 'Report a sighting';

function SightingForm({ report }: { report: ReportWithPet }): ReactElement {
  const { pet, owner } = report;
  const [{ id, openedAt }] = useState(() => ({ id: newId(), openedAt: new Date().toISOString() }));
  const form = useValidatedForm({
    schema: newSighting,
    defaultValues: { lat: null, lng: null, note: '', seenAt: openedAt },
    async save(fields) {
      const outcome = await reportSighting.submit({ params: { id: report.id }, body: { ...fields, id } });
      void showOutcome(outcome, { saved: `Thank you. @${owner.handle} has been told.` });
      goBack();
    },
  });
  return (
    <Screen back title={TITLE} caption={pet.name} footer={<FormSubmit form={form} label="Send sighting" />}>
      <Notice icon="lock-closed-outline" message={`Only @${owner.handle} will see this.`} />
      <FormText
        form={form}
        name="note"
        label="Where you saw them"
        hint="Such as “behind the bakery”, and which way they went."
        multiline
        max={LOST_LIMITS.sightingNote}
      />
      <PlaceField
        form={form}
        names={{ lat: 'lat', lng: 'lng' }}
        label="Exact place (optional)"
        hint="Words alone are enough, but a pin shows the owner just where to look."
      />
      <FormDate form={form} name="seenAt" label="When you saw them" mode="datetime" />
    </Screen>
  );
}

export default function SightingScreen(): ReactElement {
  return (
    <ActiveReport title={TITLE} openTo="others">
      {(report) => <SightingForm report={report} />}
    </ActiveReport>
  );
}
