import { REPORT_LIFETIME_DAYS, type ReportWithPet } from '@pet-social/domain';
import { Button, Card, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { renewReport } from '@/data/lost';
import { showOutcome } from '@/data/queue/show-outcome';
import { formatDateTime } from '@/lib/format-date';

export function OwnerControls({ report: { id, expiresAt } }: { report: ReportWithPet }): ReactElement {
  function renew(): void {
    const saved = `The report will run for ${REPORT_LIFETIME_DAYS} more days.`;
    void showOutcome(renewReport.queue({ params: { id } }), { saved });
  }

  return (
    <Card label="Your lost report">
      <Text tone="soft">It ends on {formatDateTime(expiresAt)}, unless you renew it.</Text>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="outlined"
          label="Edit report"
          className="grow"
          onPress={() => router.push(`/lost/${id}/edit`)}
        />
        <Button variant="outlined" label="Renew" className="grow" onPress={renew} />
      </View>
    </Card>
  );
}
