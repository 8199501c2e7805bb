import type { ReportWithPet } from '@pet-social/domain';
import { goBack, Screen } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { FormSubmit } from '@/components/common/form-parts';
import { ActiveReport } from '@/components/lost/active-report';
import { ReportFields, reportSchema } from '@/components/lost/report-fields';
import { correctReport } from '@/data/lost';
import { showOutcome } from '@/data/queue/show-outcome';
import { patchFrom } from '@/lib/forms/changed-fields';
import { useValidatedForm } from '@/lib/forms/use-validated-form';

const TITLE = 'Edit report';

function EditForm({ report }: { report: ReportWithPet }): ReactElement {
  const { id, pet, lat, lng, lastSeenAt, description, contactNote } = report;
  const form = useValidatedForm({
    schema: reportSchema,
    defaultValues: { lat, lng, lastSeenAt, description, contactNote },
    live: true,
    async save(fields, changes) {
      const patch = patchFrom(changes, fields, [['lat', 'lng']]);
      if (patch) {
        const { base: _notMerged, ...body } = patch;
        void showOutcome(await correctReport.submit({ params: { id }, body }), { saved: 'The report is updated.' });
      }
      goBack();
    },
  });
  return (
    <Screen back title={TITLE} caption={pet.name} footer={<FormSubmit form={form} label="Save" />}>
      <ReportFields form={form} pinHint="Moving the pin alerts members who are newly in range." />
    </Screen>
  );
}

export default function EditReportScreen(): ReactElement {
  return (
    <ActiveReport title={TITLE} openTo="owner">
      {(report) => <EditForm report={report} />}
    </ActiveReport>
  );
}
