import type { NearbyReport } from '@pet-social/domain';
import { Icon, Pressable, Skeleton, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReadState } from '@/components/common/read-state';
import { useShortList } from '@/components/common/short-list';
import { Picture } from '@/components/media/picture';
import { speciesAndBreed } from '@/components/pets/pet-words';
import { PinMap } from '@/components/places/pin-map';
import { useMe } from '@/hooks/me';
import { formatDateTime } from '@/lib/format-date';
import type { Pin } from '@/lib/device/map-view';
import { usePaged } from '@/lib/queries/reads';
import { AlertArea } from './alert-area';

function distanceInWords(km: number): string {
  if (km < 0.1) return 'Very near';
  return `${Number(km.toFixed(km < 10 ? 1 : 0))} km away`;
}

const open = (reportId: string): void => router.push(`/lost/${reportId}`);

function pinOf({ id, lat, lng, pet }: NearbyReport): Pin {
  return { id, lat, lng, label: pet.name, tone: 'alarm', onPress: () => open(id) };
}

function LostCard({ report, isOwn }: { report: NearbyReport; isOwn: boolean }): ReactElement {
  const { id, pet, distanceKm, lastSeenAt } = report;
  return (
    <Pressable
      role="button"
      onPress={() => open(id)}
      className="flex-row items-center gap-3 rounded-inset bg-alarm/tint p-3 active:opacity-70"
    >
      <Picture picture={pet.cover} className="h-16 w-16 rounded-control" />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {pet.name}
        </Text>
        <Text variant="note" numberOfLines={1}>
          {speciesAndBreed(pet)}
        </Text>
        <Text variant="note">Last seen {formatDateTime(lastSeenAt)}</Text>
        <Text variant="note" tone="alarm" className="font-semibold">
          {isOwn || distanceKm === null ? 'Your pet' : distanceInWords(distanceKm)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}

/** The active reports in the member's range, on a map and as a list. */
export function NearbyLost(): ReactElement {
  const me = useMe().data;
  const reports = usePaged('listLostReports', {});
  const { shown, moreButton } = useShortList(reports, 'More lost pets');
  const further = reports.items.slice(shown.length);
  return (
    <View className="gap-3 pt-2">
      <Text variant="subhead" role="heading" aria-level={2}>
        Lost nearby
      </Text>
      {!reports.data && <ReadState read={reports} skeleton={<Skeleton />} />}
      {shown.length > 0 && <PinMap pins={shown.map(pinOf)} morePins={further.map(pinOf)} />}
      {shown.map((report) => (
        <LostCard key={report.id} report={report} isOwn={report.owner.id === me?.id} />
      ))}
      {moreButton}
      {me && reports.data && <AlertArea me={me} isQuiet={shown.length === 0} />}
    </View>
  );
}
