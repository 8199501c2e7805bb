import { formatCoordinates, type Sighting } from '@pet-social/domain';
import { Card, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerChip } from '@/components/owners/owner-chip';
import { formatDateTime } from '@/lib/format-date';

export function SightingCard({ sighting }: { sighting: Sighting }): ReactElement {
  return (
    <Card>
      <OwnerChip owner={sighting.reporter} />
      {sighting.note !== '' && <Text selectable>{sighting.note}</Text>}
      <View>
        <Text variant="note" tone="bright" selectable>
          {formatCoordinates(sighting)}
        </Text>
        <Text variant="note">Reported {formatDateTime(sighting.createdAt)}</Text>
      </View>
    </Card>
  );
}
