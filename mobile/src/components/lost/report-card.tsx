import type { LostReport, PetSummary } from '@pet-social/domain';
import { Card, Icon, Text } from '@pet-social/kit';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PlaceLink } from '@/components/places/place-link';
import { useMe } from '@/data/me';
import { offsetFromOwnPlace } from '@/data/own-places';
import { DeviceMap } from '@/lib/device/map';
import { formatDateTime } from '@/lib/format-date';
import type { Pin } from '@/lib/device/map-view';
import { ContactNote } from './contact-note';
import { ShareReportButton } from './share-report-button';

interface ReportCardProps {
  pet: Pick<PetSummary, 'name' | 'ownerId' | 'speciesName' | 'breed'>;
  report: LostReport;
  sightingPins?: Pin[];
  children?: ReactNode;
}

/** An active report, in red. */
export function ReportCard({ pet, report, sightingPins = [], children }: ReportCardProps): ReactElement {
  const { id, lat, lng, lastSeenAt, description, contactNote } = report;
  const pin: Pin = { id, lat, lng, label: `${pet.name} was last seen here`, tone: 'alarm' };
  const me = useMe().data;
  const where = offsetFromOwnPlace(me, report) ?? 'Last seen here';
  return (
    <Card tint="alarm">
      <View className="flex-row gap-3">
        <Icon name="alert-circle" size={24} tone="alarm" />
        <View className="flex-1">
          <Text variant="subhead" tone="alarm" role="heading" aria-level={2}>
            {pet.name} is lost
          </Text>
          <Text variant="note">Last seen {formatDateTime(lastSeenAt)}</Text>
        </View>
      </View>
      {description !== '' && <Text>{description}</Text>}
      <DeviceMap pins={[pin, ...sightingPins]} fallback={null} />
      <PlaceLink point={report} label={pin.label} title={where} tone="alarm" />
      {contactNote !== '' && <ContactNote note={contactNote} offersCalls={pet.ownerId !== me?.id} />}
      {children}
      <ShareReportButton pet={pet} report={report} />
    </Card>
  );
}
