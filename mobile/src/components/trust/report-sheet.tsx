import { ABUSE_NOTE_LIMIT, ABUSE_REASON_TITLES, newAbuseReport, type AbuseSubject } from '@pet-social/domain';
import { Choices, Sheet, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormSubmit, FormText } from '@/components/common/form-parts';
import { showOutcome } from '@/data/queue/show-outcome';
import { reportAbuse } from '@/data/safety';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';

interface ReportSheetProps {
  open: boolean;
  subject: AbuseSubject;
  subjectId: string;
  /** Follows "Report", as in "@mossfern", "Quill" or "this photo". */
  name: string;
  onClose: () => void;
}

function ReportForm({ subject, subjectId, name, onClose }: Omit<ReportSheetProps, 'open'>): ReactElement {
  const [id] = useState(newId);
  const form = useValidatedForm({
    schema: newAbuseReport,
    defaultValues: { id, subject, subjectId, note: '' },
    guarded: false,
    async save(body) {
      const outcome = await reportAbuse.submit({ body }, { label: `Report ${name}` });
      void showOutcome(outcome, { saved: 'Report sent. Thank you.' });
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  return (
    <>
      <Text tone="soft">Only the people who run this server see your report. The owner isn’t told of it.</Text>
      <Choices
        label="What is wrong?"
        titles={ABUSE_REASON_TITLES}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormText form={form} name="note" label="Details" hint="Optional." multiline max={ABUSE_NOTE_LIMIT} />
      <FormSubmit form={form} label="Send report" />
    </>
  );
}

export function ReportSheet({ open, ...report }: ReportSheetProps): ReactElement {
  return (
    <Sheet open={open} title={`Report ${report.name}`} onClose={report.onClose}>
      <ReportForm {...report} />
    </Sheet>
  );
}
