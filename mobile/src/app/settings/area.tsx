import { ALERT_RADIUS_KM, ownerPatch, type PrivateOwner } from '@pet-social/domain';
import { Card, goBack, Screen, SwitchRow } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import * as z from 'zod';
import { FormSubmit, FormText } from '@/components/common/form-parts';
import { ReadState } from '@/components/common/read-state';
import { HomeAreaField } from '@/components/settings/home-area-field';
import { updateMe, useMe } from '@/hooks/me';
import { changedFields } from '@/lib/forms/changed-fields';
import { useValidatedForm } from '@/lib/forms/use-validated-form';

const TITLE = 'Home area and alerts';

const { homeLat, homeLng, alertRadiusKm, sharesLocation } = ownerPatch.shape;
const areaSettings = z.object({
  homeLat,
  homeLng,
  sharesLocation,
  alertRadiusKm: z.string().transform(Number).pipe(alertRadiusKm.unwrap()),
});

function AreaForm({ me }: { me: PrivateOwner }): ReactElement {
  const [before] = useState(me);
  const form = useValidatedForm({
    schema: areaSettings,
    defaultValues: {
      homeLat: before.homeLat,
      homeLng: before.homeLng,
      sharesLocation: before.sharesLocation,
      alertRadiusKm: String(before.alertRadiusKm),
    },
    async save(values) {
      const body = changedFields(before, values);
      if ('homeLat' in body || 'homeLng' in body)
        Object.assign(body, { homeLat: values.homeLat, homeLng: values.homeLng });
      if (Object.keys(body).length > 0) await updateMe.submit({ body }, 'Change your home area and alerts');
      goBack();
    },
  });
  return (
    <Screen
      back
      title={TITLE}
      caption="Where you hear about lost pets"
      footer={<FormSubmit form={form} label="Save" />}
    >
      <HomeAreaField form={form} />
      <FormText
        form={form}
        name="alertRadiusKm"
        label="Alert radius (km)"
        hint={`From ${ALERT_RADIUS_KM.min} to ${ALERT_RADIUS_KM.max}.`}
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      <Card>
        <Controller
          control={form.control}
          name="sharesLocation"
          render={({ field }) => (
            <SwitchRow
              label="Share my location"
              caption="Also alerts you near where you last opened the app. One private point is kept, and switching this off erases it."
              value={field.value === true}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </Screen>
  );
}

export default function AreaScreen(): ReactElement {
  const me = useMe();
  if (me.data) return <AreaForm me={me.data} />;
  return (
    <Screen back title={TITLE}>
      <ReadState read={me} />
    </Screen>
  );
}
