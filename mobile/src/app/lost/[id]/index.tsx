import type { ReportWithPet, Sighting } from '@pet-social/domain';
import { MenuGroup, Notice, Screen, ScreenFrame, Skeleton, Text } from '@pet-social/kit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { ReadState } from '@/components/common/read-state';
import { OwnerControls } from '@/components/lost/owner-controls';
import { FoundButton, SightingButton } from '@/components/lost/report-buttons';
import { ReportCard } from '@/components/lost/report-card';
import { SightingCard } from '@/components/lost/sighting-card';
import { OwnerChip } from '@/components/owners/owner-chip';
import { PetRow } from '@/components/pets/pet-row';
import { useReport, useSightings } from '@/data/lost';
import { useMe } from '@/data/me';
import type { Pin } from '@/lib/device/map-view';

function pinOf({ id, lat, lng, reporter }: Sighting): Pin {
  return { id, lat, lng, label: `Seen by @${reporter.handle}`, tone: 'action' };
}

function Status({ report, sightings }: { report: ReportWithPet; sightings: Sighting[] }): ReactElement {
  const { name } = report.pet;
  if (report.state === 'found')
    return <Notice tone="good" title={`${name} has been found`} message="The report is closed." />;
  if (report.state === 'expired') return <Notice title="This report has ended" message="It was not renewed in time." />;
  return <ReportCard petName={name} report={report} sightingPins={sightings.map(pinOf)} />;
}

export default function LostReportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useReport(id);
  const sightings = useSightings(id);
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
      <Status report={report} sightings={sightings.items} />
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
        list={sightings}
        header={header}
        skeleton={<Skeleton />}
        onRefresh={read.refetch}
        renderItem={(sighting) => <SightingCard sighting={sighting} report={report} />}
        empty={<Text tone="soft">{isActive ? `None yet. ${promise}` : 'None.'}</Text>}
      />
    </ScreenFrame>
  );
}
