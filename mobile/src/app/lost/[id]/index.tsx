import type { Sighting } from '@pet-social/domain';
import { MenuGroup, Screen, ScreenFrame, Skeleton, Text } from '@pet-social/kit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { ReadState } from '@/components/common/read-state';
import { useOpenAt } from '@/components/common/use-open-at';
import { ClosedNotice } from '@/components/lost/closed-notice';
import { OwnerControls } from '@/components/lost/owner-controls';
import { FoundButton, SightingButton } from '@/components/lost/report-buttons';
import { ReportCard } from '@/components/lost/report-card';
import { SightingCard } from '@/components/lost/sighting-card';
import { Picture } from '@/components/media/picture';
import { OwnerChip } from '@/components/owners/owner-chip';
import { PetRow } from '@/components/pets/pet-row';
import { useReport, useSightings } from '@/data/lost';
import { useMe } from '@/data/me';
import type { Pin } from '@/lib/device/map-view';

function pinOf({ id, lat, lng, reporter }: Sighting): Pin {
  return { id, lat, lng, label: `Seen by @${reporter.handle}`, tone: 'action' };
}

export default function LostReportScreen(): ReactElement {
  const { id, sighting: wantedId } = useLocalSearchParams<{ id: string; sighting?: string }>();
  const read = useReport(id);
  const sightings = useSightings(id);
  const openAt = useOpenAt(sightings, wantedId);
  const me = useMe().data;
  const report = read.data;
  if (!report || !me) {
    return (
      <Screen back title="Lost pet">
        <ReadState read={read} />
      </Screen>
    );
  }

  const { pet, owner } = report;
  const isOwn = owner.id === me.id;
  const isActive = report.state === 'active';
  const header = (
    <>
      {pet.cover && (
        <Picture
          picture={pet.cover}
          label={`Photo of ${pet.name}`}
          className="aspect-[4/3] max-h-80 w-full rounded-card"
        />
      )}
      {isActive ? (
        <ReportCard
          pet={pet}
          report={report}
          sightingPins={sightings.items.filter(({ hasPin }) => hasPin).map(pinOf)}
        />
      ) : (
        <ClosedNotice report={report} />
      )}
      <MenuGroup>
        <PetRow pet={pet} onPress={() => router.push(`/pet/${pet.id}`)} />
      </MenuGroup>
      {isOwn ? isActive && <OwnerControls report={report} /> : <OwnerChip owner={owner} framed />}
      <Text variant="label" role="heading" aria-level={2}>
        {isOwn ? 'Sightings' : 'Your sightings'}
      </Text>
    </>
  );
  const mainButton = isOwn ? <FoundButton reportId={id} pet={pet} /> : <SightingButton reportId={id} />;
  const promise = isOwn ? 'You are told as soon as one comes in.' : 'Only you and the owner will see what you report.';
  return (
    <ScreenFrame back title="Lost pet" footer={isActive && mainButton}>
      <PagedList
        {...openAt}
        list={sightings}
        header={header}
        skeleton={<Skeleton />}
        renderItem={(sighting) => (
          <View className={sighting.id === wantedId ? 'rounded-card border-2 border-action' : ''}>
            <SightingCard sighting={sighting} report={report} />
          </View>
        )}
        empty={<Text tone="soft">{isActive ? `None yet. ${promise}` : 'None.'}</Text>}
      />
    </ScreenFrame>
  );
}
