import { ABUSE_NOTE_LIMIT, ABUSE_REASON_TITLES, newAbuseReport, type AbuseSubject } from '@pet-social/domain';
import { Choices, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormSubmit, FormText } from '@/components/common/form-parts';
import { showOutcome } from '@/data/queue/show-outcome';
import { reportAbuse } from '@/data/safety';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';

export interface Reported {
  subject: AbuseSubject;
  /** Without it, the form asks for a member's handle. */
  subjectId?: string;
  /** Follows "Report", as in "@mossfern", "Quill" or "this photo". */
  name: string;
}

export function ReportForm({ subject, subjectId, name, onSent }: Reported & { onSent: () => void }): ReactElement {
  const [id] = useState(newId);
  const form = useValidatedForm({
    schema: newAbuseReport,
    defaultValues: { id, subject, subjectId: subjectId ?? '', note: '' },
    guarded: false,
    async save(body) {
      const outcome = await reportAbuse.submit({ body }, { label: `Report ${name}` });
      void showOutcome(outcome, { saved: 'Report sent. You’ll hear when it is handled.' });
      onSent();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  return (
    <>
      <Text tone="soft">
        Only moderators and whoever runs this server see your report. The member isn’t told who sent it.
      </Text>
      {subjectId === undefined && (
        <FormText
          form={form}
          name="subjectId"
          label="Their handle"
          hint="The name after the @."
          icon="at"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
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
