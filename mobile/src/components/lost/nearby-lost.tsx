import type { NearbyReport } from '@pet-social/domain';
import { Skeleton, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReadState } from '@/components/common/read-state';
import { useShortList } from '@/components/common/short-list';
import { useNearbyReports } from '@/data/lost';
import { useMe } from '@/data/me';
import { DeviceMap } from '@/lib/device/map';
import type { Pin } from '@/lib/device/map-view';
import { AlertArea } from './alert-area';
import { LostCard } from './lost-card';

const open = (reportId: string): void => router.push(`/lost/${reportId}`);

function pinOf({ id, lat, lng, pet }: NearbyReport): Pin {
  return { id, lat, lng, label: pet.name, tone: 'alarm', onPress: () => open(id) };
}

/** The active reports in the member's range, on a map and as a list. */
export function NearbyLost(): ReactElement {
  const me = useMe().data;
  const reports = useNearbyReports();
  const { shown, moreButton } = useShortList(reports, 'More lost pets');
  return (
    <View className="gap-3 pt-2">
      <Text variant="subhead" role="heading" aria-level={2}>
        Lost nearby
      </Text>
      {!reports.data && <ReadState read={reports} skeleton={<Skeleton />} />}
      {shown.length > 0 && <DeviceMap pins={reports.items.map(pinOf)} fallback={null} />}
      {shown.map((report) => (
        <LostCard key={report.id} report={report} isOwn={report.owner.id === me?.id} withCoordinates />
      ))}
      {moreButton}
      {me && reports.data && <AlertArea me={me} isQuiet={shown.length === 0} isIncomplete={reports.isIncomplete} />}
    </View>
  );
}
