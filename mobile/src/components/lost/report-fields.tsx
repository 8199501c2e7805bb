import { LOST_LIMITS, newLostReport } from '@pet-social/domain';
import { Notice } from '@pet-social/kit';
import type { ReactElement } from 'react';
import type * as z from 'zod';
import { FormDate, FormText } from '@/components/common/form-parts';
import { PlaceField } from '@/components/places/place-field';
import type { ValidatedForm } from '@/lib/forms/use-validated-form';

export const reportSchema = newLostReport.omit({ id: true });

interface ReportFieldsProps {
  form: ValidatedForm<z.infer<typeof reportSchema>>;
  pinHint: string;
}

export function ReportFields({ form, pinHint }: ReportFieldsProps): ReactElement {
  return (
    <>
      <Notice
        icon="eye-outline"
        message="This report is public: every member can see and share the exact pin, the description and the contact note."
      />
      <PlaceField form={form} names={{ lat: 'lat', lng: 'lng' }} label="Where last seen" hint={pinHint} />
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
        hint="A phone number here becomes a Call button. Sightings also reach you in the app."
        multiline
        max={LOST_LIMITS.contactNote}
      />
    </>
  );
}
