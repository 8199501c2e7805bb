import { ScreenFrame, ScrollArea, Skeleton } from '@pet-social/kit';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { Celebration } from '@/components/completeness/celebration';
import { CompletenessCard } from '@/components/completeness/completeness-card';
import { LostBanner } from '@/components/lost/lost-banner';
import { OwnerChip } from '@/components/owners/owner-chip';
import { Landmark } from '@/components/pet-profile/landmark';
import { PetAbout } from '@/components/pet-profile/pet-about';
import { PetActions } from '@/components/pet-profile/pet-actions';
import { PetCover } from '@/components/pet-profile/pet-cover';
import { PetHeading } from '@/components/pet-profile/pet-heading';
import { PetPreview } from '@/components/pet-profile/pet-preview';
import { PetSections } from '@/components/pet-profile/pet-sections';
import { usePet } from '@/data/pets';

/** By about here the name has left the screen, and the title bar takes it over. */
const NAME_OFFSET = 280;

export default function PetProfileScreen(): ReactElement {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  const read = usePet(id);
  const [scrolled, setScrolled] = useState(false);
  const pet = read.data;
  if (!pet) {
    return (
      <ScreenFrame back>
        <ScrollArea className="gap-4 px-gutter pb-8 pt-1">
          {!read.error?.isGone && <PetPreview id={id} isLoading={!read.error} />}
          <ReadState read={read} skeleton={<Skeleton count={2} className="h-28" />} />
        </ScrollArea>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame back title={scrolled ? pet.name : undefined} actions={<PetActions pet={pet} besideTitle={scrolled} />}>
      <PetSections pet={pet} section={section} onScroll={(offset) => setScrolled(offset > NAME_OFFSET)}>
        {pet.activeReport && (
          <Landmark name={pet.activeReport.id} plain>
            <LostBanner pet={pet} report={pet.activeReport} />
          </Landmark>
        )}
        <PetCover pet={pet} />
        <PetHeading pet={pet} />
        {!pet.diedOn && <CompletenessCard pet={pet} />}
        <PetAbout pet={pet} />
        {!pet.ownerOnly && <OwnerChip owner={pet.owner} framed />}
      </PetSections>
      <Celebration key={pet.id} pet={pet} />
    </ScreenFrame>
  );
}
