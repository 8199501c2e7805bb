import { REPORT_LIFETIME_DAYS, type ReportWithPet } from '@pet-social/domain';
import { Button, Card, showToast, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { renewReport } from '@/hooks/lost';
import { formatDateTime } from '@/lib/format-date';

export function OwnerControls({ report: { id, pet, expiresAt } }: { report: ReportWithPet }): ReactElement {
  function renew(): void {
    renewReport.queue({ params: { id } }, pet);
    showToast(`The report will run for ${REPORT_LIFETIME_DAYS} more days.`);
  }

  return (
    <Card label="Your report">
      <Text tone="soft">It ends on {formatDateTime(expiresAt)}, unless you renew it.</Text>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="outlined"
          label="Edit report"
          className="grow"
          onPress={() => router.push(`/pet/${pet.id}/mark-lost`)}
        />
        <Button variant="outlined" label="Renew" className="grow" onPress={renew} />
      </View>
    </Card>
  );
}
