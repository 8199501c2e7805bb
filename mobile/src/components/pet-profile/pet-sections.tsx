import type { PetProfile } from '@pet-social/domain';
import { Segments } from '@pet-social/kit';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { createScrollMemory, KeptScroll } from '@/components/common/kept-scroll';
import { FamilySection } from '@/components/family/family-section';
import { GallerySection } from '@/components/gallery/gallery-section';
import { HealthSection } from '@/components/health/health-section';
import { MilestonesSection } from '@/components/milestones/milestones-section';
import { refreshScreen } from '@/data/reads/refresh';

const SECTIONS = [
  { value: 'gallery', label: 'Gallery', List: GallerySection },
  { value: 'milestones', label: 'Milestones', List: MilestonesSection },
  { value: 'health', label: 'Health', List: HealthSection },
  { value: 'family', label: 'Family', List: FamilySection },
] as const;

interface PetSectionsProps {
  pet: PetProfile;
  /** From the address, so it can be anything. */
  section: string | undefined;
  onScroll: (offset: number) => void;
  /** The profile above the segments. */
  children: ReactNode;
}

/** The screen is one virtualised list: the chosen section's, with the profile as its header. */
export function PetSections({ pet, section, onScroll, children }: PetSectionsProps): ReactElement {
  const [scrollMemory, setScrollMemory] = useState(() => createScrollMemory(onScroll));
  const [arriving, setArriving] = useState(section !== undefined);
  const { height } = useWindowDimensions();

  // A link to a section, such as a feed card's, opens at that section and not at the top of the profile.
  function arriveAt({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!arriving) return;
    setArriving(false);
    setScrollMemory(createScrollMemory(onScroll, { offset: layout.y, bottom: layout.y + height }));
  }

  const { value, List } = SECTIONS.find((each) => each.value === section) ?? SECTIONS[0];
  const header = (
    <>
      {children}
      <View onLayout={arriveAt}>
        <Segments
          label="Sections"
          options={SECTIONS}
          value={value}
          onChange={(next) => router.setParams({ section: next })}
        />
      </View>
    </>
  );
  return (
    <KeptScroll value={scrollMemory}>
      <List pet={pet} header={header} onRefresh={refreshScreen} />
    </KeptScroll>
  );
}
