import { formatCoordinates, type GeoPoint } from '@pet-social/domain';
import { Icon, Pressable, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openInMaps } from '@/lib/device/maps-app';

interface PlaceLinkProps {
  point: GeoPoint;
  /** What the maps app calls the pin. */
  label: string;
  /** Where it is, in words, such as "500 m north of your home area". */
  title: string;
  tone?: 'alarm' | 'action';
}

/** A place that opens in the device's own maps app. */
export function PlaceLink({ point, label, title, tone = 'action' }: PlaceLinkProps): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={() => openInMaps(point, label)}
      className="min-h-11 flex-row items-center gap-3 rounded-inset bg-raised p-3 active:bg-pressed"
    >
      <Icon name="location" tone={tone} />
      <View className="flex-1">
        <Text>{title}</Text>
        <Text variant="note">{formatCoordinates(point)}</Text>
        <Text variant="note" tone="action" className="font-semibold">
          Open in Maps
        </Text>
      </View>
      <Icon name="open-outline" size={18} tone="action" />
    </Pressable>
  );
}
