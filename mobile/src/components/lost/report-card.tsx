import type { LostReport } from '@pet-social/domain';
import { Card, Icon, Text } from '@pet-social/kit';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PinMap } from '@/components/places/pin-map';
import { formatDateTime } from '@/lib/format-date';
import type { Pin } from '@/lib/device/map-view';

interface ReportCardProps {
  petName: string;
  report: LostReport;
  sightingPins?: Pin[];
  children?: ReactNode;
}

/** An active report, in red. */
export function ReportCard({ petName, report, sightingPins, children }: ReportCardProps): ReactElement {
  const { id, lat, lng, lastSeenAt, description, contactNote } = report;
  return (
    <Card tint="alarm">
      <View className="flex-row gap-3">
        <Icon name="alert-circle" size={24} tone="alarm" />
        <View className="flex-1">
          <Text variant="subhead" tone="alarm" role="heading" aria-level={2}>
            {petName} is lost
          </Text>
          <Text variant="note">Last seen {formatDateTime(lastSeenAt)}</Text>
        </View>
      </View>
      {description !== '' && <Text>{description}</Text>}
      <PinMap pins={[{ id, lat, lng, label: 'Last seen here', tone: 'alarm' }]} morePins={sightingPins} />
      {contactNote !== '' && (
        <View className="gap-0.5">
          <Text variant="label">Contact</Text>
          <Text selectable>{contactNote}</Text>
        </View>
      )}
      {children}
    </Card>
  );
}
