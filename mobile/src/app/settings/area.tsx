import { ALERT_RADIUS_KM, ownerPatch, type PrivateOwner } from '@pet-social/domain';
import { Card, goBack, Screen, SwitchRow } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import * as z from 'zod';
import { FormSubmit, FormText } from '@/components/common/form-parts';
import { ReadState } from '@/components/common/read-state';
import { HomeAreaField } from '@/components/settings/home-area-field';
import { updateMe, useMe } from '@/data/me';
import { patchFrom } from '@/lib/forms/changed-fields';
import { useValidatedForm } from '@/lib/forms/use-validated-form';

const TITLE = 'Home area and alerts';

const { homeLat, homeLng, alertRadiusKm, sharesLocation } = ownerPatch.shape;
const areaSettings = z.object({
  homeLat,
  homeLng,
  sharesLocation,
  alertRadiusKm: z.union([z.number(), z.string()]).transform(Number).pipe(alertRadiusKm.unwrap()),
});

function AreaForm({ me }: { me: PrivateOwner }): ReactElement {
  const form = useValidatedForm({
    schema: areaSettings,
    defaultValues: {
      homeLat: me.homeLat,
      homeLng: me.homeLng,
      sharesLocation: me.sharesLocation,
      alertRadiusKm: me.alertRadiusKm,
    },
    live: true,
    async save(values, changes) {
      const body = patchFrom(changes, values, [['homeLat', 'homeLng']]);
      if (body) await updateMe.submit({ body }, { label: 'Change your home area and alerts' });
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
